import { z } from 'zod';
import { getAge, getMonth, isTimeZone } from '../dates/index.js';
import { DomainError } from '../errors.js';
import {
  calendarDateSchema,
  createTextSchema,
  sexSchema,
  timestampSchema,
  uuidSchema,
} from './common.js';
import { healthProfileSchema } from './healthProfile.js';

export const MIN_MEMBER_AGE = 18;
const MAX_MEMBER_AGE = 100;
export const MIN_CYCLE_LENGTH = 21;
export const MAX_CYCLE_LENGTH = 45;
export const DELETION_CONFIRMATION_TEXT = 'DELETE';
export const STAFF_ROLES = ['reviewer', 'specialist'];
export const ALL_ROLES = ['member', ...STAFF_ROLES];

const CYCLE_LENGTH_MESSAGE = `Enter a whole number of days from ${MIN_CYCLE_LENGTH} to ${MAX_CYCLE_LENGTH}.`;

const unitSystemSchema = z.enum(['si', 'conventional']);

export const displayNameSchema = createTextSchema({ label: 'Your name', maxLength: 60 });

export const userSchema = z.object({
  id: uuidSchema,
  email: z.string(),
  isEmailVerified: z.boolean(),
  role: z.enum(ALL_ROLES),
  displayName: z.string().nullable(),
  sexAtBirth: sexSchema.nullable(),
  birthDate: calendarDateSchema.nullable(),
  timeZone: z.string(),
  typicalCycleLength: z.int().nullable(),
  reminderTime: z.string().nullable(),
  unitSystem: unitSystemSchema,
  disclaimerAcceptedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
  healthProfile: healthProfileSchema,
});

export const profileChangesSchema = z
  .object({
    disclaimerAccepted: z.literal(true, 'Please accept the disclaimer to use Seedleaf.'),
    displayName: displayNameSchema,
    sexAtBirth: sexSchema,
    birthDate: calendarDateSchema,
    timeZone: z.string().max(64).refine(isTimeZone, 'Use a time zone name such as Europe/London.'),
    lastPeriodStart: calendarDateSchema.nullable(),
    typicalCycleLength: z
      .int(CYCLE_LENGTH_MESSAGE)
      .min(MIN_CYCLE_LENGTH, CYCLE_LENGTH_MESSAGE)
      .max(MAX_CYCLE_LENGTH, CYCLE_LENGTH_MESSAGE)
      .nullable(),
    reminderTime: z.iso.time({ precision: -1, error: 'Enter a time such as 08:30.' }).nullable(),
    unitSystem: unitSystemSchema,
  })
  .partial();

export const accountDeletionSchema = z.object({
  confirmationText: z
    .string(`Type ${DELETION_CONFIRMATION_TEXT} to confirm.`)
    .trim()
    .refine(
      (text) => text === DELETION_CONFIRMATION_TEXT,
      `Type ${DELETION_CONFIRMATION_TEXT} in capitals to confirm.`,
    ),
});

export const STAFF_ACTIONS = [
  'queue_listed',
  'protocol_viewed',
  'protocol_edited',
  'protocol_approved',
  'protocol_rejected',
  'result_viewed',
  'result_corrected',
  'result_verified',
  'question_viewed',
  'question_answered',
  'question_closed',
];

export const accessLogResponseSchema = z.object({
  entries: z.array(
    z.object({
      id: uuidSchema,
      staffRole: z.enum(STAFF_ROLES),
      action: z.enum(STAFF_ACTIONS),
      createdAt: timestampSchema,
    }),
  ),
});

/** True once the member has accepted the disclaimer and given what scoring needs. */
export function isOnboarded({ disclaimerAcceptedAt, sexAtBirth, birthDate }) {
  return Boolean(disclaimerAcceptedAt && sexAtBirth && birthDate);
}

export function assertOnboarded(user) {
  if (isOnboarded(user)) return;
  throw new DomainError(
    'onboarding_required',
    'Please accept the disclaimer and add your sex at birth and date of birth first.',
    { status: 409 },
  );
}

/** Returns the message for an unacceptable `birthDate`, or null. */
export function getBirthDateMessage(birthDate, today) {
  if (birthDate > today) return "Your date of birth can't be in the future.";
  const age = getAge(birthDate, today);
  if (age < MIN_MEMBER_AGE) return `Seedleaf is for adults aged ${MIN_MEMBER_AGE} and over.`;
  return age > MAX_MEMBER_AGE ? 'Please check the year of your date of birth.' : null;
}

/** Checks the profile rules that depend on `today`. The cycle rules check `lastPeriodStart`. */
export function assertProfileChanges({ birthDate, healthProfile }, today) {
  const message = birthDate && getBirthDateMessage(birthDate, today);
  if (message) throw new DomainError('invalid_birth_date', message, { field: 'birthDate' });
  if (healthProfile?.tryingSince > getMonth(today)) {
    throw new DomainError('future_date', "The month you started trying can't be in the future.", {
      field: 'tryingSince',
    });
  }
}
