import { screen } from '@testing-library/react-native';
import { findTask, getTodayProtocol, openDraft } from '../../../../backend/testing/protocols';
import { saveResults } from '../../../../backend/testing/results';
import { uploadAndExtract } from '../../../../backend/testing/reportUploads';
import {
  createFakeServer,
  fillField,
  overrideWindowDimensions,
  pressButton,
  pressControl,
  renderScreen,
} from '../../../testing';
import { reviewScreens } from '.';

const VITAMIN_D = 'Take 1,000 IU (25 µg) of vitamin D';

function renderConsole(server, client) {
  const screens = { ReviewItem: reviewScreens.ReviewItem };
  return renderScreen(reviewScreens.ReviewConsole, { server, client, screens });
}

async function renderDraft() {
  const server = createFakeServer();
  const member = await server.createMember();
  const reviewer = await server.createStaff('reviewer');
  const draft = await openDraft({ member, reviewer }, { VITAMIN_D: 18 });
  await renderConsole(server, reviewer);
  await pressButton(/^Draft plan, version 1/);
  await screen.findByText(VITAMIN_D);
  return { server, member, draft };
}

describe('Review console', () => {
  it('warns about an unsafe edit as it is typed, and again before approval', async () => {
    const { member } = await renderDraft();
    await pressButton(`Edit: ${VITAMIN_D}`);
    await fillField('Title', '');
    await pressButton('Save task');
    await screen.findByText("The title can't be empty.");
    await fillField('Title', 'Take 5000 IU of vitamin D');
    await screen.findByText(/above the daily upper limit of 4,000 IU/);
    await pressButton('Save task');
    await screen.findByText('Task saved');

    await pressButton('Approve');
    expect(screen.getByRole('button', { name: 'Approve plan' })).toBeDisabled();
    await pressControl('checkbox', /upper limit/);
    await pressButton('Approve plan');
    await screen.findByText('Nothing is waiting');
    expect(findTask(await getTodayProtocol(member), 'vitamin_d').title).toMatch(/5000 IU/);
  });

  it('reloads a draft that another reviewer changed, instead of approving it', async () => {
    const { server, member, draft } = await renderDraft();
    const otherReviewer = await server.createStaff('reviewer');
    await otherReviewer.post(`${draft.url}/remove-task`, { taskKey: 'fish' });
    await pressButton('Approve');
    await pressButton('Approve plan');
    await screen.findByText(/changed after you opened it/);
    await screen.findByText('Removed by a reviewer');
    expect((await getTodayProtocol(member)).protocolState).toBe('in_review');
  });

  it('keeps a typed note when the draft has been replaced', async () => {
    const { member } = await renderDraft();
    await pressButton('Reject');
    await fillField('What needs to change', 'Too many tasks.');
    await saveResults(member, '2025-12-14', { TSH: 2 });
    await pressButton('Reject plan');
    await screen.findByText(/already been decided, or replaced/);
    expect(screen.getByDisplayValue('Too many tasks.')).toBeOnTheScreen();
  });

  it('verifies one uncertain reading and corrects another', async () => {
    const server = createFakeServer();
    server.switches.hasLowConfidenceRows = true;
    const member = await server.createMember();
    const { id, rows } = await uploadAndExtract(server, member);
    await member.post(`/reports/${id}/confirm`, { rows });
    await renderConsole(server, await server.createStaff('reviewer'));

    await pressButton(/^Uncertain reading: TSH/);
    await pressButton('It matches');
    await pressButton('Confirm');
    await pressButton(/^Uncertain reading: Ferritin/);
    await pressButton('Correct it');
    await fillField('Value', '80');
    await pressButton('Save correction');
    await screen.findByText('Reading corrected');
    expect((await member.get('/results')).body.results).toMatchObject([
      { markerCode: 'TSH', isReviewerVerified: true, correctedFrom: null },
      { markerCode: 'FERRITIN', value: 80, correctedFrom: { value: 30 } },
    ]);
  });
});

describe('on a wide screen', () => {
  overrideWindowDimensions({ width: 1024, fontScale: 1 });

  it('shows a draft beside the queue, and empties both on approval', async () => {
    await renderDraft();
    expect(screen.getByText(/^1 waiting/)).toBeOnTheScreen();
    await pressButton('Approve');
    await pressButton('Approve plan');
    await screen.findByText('Nothing is waiting');
    expect(screen.queryByText(VITAMIN_D)).toBeNull();
  });
});
