import { Dimensions } from 'react-native';

/** Applies `changes` to the window's dimensions for the tests of the enclosing `describe`. */
export function overrideWindowDimensions(changes) {
  const window = Dimensions.get('window');
  beforeAll(() => Dimensions.set({ window: { ...window, ...changes } }));
  afterAll(() => Dimensions.set({ window }));
}
