import { z } from 'zod';
import { normalizeTypedCode } from '../typedText.js';
import { sexSchema, timestampSchema } from './common.js';
import { cyclePredictionSchema, periodDatesSchema } from './cycle.js';
import { markerCodeSchema, markerStatusSchema, ringsSchema } from './markers.js';

export const INVITE_CODE_LENGTH = 6;

const INVITE_CODE_MESSAGE = `Enter the ${INVITE_CODE_LENGTH} letters and numbers of your partner's code.`;

export const shareSettingsSchema = z.object({
  shareMarkers: z.boolean(),
  shareCycle: z.boolean(),
  shareProtocol: z.boolean(),
});

export const shareSettingsChangesSchema = shareSettingsSchema.partial();

export const inviteRequestSchema = z.object({
  shareSettings: shareSettingsChangesSchema
    .optional()
    .describe('Saved only if the call succeeds. Omitted settings keep their values.'),
});

export const joinRequestSchema = inviteRequestSchema.extend({
  inviteCode: z
    .string(INVITE_CODE_MESSAGE)
    .overwrite(normalizeTypedCode)
    .regex(new RegExp(`^[A-Z0-9]{${INVITE_CODE_LENGTH}}$`), INVITE_CODE_MESSAGE),
});

export const inviteSchema = z.object({ inviteCode: z.string(), expiresAt: timestampSchema });

const memberSummarySchema = z.object({
  displayName: z.string().nullable(),
  sexAtBirth: sexSchema.nullable(),
  shareSettings: shareSettingsSchema,
  rings: ringsSchema.nullable(),
  markers: z
    .array(z.object({ markerCode: markerCodeSchema, status: markerStatusSchema }))
    .nullable(),
  cycle: z
    .object({ entries: z.array(periodDatesSchema), prediction: cyclePredictionSchema.nullable() })
    .nullable(),
  completionRate: z.number().min(0).max(1).nullable(),
});

export const partnerSummarySchema = z.object({
  self: memberSummarySchema,
  partner: memberSummarySchema.nullable(),
  linkedAt: timestampSchema.nullable(),
  invite: inviteSchema.nullable(),
});
