// Pages come in points or pixels, so layout distances are expressed in text heights.

export const getHeight = (box) => box.bottom - box.top;
export const getCenterX = (box) => (box.left + box.right) / 2;
export const getCenterY = (box) => (box.top + box.bottom) / 2;

const getMinHeight = (first, second) => Math.min(getHeight(first), getHeight(second));

/** The horizontal gap in text heights; negative when the boxes overlap. */
export const getHorizontalGap = (first, second) =>
  (Math.max(first.left, second.left) - Math.min(first.right, second.right)) /
  getMinHeight(first, second);

/** The vertical gap in text heights; negative when the boxes overlap. */
export const getVerticalGap = (first, second) =>
  (Math.max(first.top, second.top) - Math.min(first.bottom, second.bottom)) /
  getMinHeight(first, second);

export const isLeftAligned = (first, second, tolerance = 1) =>
  Math.abs(first.left - second.left) <= tolerance * getMinHeight(first, second);

export const getHeightRatio = (first, second) => getHeight(first) / getHeight(second);
