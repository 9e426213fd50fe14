import { randomUUID } from 'node:crypto';
import { DEFAULT_SHARE_SETTINGS, resultRowSchema } from '@seedleaf/domain';
import { expectSuccess } from './apiClient.js';
import { runExport } from './exports.js';
import { linkPartners, SHARE_EVERYTHING } from './partners.js';
import { approvePlan, createCheck, findDraft } from './protocols.js';
import { uploadAndExtract } from './reportUploads.js';

const UNCERTAIN_ROW = { markerCode: 'VITAMIN_D', value: 17.3456, unit: 'ng/mL', confidence: 0.5 };

/** The extractor that `createMemberScenario` expects its server to have. */
export const scenarioExtractor = {
  extract: async () => ({
    collectedOn: null,
    rows: [{ ...resultRowSchema.parse(UNCERTAIN_ROW), crop: Buffer.from('crop') }],
  }),
};

async function createRecords(server, { owner, reviewer, specialist }) {
  const period = { id: randomUUID(), periodStart: '2026-12-23' };
  const ovulationTest = { id: randomUUID(), testedOn: '2027-01-05' };
  await expectSuccess(owner.post('/cycle', period));
  await expectSuccess(owner.post('/cycle/ovulation-tests', ovulationTest));
  await expectSuccess(owner.put('/me/health-profile', { otherMedicines: 'Owner medicine' }));

  const plan = await approvePlan({ member: owner, reviewer }, { FERRITIN: 41.2345 });
  await expectSuccess(owner.put('/task-checks', createCheck(plan, 'folic_acid')));
  const report = await uploadAndExtract(server, owner, { labName: 'Owner Laboratory' });
  await expectSuccess(owner.post(`/reports/${report.id}/confirm`, { rows: report.rows }));
  const { results } = await expectSuccess(owner.get('/results'));

  const question = await expectSuccess(
    owner.post('/questions', { body: 'Owner question text', attachedMarkerCodes: ['FERRITIN'] }),
  );
  await expectSuccess(
    specialist.post(`/specialist/questions/${question.id}/answers`, { body: 'Owner answer text' }),
  );
  await expectSuccess(owner.post('/test-plan/dismiss', { markerCodes: ['AMH'] }));
  return {
    period,
    ovulationTest,
    plan,
    report,
    question,
    draft: await findDraft(reviewer, report),
    result: results.find(({ reportId }) => reportId === report.id),
    exportJob: await runExport(server, owner),
  };
}

/**
 * An `owner` with a record of every kind, and a client for each relation to her. She shared
 * everything with `exPartner` and shares nothing with `partner`. `identityTexts` and `healthTexts`
 * occur only in her data.
 */
export async function createMemberScenario(server) {
  const [owner, otherMember, partner, exPartner, reviewer, specialist] = await Promise.all([
    server.createMember({ displayName: 'Owner Name', birthDate: '1991-03-17' }),
    server.createMember(),
    server.createMember(),
    server.createMember(),
    server.createStaff('reviewer'),
    server.createStaff('specialist'),
  ]);
  const clients = { otherMember, partner, exPartner, reviewer, specialist, owner };
  await linkPartners(owner, exPartner, { inviterSettings: SHARE_EVERYTHING });
  await expectSuccess(owner.delete('/partner'));
  await linkPartners(owner, partner, {
    inviterSettings: DEFAULT_SHARE_SETTINGS,
    joinerSettings: SHARE_EVERYTHING,
  });
  return {
    ...(await createRecords(server, clients)),
    clients,
    identityTexts: [owner.email, owner.user.id, owner.user.birthDate, owner.user.displayName],
    healthTexts: [
      '17.3456',
      '41.2345',
      '2026-12-23',
      'Owner medicine',
      'Owner Laboratory',
      'Owner question',
      'Owner answer',
    ],
  };
}
