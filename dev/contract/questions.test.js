import assert from 'node:assert/strict';
import { it } from 'node:test';
import { expectSuccess } from '../../backend/testing/apiClient.js';
import { describeContract } from './harness.js';

const BODY = 'Should I take iron before we start trying?';

const listQuestions = async (member) => (await member.get('/questions')).body.questions;

async function listInbox(specialist, query = 'limit=100') {
  const questions = [];
  for (let cursor = '0'; cursor !== null;) {
    const page = await expectSuccess(
      specialist.get(`/specialist/questions?${query}&cursor=${cursor}`),
    );
    questions.push(...page.questions);
    cursor = page.nextCursor;
  }
  return questions;
}

const listInboxIds = async (...options) => (await listInbox(...options)).map(({ id }) => id);

describeContract('questions', (server) => {
  async function askQuestion() {
    const member = await server.createMember({ displayName: 'Zelda', birthDate: '1993-06-21' });
    const rows = [{ markerCode: 'FERRITIN', value: 10, unit: 'µg/L' }];
    const report = await expectSuccess(
      member.post('/reports/manual', { collectedOn: '2026-12-01', labName: 'Village Lab', rows }),
    );
    const question = await expectSuccess(
      member.post('/questions', { body: BODY, attachedMarkerCodes: ['FERRITIN'] }),
    );
    const specialist = await server.createStaff('specialist');
    return { member, report, question, specialist, url: `/specialist/questions/${question.id}` };
  }

  it('takes 10 to 2000 characters and only markers that were tested', async () => {
    const member = await server.createMember();
    for (const [input, message] of [
      [{ body: ' too short ' }, /at least 10/],
      [{ body: 'x'.repeat(2001) }, /at most 2000/],
      [{ body: BODY, attachedMarkerCodes: ['TSH'] }, /no scored TSH result/],
    ]) {
      assert.match((await member.post('/questions', input)).body.message, message);
    }
    for (const length of [10, 2000]) await member.post('/questions', { body: 'x'.repeat(length) });
    assert.deepEqual(
      (await listQuestions(member)).map(({ body }) => body.length),
      [2000, 10],
    );
  });

  it('stores a question or an answer that is sent twice once', async () => {
    const { member, specialist, url } = await askQuestion();
    const sendTwice = (send) => Promise.all([expectSuccess(send()), expectSuccess(send())]);
    await sendTwice(() => member.post('/questions', { body: BODY }));
    await sendTwice(() => specialist.post(`${url}/answers`, { body: 'Ask for a blood count.' }));
    assert.deepEqual(
      (await listQuestions(member)).map(({ answers }) => answers.length),
      [0, 1],
    );
  });

  it('keeps a snapshot unchanged when its result is deleted', async () => {
    const { member, report } = await askQuestion();
    await expectSuccess(member.delete(`/reports/${report.id}`));
    assert.deepEqual((await listQuestions(member))[0].markerSnapshots, [
      {
        markerCode: 'FERRITIN',
        value: 10,
        comparator: null,
        unit: 'µg/L',
        valueCanonical: 10,
        referenceRange: { low: 15, high: 150 },
        status: 'attention',
        measuredOn: '2026-12-01',
      },
    ]);
  });

  it('shows a specialist only age and sex, and records each access', async () => {
    const { member, report, specialist, url } = await askQuestion();
    const bodies = [
      await expectSuccess(specialist.get(url)),
      await listInbox(specialist),
      await expectSuccess(specialist.post(`${url}/answers`, { body: 'See your GP.' })),
      await expectSuccess(specialist.post(`${url}/close`, {})),
    ];
    assert.deepEqual([bodies[0].age, bodies[0].sexAtBirth], [33, 'female']);
    for (const secret of [
      member.user.id,
      member.email,
      'Zelda',
      '1993-06-21',
      report.id,
      'Village',
    ]) {
      assert.ok(!JSON.stringify(bodies).includes(secret), `${secret} reached the specialist`);
    }
    assert.ok(!JSON.stringify(await listQuestions(member)).includes(specialist.user.id));
    const { entries } = await expectSuccess(member.get('/me/access-log'));
    assert.deepEqual(
      new Set(entries.map(({ action }) => action)),
      new Set(['question_viewed', 'queue_listed', 'question_answered', 'question_closed']),
    );
  });

  it('moves from open to answered to closed', async () => {
    const { member, question, specialist, url } = await askQuestion();
    await expectSuccess(specialist.post(`${url}/answers`, { body: 'See your GP.' }));
    const [answered] = await listQuestions(member);
    assert.deepEqual([answered.status, answered.answers[0].body], ['answered', 'See your GP.']);
    assert.ok(!(await listInboxIds(specialist)).includes(question.id));
    assert.ok((await listInboxIds(specialist, 'status=answered')).includes(question.id));

    await expectSuccess(specialist.post(`${url}/close`, {}));
    await expectSuccess(specialist.post(`${url}/close`, {}));
    assert.equal((await listQuestions(member))[0].status, 'closed');
    assert.equal((await specialist.get(url)).status, 404);
    assert.equal((await specialist.post(`${url}/answers`, { body: 'More.' })).status, 409);
  });

  it("takes a second specialist's answer only after they have seen the first", async () => {
    const { member, specialist, url } = await askQuestion();
    const specialists = [specialist, await server.createStaff('specialist')];
    const responses = await Promise.all(
      specialists.map((client) => client.post(`${url}/answers`, { body: 'See your GP.' })),
    );
    const statuses = responses.map(({ status }) => status);
    assert.deepEqual(statuses.toSorted(), [200, 409]);
    const answer = { body: 'I agree.', seenAnswerCount: 1 };
    await expectSuccess(specialists[statuses.indexOf(409)].post(`${url}/answers`, answer));
    const [{ answers }] = await listQuestions(member);
    assert.deepEqual(
      answers.map(({ body }) => body),
      ['See your GP.', 'I agree.'],
    );
  });

  it('keeps an answer unread until the member has been shown it', async () => {
    const { member, question, specialist, url } = await askQuestion();
    const markRead = (client, answerCount) =>
      client.post(`/questions/${question.id}/read`, { answerCount });
    await markRead(member, 5);
    for (const body of ['First.', 'Second.']) await specialist.post(`${url}/answers`, { body });
    assert.equal((await markRead(await server.createMember(), 2)).status, 404);
    assert.equal((await markRead(member, 1)).body.hasUnreadAnswer, true);
    assert.equal((await markRead(member, 2)).body.hasUnreadAnswer, false);
    assert.equal((await markRead(member, 1)).body.hasUnreadAnswer, false);
  });

  it('pages the inbox oldest first, and drops a closed account at once', async () => {
    const { member, question, specialist } = await askQuestion();
    const { body: later } = await member.post('/questions', { body: BODY });
    const ids = await listInboxIds(specialist, 'limit=1');
    assert.deepEqual(ids, await listInboxIds(specialist));
    assert.deepEqual(ids.slice(-2), [question.id, later.id]);

    await expectSuccess(member.delete('/me', { confirmationText: 'DELETE' }));
    assert.deepEqual(await listInboxIds(specialist), ids.slice(0, -2));
  });
});
