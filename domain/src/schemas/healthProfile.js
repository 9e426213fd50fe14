import { z } from 'zod';
import { monthSchema } from './common.js';

/** Every field has a default, so `healthProfileSchema.parse({})` is the empty profile. */
export const healthProfileSchema = z.object({
  conceptionStage: z.enum(['preparing', 'trying', 'pregnant', 'paused']).nullable().default(null),
  tryingSince: monthSchema.nullable().default(null),
  isBreastfeeding: z.boolean().default(false),
  medicines: z.array(z.string()).default([]),
  supplements: z.array(z.string()).default([]),
  conditions: z.array(z.string()).default([]),
  allergies: z.array(z.string()).default([]),
});
