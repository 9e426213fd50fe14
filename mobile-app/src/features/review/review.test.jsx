import { screen } from '@testing-library/react-native';
import {
  findTask,
  getTodayProtocol,
  openDraft,
  saveValues,
} from '../../../../backend/testing/protocols';
import { createFakeServer, fillField, pressButton, renderScreen } from '../../../testing';
import { reviewScreens } from '.';

const VITAMIN_D = 'Take 1,000 IU (25 µg) of vitamin D';

async function renderDraft() {
  const server = createFakeServer();
  const member = await server.createMember();
  const reviewer = await server.createStaff('reviewer');
  const draft = await openDraft({ member, reviewer }, { VITAMIN_D: 18 });
  await renderScreen(reviewScreens.ReviewConsole, {
    server,
    client: reviewer,
    screens: { ReviewItem: reviewScreens.ReviewItem },
  });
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
    expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
    await pressButton(/upper limit/);
    await pressButton('Approve');
    await screen.findByText('Nothing is waiting');
    expect(findTask(await getTodayProtocol(member), 'vitamin_d').title).toMatch(/5000 IU/);
  });

  it('reloads a draft that another reviewer changed, instead of approving it', async () => {
    const { server, member, draft } = await renderDraft();
    const otherReviewer = await server.createStaff('reviewer');
    await otherReviewer.post(`${draft.url}/remove-task`, { taskKey: 'fish' });
    await pressButton('Approve');
    await pressButton('Approve');
    await screen.findByText(/changed after you opened it/);
    await screen.findByText('Removed by a reviewer');
    expect((await getTodayProtocol(member)).protocolState).toBe('in_review');
  });

  it('keeps a typed note when the draft has been replaced', async () => {
    const { member } = await renderDraft();
    await pressButton('Reject');
    await fillField('What needs to change', 'Too many tasks.');
    await saveValues(member, { TSH: 2 });
    await pressButton('Reject plan');
    await screen.findByText(/already been decided, or replaced/);
    expect(screen.getByDisplayValue('Too many tasks.')).toBeOnTheScreen();
  });
});
