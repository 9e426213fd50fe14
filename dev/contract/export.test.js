import assert from 'node:assert/strict';
import { it } from 'node:test';
import { DAY_MS, HOUR_MS } from '../../backend/src/infrastructure/clock.js';
import { expectSuccess } from '../../backend/testing/apiClient.js';
import { logPeriods } from '../../backend/testing/cycles.js';
import { downloadArchive, runExport } from '../../backend/testing/exports.js';
import { linkPartners, SHARE_EVERYTHING } from '../../backend/testing/partners.js';
import { approvePlan, openDraft } from '../../backend/testing/protocols.js';
import { createPdfBytes, uploadAndExtract } from '../../backend/testing/reportUploads.js';
import { saveResults } from '../../backend/testing/results.js';
import { describeContract } from './harness.js';

async function listStatuses(client, { id }) {
  const responses = [await client.get(`/export/${id}`), await client.get(`/export/${id}/file`)];
  return responses.map(({ status }) => status);
}

describeContract('export', (server) => {
  it('holds the records as JSON and CSV, and the report files byte for byte', async () => {
    const member = await server.createMember({ displayName: 'Zoë' });
    const pdfBytes = createPdfBytes('original report');
    await uploadAndExtract(server, member, { files: [pdfBytes] });
    await saveResults(member, '2026-12-01', { FERRITIN: 41.5 }, '=1+1');
    await logPeriods(member, ['2027-01-02']);

    const { records, files } = await downloadArchive(member, await runExport(server, member));
    assert.equal(records.reports.length, 2);
    assert.equal(records.results[0].labName, '=1+1');
    assert.equal(records.cycleEntries[0].periodStart, '2027-01-02');
    assert.deepEqual(files[records.reportFiles[0].archivePath], pdfBytes);
    assert.match(String(files['csv/results.csv']), /"'=1\+1".*,41\.5,/);
    assert.match(String(files['csv/profile.csv']), /"Zoë"/);
    const csvCount = Object.keys(files).filter((path) => path.endsWith('.csv')).length;
    assert.equal(csvCount, Object.keys(records).length - 1);
  });

  it("holds nothing of the partner's, and no credential, staff id, draft or review note", async () => {
    const member = await server.createMember();
    const partner = await server.createMember({ displayName: 'Partner Name' });
    const reviewer = await server.createStaff('reviewer');
    const specialist = await server.createStaff('specialist');
    await linkPartners(member, partner, { joinerSettings: SHARE_EVERYTHING });
    await saveResults(partner, '2026-12-01', { FERRITIN: 77.7771 }, 'Partner Laboratory');
    await approvePlan({ member, reviewer }, { FERRITIN: 60 });
    const draft = await openDraft({ member, reviewer }, { VITAMIN_D: 12 }, '2026-12-20');
    await expectSuccess(reviewer.post(`${draft.url}/reject`, { note: 'Internal review note' }));
    const question = await expectSuccess(member.post('/questions', { body: 'When do I retest?' }));
    const answersUrl = `/specialist/questions/${question.id}/answers`;
    await expectSuccess(specialist.post(answersUrl, { body: 'In three months.' }));

    const { records, files } = await downloadArchive(member, await runExport(server, member));
    assert.deepEqual(
      records.protocols.map(({ version }) => version),
      [1],
    );
    assert.equal(records.answers[0].body, 'In three months.');
    const text = Object.values(files).join('\n');
    const hiddenTexts = [
      ...[partner, reviewer, specialist].flatMap(({ user }) => [user.id, user.email]),
      ...['Partner Name', 'Partner Laboratory', '77.7771', 'Internal review note'],
      ...[member.token, member.password, draft.id],
    ];
    assert.deepEqual(
      hiddenTexts.filter((hiddenText) => text.includes(hiddenText)),
      [],
    );
    assert.doesNotMatch(text, /password|argon2|token|inviteCode/i);
  });

  it('is pending, then ready for its owner only, then gone after 24 hours', async () => {
    const [member, partner] = [await server.createMember(), await server.createMember()];
    await linkPartners(member, partner, { inviterSettings: SHARE_EVERYTHING });
    const exportJob = await expectSuccess(member.post('/export', {}));
    assert.equal(exportJob.status, 'pending');
    assert.deepEqual(await listStatuses(member, exportJob), [200, 409]);

    await server.runJobs();
    server.clock.advance(DAY_MS - 1);
    assert.deepEqual((await member.get('/export')).body.exportJob, {
      ...exportJob,
      status: 'ready',
    });
    assert.deepEqual(await listStatuses(member, exportJob), [200, 200]);
    assert.deepEqual(await listStatuses(partner, exportJob), [404, 404]);

    server.clock.advance(1);
    assert.deepEqual(await listStatuses(member, exportJob), [404, 404]);
    assert.equal((await member.get('/export')).body.exportJob, null);
  });

  it('fails when no worker takes it, and can be started again', async () => {
    const member = await server.createMember();
    const { id } = await expectSuccess(member.post('/export', {}));
    server.clock.advance(HOUR_MS);
    assert.equal((await member.get(`/export/${id}`)).body.status, 'failed');
    const replacement = await runExport(server, member);
    assert.notEqual(replacement.id, id);
    assert.equal(replacement.status, 'ready');
  });
});
