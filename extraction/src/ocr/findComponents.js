const PIXEL_THRESHOLD = 0.3;
const MIN_MEAN_PROBABILITY = 0.45;
const MIN_PIXEL_COUNT = 6;

function fillComponent(probabilities, isVisited, startIndex, width) {
  const indexes = [];
  function visitPixel(index) {
    if (isVisited[index] || probabilities[index] < PIXEL_THRESHOLD) return;
    isVisited[index] = 1;
    indexes.push(index);
  }
  visitPixel(startIndex);
  for (const index of indexes) {
    if (index % width > 0) visitPixel(index - 1);
    if (index % width < width - 1) visitPixel(index + 1);
    if (index >= width) visitPixel(index - width);
    if (index + width < probabilities.length) visitPixel(index + width);
  }
  return indexes;
}

/** Returns the connected regions of a text probability map, each as an array of pixel indexes. */
export function findComponents(probabilities, width) {
  const isVisited = new Uint8Array(probabilities.length);
  const components = [];
  for (let startIndex = 0; startIndex < probabilities.length; startIndex++) {
    if (isVisited[startIndex] || probabilities[startIndex] < PIXEL_THRESHOLD) continue;
    const indexes = fillComponent(probabilities, isVisited, startIndex, width);
    const total = indexes.reduce((sum, index) => sum + probabilities[index], 0);
    if (indexes.length >= MIN_PIXEL_COUNT && total >= MIN_MEAN_PROBABILITY * indexes.length) {
      components.push(indexes);
    }
  }
  return components;
}
