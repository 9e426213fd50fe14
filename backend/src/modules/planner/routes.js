import { testPlanSchema, testSelectionSchema, visitSummaryQuerySchema } from '@seedleaf/domain';
import { createBinaryResponse } from '../../infrastructure/http/schemas.js';
import { warmUpFonts } from './pdf/fonts.js';
import * as service from './service.js';

const PDF_MIME_TYPE = 'application/pdf';

export function registerRoutes(app, context) {
  const config = { roles: ['member'] };
  const response = { 200: testPlanSchema };

  app.addHook('onListen', async () => warmUpFonts());

  function registerSelectionRoute(url, summary, applySelection) {
    const schema = { summary, body: testSelectionSchema, response };
    app.post(url, { config, schema }, async ({ user, body }) => {
      await applySelection(context, user.id, body.markerCodes);
      return service.getTestPlan(context, user);
    });
  }

  app.get(
    '/test-plan',
    { config, schema: { summary: 'Lab visits for the member and a sharing partner', response } },
    ({ user }) => service.getTestPlan(context, user),
  );

  registerSelectionRoute(
    '/test-plan/dismiss',
    "Hide the member's own tests until they have a new result",
    service.dismissTests,
  );

  registerSelectionRoute('/test-plan/restore', 'Undo the dismissal of tests', service.restoreTests);

  app.get(
    '/visit-summary',
    {
      config: { ...config, rateLimit: 'visitSummary' },
      schema: {
        summary: 'A PDF for a doctor, with one page per person',
        querystring: visitSummaryQuerySchema,
        response: { 200: createBinaryResponse(PDF_MIME_TYPE) },
      },
    },
    async ({ user, query }, reply) => {
      const pdfBytes = await service.createVisitSummary(context, user, query);
      return reply
        .type(PDF_MIME_TYPE)
        .header('content-disposition', 'attachment; filename="seedleaf-visit-summary.pdf"')
        .send(pdfBytes);
    },
  );
}
