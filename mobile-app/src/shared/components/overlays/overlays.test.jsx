import { DomainError } from '@seedleaf/domain';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { pressButton, renderScreen } from '../../../../testing';
import { Button, ConfirmationSheet, Sheet, showToast, Text, useDisclosure } from '..';

function SheetsScreen({ route: { params } }) {
  const firstSheet = useDisclosure();
  const secondSheet = useDisclosure();
  return (
    <>
      <Button title="Open first" onPress={firstSheet.open} />
      <Sheet title="First" isVisible={firstSheet.isVisible} onClose={firstSheet.close} {...params}>
        <Button title="Open second" onPress={secondSheet.open} />
      </Sheet>
      <Sheet title="Second" isVisible={secondSheet.isVisible} onClose={secondSheet.close}>
        <Text>Second content</Text>
      </Sheet>
    </>
  );
}

it('presents a sibling sheet only after the open one closes', async () => {
  await renderScreen(SheetsScreen);
  await pressButton('Open first');
  await pressButton('Open second');
  expect(screen.queryByText('Second')).toBeNull();

  await pressButton('Close');
  expect(await screen.findByText('Second')).toBeOnTheScreen();
  expect(screen.queryByText('First')).toBeNull();
});

it('asks before closing a sheet with unsaved changes', async () => {
  await renderScreen(SheetsScreen, { params: { hasUnsavedChanges: true } });
  await pressButton('Open first');
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  await pressButton('Keep editing');
  expect(screen.getByText('First')).toBeOnTheScreen();

  await pressButton('Close');
  await pressButton('Discard');
  expect(screen.queryByText('First')).toBeNull();
});

it('shows a nested sheet in the same modal, and closes it first on the back button', async () => {
  await renderScreen(SheetsScreen, { params: { hasUnsavedChanges: true } });
  await pressButton('Open first');
  await pressButton('Close');
  expect(screen.UNSAFE_getAllByType(Modal).length).toBe(1);
  expect(screen.queryByText('First')).toBeNull();

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(screen.queryByText('Discard your changes?')).toBeNull();
  expect(screen.getByText('First')).toBeOnTheScreen();
});

it('renders a toast once, inside the topmost modal', async () => {
  await renderScreen(SheetsScreen);
  await pressButton('Open first');
  act(() => showToast({ tone: 'error', message: 'Not saved' }));
  expect(screen.getAllByText('Not saved')).toHaveLength(1);
  expect(within(screen.UNSAFE_getByType(Modal)).getByText('Not saved')).toBeOnTheScreen();

  await pressButton('Close');
  expect(screen.getByText('Not saved')).toBeOnTheScreen();
  await pressButton('Not saved');
  expect(screen.queryByText('Not saved')).toBeNull();
});

it('locks a confirmation while it is busy, then shows its error', async () => {
  let rejectConfirmation;
  const onConfirm = jest.fn(() => new Promise((resolve, reject) => (rejectConfirmation = reject)));
  const onClose = jest.fn();
  await renderScreen(() => (
    <ConfirmationSheet
      isVisible
      title="Unlink?"
      confirmLabel="Unlink"
      onConfirm={onConfirm}
      onClose={onClose}
    />
  ));

  await pressButton('Unlink');
  await pressButton('Unlink');
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(onConfirm).toHaveBeenCalledTimes(1);
  expect(onClose).not.toHaveBeenCalled();

  rejectConfirmation(new DomainError('conflict', 'Already unlinked.'));
  expect(await screen.findByText('Already unlinked.')).toBeOnTheScreen();
  await pressButton('Cancel');
  expect(onClose).toHaveBeenCalledTimes(1);
});
