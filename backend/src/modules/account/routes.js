import {
  accessLogResponseSchema,
  accountDeletionSchema,
  ALL_ROLES,
  healthProfileSchema,
  profileChangesSchema,
  userSchema,
} from '@seedleaf/domain';
import { emptyResponseSchema } from '../../infrastructure/http/schemas.js';
import { closeAccount } from './deletionService.js';
import { getAccessLog, updateProfile } from './service.js';

export function registerRoutes(app, context) {
  app.get(
    '/me',
    {
      config: { roles: ALL_ROLES },
      schema: { summary: 'Read the profile', response: { 200: userSchema } },
    },
    async (request) => request.user,
  );

  app.put(
    '/me',
    {
      config: { roles: ALL_ROLES },
      schema: {
        summary: 'Change profile fields',
        body: profileChangesSchema,
        response: { 200: userSchema },
      },
    },
    (request) => updateProfile(context, request.user.id, request.body),
  );

  app.put(
    '/me/health-profile',
    {
      config: { roles: ['member'] },
      schema: {
        summary: 'Replace the health profile',
        body: healthProfileSchema,
        response: { 200: userSchema },
      },
    },
    (request) => updateProfile(context, request.user.id, { healthProfile: request.body }),
  );

  app.get(
    '/me/access-log',
    {
      config: { roles: ['member'] },
      schema: {
        summary: "List staff reads and changes of the member's data",
        response: { 200: accessLogResponseSchema },
      },
    },
    (request) => getAccessLog(context, request.user),
  );

  app.delete(
    '/me',
    {
      config: { roles: ['member'] },
      schema: {
        summary: 'Delete the account and all its data',
        body: accountDeletionSchema,
        response: { 200: emptyResponseSchema },
      },
    },
    (request) => closeAccount(context, request.user.id),
  );
}
