import { format } from 'node:util';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
// With reduced motion a sheet closes at once, so no test waits for an animation.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: () => true,
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Responses of the fake server arrive whenever a test awaits anything, as they would on a device.
const ACT_WARNING = /not wrapped in act\(|not configured to support act\(/;

const consoleMessages = [];

function recordConsoleMessage(...values) {
  const message = format(...values);
  if (!ACT_WARNING.test(message)) consoleMessages.push(message);
}

beforeEach(() => {
  console.error = recordConsoleMessage;
  console.warn = recordConsoleMessage;
});

afterEach(() => {
  const messages = consoleMessages.splice(0);
  if (messages.length > 0) throw new Error(`Unexpected console output:\n${messages.join('\n')}`);
});
