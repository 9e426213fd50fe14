import { randomInt } from 'node:crypto';
import {
  ALL_ROLES,
  DomainError,
  EMAIL_CODE_LENGTH,
  emailVerificationSchema,
  healthProfileSchema,
  passwordChangeSchema,
  passwordResetRequestSchema,
  passwordResetSchema,
  signInSchema,
  signUpSchema,
} from '@seedleaf/domain';

export function insertUser(context, { email, password, role = 'member', displayName = null }) {
  if (context.getTable('users').find({ email })) {
    throw new DomainError(
      'email_taken',
      'There is already an account with that email. Try signing in.',
      {
        status: 409,
        field: 'email',
      },
    );
  }
  const user = context.getTable('users').insert({
    email,
    isEmailVerified: role !== 'member',
    role,
    displayName,
    sexAtBirth: null,
    birthDate: null,
    timeZone: 'UTC',
    typicalCycleLength: null,
    reminderTime: null,
    unitSystem: 'conventional',
    disclaimerAcceptedAt: null,
    createdAt: context.clock.now().toISOString(),
    healthProfile: healthProfileSchema.parse({}),
  });
  context.getTable('passwords').insert({ userId: user.id, password });
  return user;
}

export function startSession(context, user) {
  const token = context.createId();
  context.getTable('sessions').insert({ userId: user.id, token });
  return { token, user };
}

function registerRoutes(app, context) {
  const [users, passwords, sessions, emailCodes] = [
    'users',
    'passwords',
    'sessions',
    'emailCodes',
  ].map(context.getTable);

  function sendEmailCode(user, purpose) {
    const code = String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(EMAIL_CODE_LENGTH, '0');
    emailCodes.remove({ userId: user.id, purpose });
    emailCodes.insert({ userId: user.id, purpose, code });
    context.sentMail.push({ to: user.email, subject: purpose, text: code });
  }

  function consumeEmailCode(user, purpose, code) {
    const emailCode = user && emailCodes.find({ userId: user.id, purpose, code });
    if (!emailCode) {
      throw new DomainError(
        'invalid_code',
        "That code isn't right or has expired. Check it, or ask for a new one.",
        { field: 'code' },
      );
    }
    emailCodes.remove({ id: emailCode.id });
  }

  function replacePassword(user, password, keptToken) {
    passwords.find({ userId: user.id }).password = password;
    sessions.remove(({ userId, token }) => userId === user.id && token !== keptToken);
  }

  const roles = ['anonymous'];

  app.post('/auth/signup', { roles, body: signUpSchema }, ({ body }) => {
    const user = insertUser(context, body);
    sendEmailCode(user, 'verification');
    return startSession(context, user);
  });

  app.post('/auth/signin', { roles, body: signInSchema }, ({ body: { email, password } }) => {
    const user = users.find({ email });
    if (user && passwords.find({ userId: user.id, password })) return startSession(context, user);
    throw new DomainError('invalid_credentials', "That email and password don't match.", {
      status: 401,
    });
  });

  app.post('/auth/reset-code', { roles, body: passwordResetRequestSchema }, ({ body }) => {
    const user = users.find({ email: body.email, isEmailVerified: true });
    if (user) sendEmailCode(user, 'reset');
  });

  app.post('/auth/reset-password', { roles, body: passwordResetSchema }, ({ body }) => {
    const user = users.find({ email: body.email });
    consumeEmailCode(user, 'reset', body.code);
    replacePassword(user, body.newPassword);
    return startSession(context, user);
  });

  app.post('/auth/signout', { roles: ALL_ROLES }, ({ token }) => sessions.remove({ token }));

  app.post('/auth/verification-code', { roles: ALL_ROLES }, ({ user }) => {
    if (!user.isEmailVerified) sendEmailCode(user, 'verification');
  });

  app.post(
    '/auth/verify-email',
    { roles: ALL_ROLES, body: emailVerificationSchema },
    ({ user, body }) => {
      consumeEmailCode(user, 'verification', body.code);
      return Object.assign(user, { isEmailVerified: true });
    },
  );

  app.post(
    '/auth/change-password',
    { roles: ALL_ROLES, body: passwordChangeSchema },
    ({ user, token, body }) => {
      if (!passwords.find({ userId: user.id, password: body.currentPassword })) {
        throw new DomainError('wrong_password', "That isn't your current password.", {
          field: 'currentPassword',
        });
      }
      replacePassword(user, body.newPassword, token);
    },
  );
}

export const authModule = { registerRoutes };
