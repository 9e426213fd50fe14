import { useWindowDimensions } from 'react-native';

const MIN_WIDE_SCREEN_WIDTH = 900;
const MIN_REGULAR_LAYOUT_WIDTH = 340;

export function useIsWideScreen() {
  return useWindowDimensions().width >= MIN_WIDE_SCREEN_WIDTH;
}

/** True on a narrow window or with a large font scale, where columns should stack. */
export function useIsCompactLayout() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_LAYOUT_WIDTH;
}
