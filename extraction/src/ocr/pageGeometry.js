import { getPointBounds } from '../boxes.js';
import { fitColumnModel } from './fitColumnModel.js';
import { fitRowModel } from './fitRowModel.js';
import { createRotation } from './textLines.js';

const INVERSION_STEP_COUNT = 4;

function getCorners({ left, right, height, knots }) {
  const margin = Math.min(height, right - left);
  return [-1, 1].flatMap((side) => [
    { x: left - margin, y: knots[0].y + (side * (height + margin)) / 2 },
    { x: right + margin, y: knots.at(-1).y + (side * (height + margin)) / 2 },
  ]);
}

/**
 * Relates three coordinate systems: the image, the page frame (the image rotated by `angle`, in
 * which `lines` are given) and the page, where rows are horizontal and columns are vertical.
 */
export function createPageGeometry(lines, angle) {
  const corners = lines.flatMap(getCorners);
  const bounds = getPointBounds(corners);
  const getRowOffset = fitRowModel(lines, bounds);
  const { leftSlope, slopeGradient } = fitColumnModel(lines, bounds);
  const centerY = (bounds.top + bounds.bottom) / 2;
  const getColumnOffset = ({ x, y }) =>
    (leftSlope + slopeGradient * (x - bounds.left)) * (y - centerY);
  const rectifyPoint = (point) => ({
    x: point.x - getColumnOffset(point),
    y: point.y - getRowOffset(point),
  });
  const pageBox = getPointBounds(corners.map(rectifyPoint));
  const mapFrameToImage = createRotation(angle);

  function mapFrameToPage(point) {
    const { x, y } = rectifyPoint(point);
    return { x: x - pageBox.left, y: y - pageBox.top };
  }

  function mapPageToFrame({ x, y }) {
    const target = { x: x + pageBox.left, y: y + pageBox.top };
    let point = target;
    for (let step = 0; step < INVERSION_STEP_COUNT; step++) {
      point = { x: target.x + getColumnOffset(point), y: target.y + getRowOffset(point) };
    }
    return point;
  }

  /** Returns the `getColumn` with which `sampleColumns` rectifies a box of the page. */
  const mapBoxColumns = (box) => (fraction) => {
    const x = box.left + fraction * (box.right - box.left);
    const mapY = (y) => mapFrameToImage(mapPageToFrame({ x, y }));
    return { top: mapY(box.top), bottom: mapY(box.bottom) };
  };

  return {
    width: pageBox.right - pageBox.left,
    height: pageBox.bottom - pageBox.top,
    getRowOffset,
    mapFrameToImage,
    mapFrameToPage,
    mapPageToFrame,
    mapBoxColumns,
  };
}
