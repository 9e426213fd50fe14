import {
  calendarDateSchema,
  DEFAULT_CYCLE_LENGTH,
  displayNameSchema,
  getBirthDateMessage,
  profileChangesSchema,
  sexSchema,
} from '@seedleaf/domain';
import { z } from 'zod';

export const nameShape = { displayName: displayNameSchema };

export const cycleLengthShape = {
  typicalCycleLength: z
    .string()
    .transform(Number)
    .pipe(profileChangesSchema.shape.typicalCycleLength),
};

export function createBirthShape(today) {
  return {
    sexAtBirth: sexSchema,
    birthDate: calendarDateSchema.superRefine((birthDate, context) => {
      const message = getBirthDateMessage(birthDate, today);
      if (message) context.addIssue({ code: 'custom', message });
    }),
  };
}

/** The form values for the profile of `user`, whose fields are null before onboarding. */
export function getProfileFormValues({ displayName, sexAtBirth, birthDate, typicalCycleLength }) {
  return {
    displayName: displayName ?? '',
    sexAtBirth,
    birthDate,
    typicalCycleLength: String(typicalCycleLength ?? DEFAULT_CYCLE_LENGTH),
  };
}

export function createProfileFormSchema(today) {
  const baseSchema = z.object({ ...nameShape, ...createBirthShape(today) });
  return z.discriminatedUnion('sexAtBirth', [
    baseSchema.extend({ sexAtBirth: z.literal('female'), ...cycleLengthShape }),
    baseSchema.extend({ sexAtBirth: z.literal('male') }),
  ]);
}
