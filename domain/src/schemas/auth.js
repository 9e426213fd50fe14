import { z } from 'zod';
import { normalizeTypedCode, normalizeTypedText } from '../typedText.js';
import { userSchema } from './account.js';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;
export const EMAIL_CODE_LENGTH = 8;

const EMAIL_MESSAGE = 'Enter an email address such as name@example.com.';
const CODE_MESSAGE = `Enter the ${EMAIL_CODE_LENGTH}-digit code from the email.`;

export const emailSchema = z
  .string(EMAIL_MESSAGE)
  .overwrite(normalizeTypedText)
  .toLowerCase()
  .max(254, { error: EMAIL_MESSAGE, abort: true })
  .check(z.email(EMAIL_MESSAGE));

// NFKC makes an accented password the same on every keyboard.
const passwordSchema = z
  .string('Enter your password.')
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters in your password.`)
  .normalize('NFKC');

const currentPasswordSchema = passwordSchema.min(1, 'Enter your password.');

export const newPasswordSchema = passwordSchema.min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters in your password.`,
);

const emailCodeSchema = z
  .string(CODE_MESSAGE)
  .overwrite(normalizeTypedCode)
  .regex(new RegExp(`^\\d{${EMAIL_CODE_LENGTH}}$`), CODE_MESSAGE);

export const signUpSchema = z.object({ email: emailSchema, password: newPasswordSchema });

export const signInSchema = z.object({ email: emailSchema, password: currentPasswordSchema });

export const sessionResponseSchema = z.object({ token: z.string(), user: userSchema });

export const emailVerificationSchema = z.object({ code: emailCodeSchema });

export const passwordResetRequestSchema = z.object({ email: emailSchema });

export const passwordResetSchema = z.object({
  email: emailSchema,
  code: emailCodeSchema,
  newPassword: newPasswordSchema,
});

export const passwordChangeSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});
