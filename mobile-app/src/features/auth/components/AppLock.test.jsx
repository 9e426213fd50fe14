import { screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Platform } from 'react-native';
import {
  createFakeServer,
  createTestServices,
  fillField,
  pressButton,
  renderScreen,
  setAppState,
} from '../../../../testing';
import { Button, Sheet, Text, TextField, useDisclosure } from '../../../shared/components';
import { useRuntime, useServices } from '../../../shared/services';
import { AppLock } from './AppLock';

const LOCK_TITLE = 'Seedleaf is locked';

function NoteField() {
  const [note, setNote] = useState('');
  return <TextField label="Note" value={note} onChangeText={setNote} />;
}

function ProtectedScreen() {
  const sheet = useDisclosure();
  const { filePicker } = useServices();
  const { trackDialog } = useRuntime().systemDialogs;
  return (
    <AppLock>
      <Text>Ferritin 12</Text>
      <Button title="Open sheet" onPress={sheet.open} />
      <Button title="Open camera" onPress={() => trackDialog(filePicker.takePhoto)} />
      <Sheet title="Edit" isVisible={sheet.isVisible} onClose={sheet.close}>
        <NoteField />
      </Sheet>
    </AppLock>
  );
}

async function renderLock({ isAuthenticated, isBiometricLockEnabled = true }) {
  const server = createFakeServer();
  const services = createTestServices(server);
  const { authenticate } = services.biometrics;
  authenticate.mockResolvedValue(isAuthenticated);
  const preferences = { isBiometricLockEnabled };
  return {
    authenticate,
    ...(await renderScreen(ProtectedScreen, { server, services, preferences })),
  };
}

it('never locks when it is disabled', async () => {
  const { authenticate } = await renderLock({ isBiometricLockEnabled: false });
  await setAppState('background');
  await setAppState('active');
  expect(screen.getByText('Ferritin 12')).toBeVisible();
  expect(authenticate).not.toHaveBeenCalled();
});

it('locks at launch, and does not repeat a cancelled prompt by itself', async () => {
  const { authenticate } = await renderLock({ isAuthenticated: false });
  await setAppState('inactive');
  await setAppState('active');
  expect(screen.getByText(LOCK_TITLE)).toBeVisible();
  expect(screen.queryByText('Ferritin 12')).toBeNull();
  expect(authenticate).toHaveBeenCalledTimes(1);

  authenticate.mockResolvedValue(true);
  await pressButton('Use face or fingerprint');
  expect(await screen.findByText('Ferritin 12')).toBeVisible();
});

it('covers the content while inactive without locking', async () => {
  const { authenticate, services } = await renderLock({ isAuthenticated: true });
  await screen.findByText('Ferritin 12');
  expect(services.setScreenCaptureBlocked).toHaveBeenLastCalledWith(true);
  await setAppState('inactive');
  expect(screen.queryByText('Ferritin 12')).toBeNull();
  await setAppState('active');
  expect(screen.getByText('Ferritin 12')).toBeVisible();
  expect(authenticate).toHaveBeenCalledTimes(1);
});

it.each([
  [60_000, Platform.OS === 'ios'],
  [180_000, true],
  [-60_000, true],
])('after %d ms in the background with the camera open, locks: %s', async (elapsedMs, isLocked) => {
  const { authenticate, server, services } = await renderLock({ isAuthenticated: true });
  services.filePicker.takePhoto.mockReturnValue(new Promise(() => {}));
  await pressButton('Open camera');
  authenticate.mockResolvedValue(false);
  await setAppState('background');
  expect(screen.queryByText('Ferritin 12')).toBeNull();
  server.clock.advance(elapsedMs);
  await setAppState('active');
  expect(screen.getByText(isLocked ? LOCK_TITLE : 'Ferritin 12')).toBeVisible();
});

it('locks on resume above an open sheet, whose text survives', async () => {
  const { authenticate, client } = await renderLock({ isAuthenticated: true });
  await pressButton('Open sheet');
  await fillField('Note', 'Half typed');
  authenticate.mockResolvedValue(false);
  await setAppState('background');
  await setAppState('active');
  expect(authenticate).toHaveBeenCalledTimes(2);
  expect(screen.getAllByText(LOCK_TITLE)).toHaveLength(1);
  expect(screen.queryByLabelText('Note')).toBeNull();

  await pressButton('Use my password');
  await fillField('Password', 'not the password');
  await pressButton('Unlock');
  expect(await screen.findByText(/don't match/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Note')).toBeNull();

  await fillField('Password', client.password);
  await pressButton('Unlock');
  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Half typed');
});
