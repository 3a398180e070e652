import { createHash } from 'node:crypto';
import sumBy from 'lodash/sumBy.js';

/** A stream of random choices that depends only on `seed`. */
export function createRandom(seed) {
  let drawCount = 0;

  function drawFraction() {
    drawCount += 1;
    return createHash('sha256').update(`${seed}/${drawCount}`).digest().readUInt32BE() / 2 ** 32;
  }

  /** From 0 to `limit - 1`. */
  const drawInteger = (limit) => Math.floor(drawFraction() * limit);

  function pickWeighted(choices) {
    let remainingWeight = drawFraction() * sumBy(choices, 'weight');
    return choices.find(({ weight }) => (remainingWeight -= weight) < 0);
  }

  return { drawInteger, pickWeighted, pickItem: (items) => items[drawInteger(items.length)] };
}
