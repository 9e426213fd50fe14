import { act } from '@testing-library/react-native';
import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

const listeners = new Set();

beforeEach(() => {
  AppState.currentState = 'active';
  focusManager.setFocused(true);
  AppState.addEventListener.mockImplementation((type, listener) => {
    if (type === 'change') listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

/** Moves the rendered app to `state`: 'active', 'inactive' or 'background'. */
export function setAppState(state) {
  AppState.currentState = state;
  return act(async () => [...listeners].forEach((listener) => listener(state)));
}
