import { randomUUID } from 'node:crypto';
import { createCheck } from './protocols.js';
import { createUploadForm } from './reportUploads.js';

const CREDENTIALS = { email: 'visitor@example.com', password: 'violet kettle harbour' };
const ROWS = [
  {
    markerCode: 'TSH',
    printedName: 'TSH',
    value: 2,
    comparator: null,
    unit: 'mIU/L',
    labRefLow: 0.4,
    labRefHigh: 4,
    labRefUnit: 'mIU/L',
    printedRanges: [{ low: 0.4, high: 4, sex: 'female', ageMin: 18 }],
    confidence: 1,
    flagReasons: ['blurred'],
  },
];
const TASK = {
  taskKey: randomUUID(),
  pillar: 'food',
  title: 'Eat lentils',
  why: 'They hold folate.',
  frequency: 'daily',
  linkedMarkerCodes: ['FOLATE'],
};
const TIMESTAMP = '2027-01-15T09:00:00Z';

/**
 * Who may call each route, and a well-formed request for it.
 *
 * `access` is `public`, `user` (anyone signed in), a role (each acts on what the role may see) or
 * `owner` (other members get 404). `record` names the record of `createMemberScenario` whose id
 * fills `:id`. `body` is a value or a function of the scenario. `statuses` lists what a permitted
 * caller may receive, by default 200. `isSharedWithPartner` marks a call that ends the link for both
 * members, and `endsScenario` one after which later routes need a new scenario.
 */
