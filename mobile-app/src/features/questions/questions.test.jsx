import { screen } from '@testing-library/react-native';
import { saveResults } from '../../../../backend/testing/results';
import { createFakeServer, renderScreen } from '../../../testing';
import { fillField, pressButton } from '../../../testing/interactions';
import { NewAnswerNotice, questionsScreens, specialistScreens } from '.';

const BODY = 'Should I take iron before we start trying?';
const { ComposeQuestion, Questions, QuestionThread } = questionsScreens;
const { SpecialistInbox, SpecialistQuestion } = specialistScreens;

const listQuestions = async (member) => (await member.get('/questions')).body.questions;

async function createQuestion() {
  const server = createFakeServer();
  const member = await server.createMember({ birthDate: '1993-06-21' });
  const { id } = (await member.post('/questions', { body: BODY })).body;
  const colleague = await server.createStaff('specialist');
  const sendAnswer = (body) => colleague.post(`/specialist/questions/${id}/answers`, { body });
  return { server, member, sendAnswer };
}

async function renderInbox(server) {
  const client = await server.createStaff('specialist');
  return renderScreen(SpecialistInbox, { server, client, screens: { SpecialistQuestion } });
}

test('validates a question, keeps it while offline and sends it with its snapshot', async () => {
  const server = createFakeServer();
  const client = await server.createMember();
  await saveResults(client, '2026-12-01', { FERRITIN: 10, TSH: 2 });
  const params = { markerCode: 'FERRITIN' };
  const { setOffline } = await renderScreen(ComposeQuestion, {
    server,
    client,
    params,
    screens: { QuestionThread },
  });
  await screen.findByText('Needs attention');
  expect(screen.getByText('Not for emergencies')).toBeVisible();
  await fillField('Your question', 'Iron?');
  await pressButton('Send question');
  await screen.findByText('Your question needs at least 10 characters.');
  expect(screen.getByText('5 / 2000')).toBeVisible();

  await fillField('Your question', BODY);
  await setOffline(true);
  await pressButton('Send question');
  await screen.findByText(/^You're offline/);
  await setOffline(false);
  await pressButton('Send question');
  await screen.findByText('Waiting for an answer');
  expect(await listQuestions(client)).toMatchObject([
    { body: BODY, attachedMarkerCodes: ['FERRITIN'] },
  ]);
});

test('lists a question as new until its answer has been opened', async () => {
  const { server, member, sendAnswer } = await createQuestion();
  await sendAnswer('Ask for a blood count.');
  await renderScreen(Questions, { server, client: member, screens: { QuestionThread } });
  await pressButton(/^New answer/);
  await screen.findByText('Ask for a blood count.');
  await pressButton('Back');
  expect(await screen.findByRole('button', { name: /^Answered/ })).toBeVisible();
});

test('announces an answer, which stays unread while privacy mode hides it', async () => {
  const { server, member, sendAnswer } = await createQuestion();
  await sendAnswer('Your ferritin is 10.');
  const preferences = { isPrivacyModeEnabled: true };
  await renderScreen(NewAnswerNotice, {
    server,
    client: member,
    preferences,
    screens: { QuestionThread },
  });
  await pressButton('Read the answer');
  await screen.findByText('Seedleaf specialist');
  expect(screen.queryByText(/ferritin|iron/)).toBeNull();
  expect(await listQuestions(member)).toMatchObject([{ hasUnreadAnswer: true }]);
});

test("shows a specialist a colleague's new answer before sending theirs, then closes", async () => {
  const { server, member, sendAnswer } = await createQuestion();
  await renderInbox(server);
  await pressButton(/^Female, 33/);
  await fillField('Your answer', 'See your GP.');
  await sendAnswer('Ask for a blood count.');
  await pressButton('Send answer');
  await screen.findByText(/Another specialist has just answered/);
  await screen.findByText('Ask for a blood count.');

  await pressButton('Send answer');
  await screen.findByText('Answer sent');
  await pressButton('Close question');
  await pressButton('Close it');
  await screen.findByText('No open questions');
  expect(await listQuestions(member)).toMatchObject([
    { status: 'closed', answers: [{ body: 'Ask for a blood count.' }, { body: 'See your GP.' }] },
  ]);
});

test('loads the next page of the inbox on request', async () => {
  const { server, member } = await createQuestion();
  for (let number = 2; number <= 51; number += 1) {
    await member.post('/questions', { body: `Question number ${number}` });
  }
  await renderInbox(server);
  await screen.findByText('Question number 50');
  expect(screen.queryByText('Question number 51')).toBeNull();
  await pressButton('Show more');
  await screen.findByText('Question number 51');
});
