import { createHash } from 'node:crypto';

/** Returns a deterministic source of random choices for `seed`. */
export function createRandom(seed) {
  let drawCount = 0;
  const drawFraction = () =>
    createHash('sha256').update(`${seed}:${drawCount++}`).digest().readUInt32BE() / 2 ** 32;
  return {
    drawNumber: (min, max) => min + drawFraction() * (max - min),
    drawInteger: (min, max) => min + Math.floor(drawFraction() * (max - min + 1)),
    drawBoolean: (probability = 0.5) => drawFraction() < probability,
    pickItem: (items) => items[Math.floor(drawFraction() * items.length)],
    shuffleItems: (items) =>
      items
        .map((item) => ({ item, order: drawFraction() }))
        .sort((a, b) => a.order - b.order)
        .map(({ item }) => item),
  };
}
