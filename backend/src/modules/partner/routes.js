import {
  inviteRequestSchema,
  inviteSchema,
  joinRequestSchema,
  partnerSummarySchema,
  shareSettingsChangesSchema,
  shareSettingsSchema,
} from '@seedleaf/domain';
import { emptyResponseSchema } from '../../infrastructure/http/schemas.js';
import * as service from './service.js';

export function registerRoutes(app, context) {
  const config = { roles: ['member'] };

  app.get(
    '/me/share-settings',
    {
      config,
      schema: { summary: 'What the partner may see', response: { 200: shareSettingsSchema } },
    },
    ({ user }) => service.getShareSettings(context, user),
  );

  app.put(
    '/me/share-settings',
    {
      config,
      schema: {
        summary: 'Change what the partner may see',
        body: shareSettingsChangesSchema,
        response: { 200: shareSettingsSchema },
      },
    },
    ({ user, body }) => service.updateShareSettings(context, user, body),
  );

  app.post(
    '/partner/invite',
    {
      config,
      schema: {
        summary: 'Create an invite code, replacing any earlier one',
        body: inviteRequestSchema,
        response: { 200: inviteSchema },
      },
    },
    ({ user, body }) => service.createInvite(context, user, body),
  );

  app.post(
    '/partner/join',
    {
      config: { ...config, rateLimit: 'partnerJoin' },
      schema: {
        summary: 'Link with the member who created the code',
        body: joinRequestSchema,
        response: { 200: partnerSummarySchema },
      },
    },
    async ({ user, body }) => {
      await service.joinPartner(context, user, body);
      return service.getPartnerSummary(context, user);
    },
  );

  app.get(
    '/partner/summary',
    {
      config,
      schema: {
        summary: "The member's summary beside what the partner shares",
        response: { 200: partnerSummarySchema },
      },
    },
    ({ user }) => service.getPartnerSummary(context, user),
  );

  app.delete(
    '/partner',
    {
      config,
      schema: {
        summary: 'End the link, or cancel the invite',
        response: { 200: emptyResponseSchema },
      },
    },
    ({ user }) => service.unlinkPartner(context, user.id),
  );
}
