import { DomainError } from '@seedleaf/domain';
import { screen } from '@testing-library/react-native';
import { pressButton, renderScreen } from '../../../../testing';
import { QueryState, Text } from '..';

function renderQueryState(query) {
  return renderScreen(() => (
    <QueryState
      query={query}
      isEmpty={(items) => items.length === 0}
      empty={<Text>Nothing yet</Text>}
    >
      {(items) => <Text>{items.join()}</Text>}
    </QueryState>
  ));
}

it('shows skeletons while loading', async () => {
  await renderQueryState({});
  expect(screen.getAllByRole('progressbar', { name: 'Loading' })).toHaveLength(2);
});

it.each([
  ['the empty state', { data: [] }, 'Nothing yet'],
  ['cached data despite an error', { data: ['Ferritin'], error: { isOffline: true } }, 'Ferritin'],
  ['the offline state', { error: { isOffline: true } }, "You're offline"],
])('shows %s', async (description, query, expectedText) => {
  await renderQueryState(query);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('shows an error and retries', async () => {
  const refetch = jest.fn();
  await renderQueryState({ error: new DomainError('busy', 'The server is busy.'), refetch });
  expect(screen.getByText('The server is busy.')).toBeOnTheScreen();
  await pressButton('Try again');
  expect(refetch).toHaveBeenCalledTimes(1);
});