export const ROUTE_EXPECTATIONS = {
  'GET /health': { access: 'public' },
  'GET /openapi.json': { access: 'public' },
  'POST /auth/signup': { access: 'public', body: CREDENTIALS, statuses: [200, 409] },
  'POST /auth/signin': { access: 'public', body: CREDENTIALS },
  'POST /auth/signout': { access: 'user', endsScenario: true },
  'POST /auth/verification-code': { access: 'user' },
  'POST /auth/verify-email': { access: 'user', body: { code: '00000000' }, statuses: [400] },
  'POST /auth/reset-code': {
    access: 'public',
    body: () => ({ email: `${randomUUID()}@example.com` }),
  },
  'POST /auth/reset-password': {
    access: 'public',
    body: { email: CREDENTIALS.email, code: '00000000', newPassword: CREDENTIALS.password },
    statuses: [400],
  },
  'POST /auth/change-password': {
    access: 'user',
    body: { currentPassword: 'wrong', newPassword: CREDENTIALS.password },
    statuses: [400],
  },

  'GET /me': { access: 'user' },
  'PUT /me': {
    access: 'user',
    body: {
      timeZone: 'UTC',
      reminderTime: '08:00',
      typicalCycleLength: 29,
      lastPeriodStart: '2026-10-20',
    },
  },
  'PUT /me/health-profile': {
    access: 'member',
    body: {
      conceptionStage: 'trying',
      tryingSince: '2026-05',
      medicines: ['hormonal'],
      otherAllergies: 'Kiwi',
    },
    endsScenario: true,
  },
  'GET /me/access-log': { access: 'member' },
  'DELETE /me': {
    access: 'member',
    body: { confirmationText: 'DELETE' },
    isSharedWithPartner: true,
    endsScenario: true,
  },

  'GET /cycle': { access: 'member' },
  'POST /cycle': {
    access: 'member',
    body: ({ period }) => ({
      id: period.id,
      periodStart: '2026-11-20',
      periodEnd: '2026-11-24',
      writeId: randomUUID(),
      writtenAt: TIMESTAMP,
    }),
  },
  'POST /cycle/ovulation-tests': {
    access: 'member',
    body: ({ ovulationTest }) => ({ id: ovulationTest.id, testedOn: '2026-12-03' }),
  },
  'DELETE /cycle/ovulation-tests/:id': { access: 'member', record: 'ovulationTest' },
  'DELETE /cycle/:id': { access: 'member', record: 'period', endsScenario: true },

  'GET /results': { access: 'member' },
  'GET /reports': { access: 'member' },
  'GET /reports/:id': { access: 'owner', record: 'report' },
  'GET /reports/:id/files/:index': { access: 'owner', record: 'report' },
  'GET /reports/:id/rows/:index/crop': { access: 'owner', record: 'report' },
  'POST /reports': { access: 'member', body: () => createUploadForm() },
  'POST /reports/manual': {
    access: 'member',
    body: () => ({ id: randomUUID(), collectedOn: '2026-12-01', labName: 'Lab', rows: ROWS }),
  },
  'POST /reports/:id/confirm': {
    access: 'owner',
    record: 'report',
    body: ({ report }) => ({ rows: report.rows }),
  },
  'POST /reports/:id/retry': { access: 'owner', record: 'report', statuses: [200, 409] },
  'PATCH /reports/:id': {
    access: 'owner',
    record: 'report',
    body: { collectedOn: '2026-11-01', labName: 'Lab' },
  },
  'PATCH /results/:id': {
    access: 'owner',
    record: 'result',
    body: { value: 31, unit: 'ng/mL', labRefLow: 20 },
  },
  'DELETE /results/:id': { access: 'owner', record: 'result' },
  'DELETE /reports/:id': { access: 'owner', record: 'report', endsScenario: true },

  'GET /protocol/today': { access: 'member' },
  'PUT /task-checks': {
    access: 'owner',
    body: ({ plan }) => createCheck(plan, 'folic_acid', { checkedAt: TIMESTAMP }),
  },
  'GET /insights': { access: 'member' },

  'GET /questions': { access: 'member' },
  'POST /questions': {
    access: 'member',
    body: { body: 'When should I retest?', attachedMarkerCodes: [] },
  },
  'POST /questions/:id/read': { access: 'owner', record: 'question', body: { answerCount: 1 } },
  'GET /specialist/questions': { access: 'specialist' },
  'GET /specialist/questions/:id': { access: 'specialist', record: 'question' },
  'POST /specialist/questions/:id/answers': {
    access: 'specialist',
    record: 'question',
    body: { body: 'In about three months.', seenAnswerCount: 1 },
  },
  'POST /specialist/questions/:id/close': { access: 'specialist', record: 'question' },

  'GET /test-plan': { access: 'member' },
  'POST /test-plan/dismiss': { access: 'member', body: { markerCodes: ['TSH'] } },
  'POST /test-plan/restore': { access: 'member', body: { markerCodes: ['AMH'] } },
  'GET /visit-summary': { access: 'member' },

  'GET /export': { access: 'member' },
  'GET /export/:id': { access: 'owner', record: 'exportJob' },
  'GET /export/:id/file': { access: 'owner', record: 'exportJob' },
  'POST /export': { access: 'member' },

  'GET /partner/summary': { access: 'member' },
  'GET /me/share-settings': { access: 'member' },
  'PUT /me/share-settings': {
    access: 'member',
    body: { shareMarkers: false, shareCycle: false, shareProtocol: true },
  },
  'POST /partner/invite': {
    access: 'member',
    body: { shareSettings: { shareMarkers: false, shareCycle: false, shareProtocol: false } },
    statuses: [200, 409],
  },
  'POST /partner/join': {
    access: 'member',
    body: { inviteCode: 'AAAAAA' },
    statuses: [400, 404, 409],
  },
  'DELETE /partner': { access: 'member', isSharedWithPartner: true, endsScenario: true },

  'GET /review/queue': { access: 'reviewer' },
  'GET /review/protocols': { access: 'reviewer' },
  'GET /review/protocols/:id': { access: 'reviewer', record: 'draft' },
  'POST /review/protocols/:id/save-task': { access: 'reviewer', record: 'draft', body: TASK },
  'POST /review/protocols/:id/remove-task': {
    access: 'reviewer',
    record: 'draft',
    body: { taskKey: 'folic_acid' },
  },
  'POST /review/protocols/:id/restore-task': {
    access: 'reviewer',
    record: 'draft',
    body: { taskKey: 'folic_acid' },
  },
  'POST /review/protocols/:id/reject': {
    access: 'reviewer',
    record: 'draft',
    body: { note: 'Check the dose.' },
  },
  'POST /review/protocols/:id/regenerate': { access: 'reviewer', record: 'draft' },
  'POST /review/protocols/:id/approve': {
    access: 'reviewer',
    record: 'draft',
    body: { acknowledgedWarningKeys: ['key'] },
  },
  'GET /review/extractions/:id': { access: 'reviewer', record: 'result' },
  'GET /review/extractions/:id/crop': { access: 'reviewer', record: 'result' },
  'POST /review/extractions/:id/resolve': {
    access: 'reviewer',
    record: 'result',
    body: { value: 18, unit: 'ng/mL' },
    endsScenario: true,
  },
};

/** The `{ method, url, body }` that calls `routeName` on the records of `scenario`. */
export function buildRouteRequest(routeName, scenario) {
  const [method, pattern] = routeName.split(' ');
  const { record, body } = ROUTE_EXPECTATIONS[routeName];
  return {
    method: method.toLowerCase(),
    url: pattern.replace(':id', scenario[record]?.id).replace(':index', '0'),
    body: typeof body === 'function' ? body(scenario) : body,
  };
}
