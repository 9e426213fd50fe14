import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  // Flushes pending updates without awaiting the handler, which may stay pending.
  await act(async () => void fireEvent.press(control));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function fillField(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
