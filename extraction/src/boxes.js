/** Operations on axis-aligned boxes `{ left, top, right, bottom }`. */
import { getCenterX, getCenterY } from './layout/geometry.js';

export const getBoxArea = (box) =>
  Math.max(0, box.right - box.left) * Math.max(0, box.bottom - box.top);

export function mergeBoxes(boxes) {
  const merged = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const box of boxes) {
    merged.left = Math.min(merged.left, box.left);
    merged.top = Math.min(merged.top, box.top);
    merged.right = Math.max(merged.right, box.right);
    merged.bottom = Math.max(merged.bottom, box.bottom);
  }
  return merged;
}

export const getPointBounds = (points) =>
  mergeBoxes(points.map(({ x, y }) => ({ left: x, top: y, right: x, bottom: y })));

export const getPageBox = ({ width, height }) => ({
  left: 0,
  top: 0,
  right: width,
  bottom: height,
});

export const clipBox = (box, { width, height }) => ({
  left: Math.max(0, box.left),
  top: Math.max(0, box.top),
  right: Math.min(width, box.right),
  bottom: Math.min(height, box.bottom),
});

/** Tests whether the centre of `inner` lies in `outer`. */
export function containsCenter(outer, inner) {
  const x = getCenterX(inner);
  const y = getCenterY(inner);
  return x >= outer.left && x <= outer.right && y >= outer.top && y <= outer.bottom;
}
