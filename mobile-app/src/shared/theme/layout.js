import { useWindowDimensions } from 'react-native';

const MIN_WIDE_SCREEN_WIDTH = 900;
const MIN_REGULAR_LAYOUT_WIDTH = 340;
const MIN_REGULAR_TEXT_WIDTH = 290;

export function useIsWideScreen() {
  return useWindowDimensions().width >= MIN_WIDE_SCREEN_WIDTH;
}

function useScaledWindowWidth() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

/** True on a narrow window or with a raised font scale, where margins and graphics shrink. */
export function useIsCompactLayout() {
  return useScaledWindowWidth() < MIN_REGULAR_LAYOUT_WIDTH;
}

/** True when the font scale leaves room for one column of text and no decorative icon. */
export function useIsLargeText() {
  return useScaledWindowWidth() < MIN_REGULAR_TEXT_WIDTH;
}
