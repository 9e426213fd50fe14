import { z } from 'zod';

const DATE_MESSAGE = 'Enter a real date, with a four-digit year.';

function describeDateIssue({ input }) {
  if (!input) return 'Choose a date.';
  if (typeof input === 'string' && /^\d+-\d\d-\d\d$/.test(input)) return DATE_MESSAGE;
  return 'Write the date as year-month-day, such as 2026-05-20.';
}

export const calendarDateSchema = z.iso
  .date({ error: describeDateIssue, abort: true })
  .refine((date) => date >= '1900' && date < '2200', DATE_MESSAGE);

export const monthSchema = z.string().regex(/^(19|20|21)\d\d-(0[1-9]|1[0-2])$/, 'Choose a month.');

export const timestampSchema = z.iso.datetime({ offset: true });

export const uuidSchema = z.guid().toLowerCase();

export const idParamsSchema = z.object({ id: uuidSchema });

export const sexSchema = z.enum(['female', 'male'], 'Choose female or male.');

export const errorResponseSchema = z.object({
  code: z.string(),
  message: z.string(),
  fieldErrors: z.record(z.string(), z.string()).optional(),
});

// PostgreSQL cannot store NUL or, in jsonb, an unpaired surrogate. Tab and line breaks stay.
// eslint-disable-next-line no-control-regex
const UNPRINTABLE_CHARACTERS = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\u007f\ud800-\udfff]/gu;
// Format characters stay elsewhere, because emoji and several scripts need them.
const INVISIBLE_PREFIX = /^[\s\p{Cf}]+/u;

/**
 * A schema for text that a user typed: trimmed, without control characters, and bounded.
 * `label` begins each message, as in "Your question".
 */
export function createTextSchema({ label, minLength = 1, maxLength }) {
  const emptyMessage = `${label} can't be empty.`;
  return z
    .string(emptyMessage)
    .overwrite((text) =>
      text.replace(UNPRINTABLE_CHARACTERS, '').replace(INVISIBLE_PREFIX, '').trim(),
    )
    .min(
      minLength,
      minLength > 1 ? `${label} needs at least ${minLength} characters.` : emptyMessage,
    )
    .max(maxLength, `${label} can have at most ${maxLength} characters.`);
}
