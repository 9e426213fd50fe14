import {
  ALL_ROLES,
  emailVerificationSchema,
  passwordChangeSchema,
  passwordResetRequestSchema,
  passwordResetSchema,
  sessionResponseSchema,
  signInSchema,
  signUpSchema,
  userSchema,
} from '@seedleaf/domain';
import { PUBLIC_ROLES } from '../../infrastructure/http/authorization.js';
import { emptyResponseSchema } from '../../infrastructure/http/schemas.js';
import { enqueueMail, verifyEmail } from './emailCodeService.js';
import { changePassword, requestPasswordReset, resetPassword, signIn } from './passwordService.js';
import { signUp } from './registrationService.js';
import { signOut } from './sessionService.js';

export function registerRoutes(app, context) {
  app.post(
    '/auth/signup',
    {
      config: { roles: PUBLIC_ROLES, rateLimit: 'signUp' },
      schema: {
        summary: 'Create a member account',
        body: signUpSchema,
        response: { 200: sessionResponseSchema },
      },
    },
    (request) => signUp(context, request.body),
  );

  app.post(
    '/auth/signin',
    {
      config: { roles: PUBLIC_ROLES, rateLimit: 'signIn' },
      schema: { summary: 'Sign in', body: signInSchema, response: { 200: sessionResponseSchema } },
    },
    (request) => signIn(context, request.body),
  );

  app.post(
    '/auth/signout',
    {
      config: { roles: ALL_ROLES, rateLimit: null },
      schema: { summary: 'Revoke this token', response: { 200: emptyResponseSchema } },
    },
    (request) => signOut(context, request.token),
  );

  app.post(
    '/auth/verification-code',
    {
      config: { roles: ALL_ROLES, rateLimit: 'emailCode' },
      schema: { summary: 'Email a new verification code', response: { 200: emptyResponseSchema } },
    },
    (request) => enqueueMail(context, request.user.id, 'verification'),
  );

  app.post(
    '/auth/verify-email',
    {
      config: { roles: ALL_ROLES, rateLimit: 'emailCodeEntry' },
      schema: {
        summary: 'Verify the email address',
        body: emailVerificationSchema,
        response: { 200: userSchema },
      },
    },
    (request) => verifyEmail(context, request.user, request.body),
  );

  app.post(
    '/auth/reset-code',
    {
      config: { roles: PUBLIC_ROLES, rateLimit: 'emailCode' },
      schema: {
        summary: 'Email a password reset code to a verified address',
        body: passwordResetRequestSchema,
        response: { 200: emptyResponseSchema },
      },
    },
    (request) => requestPasswordReset(context, request.body),
  );

  app.post(
    '/auth/reset-password',
    {
      config: { roles: PUBLIC_ROLES, rateLimit: 'emailCodeEntry' },
      schema: {
        summary: 'Set a password with a reset code and revoke all earlier tokens',
        body: passwordResetSchema,
        response: { 200: sessionResponseSchema },
      },
    },
    (request) => resetPassword(context, request.body),
  );

  app.post(
    '/auth/change-password',
    {
      config: { roles: ALL_ROLES, rateLimit: 'signIn' },
      schema: {
        summary: 'Change the password and revoke the other tokens',
        body: passwordChangeSchema,
        response: { 200: emptyResponseSchema },
      },
    },
    ({ user, token, body }) => changePassword(context, { user, token }, body),
  );
}
