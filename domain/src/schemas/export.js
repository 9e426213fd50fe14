import { z } from 'zod';
import { timestampSchema, uuidSchema } from './common.js';

export const exportJobSchema = z.object({
  id: uuidSchema,
  status: z.enum(['pending', 'ready', 'failed']),
  createdAt: timestampSchema,
  expiresAt: timestampSchema,
});

export const currentExportSchema = z.object({ exportJob: exportJobSchema.nullable() });
