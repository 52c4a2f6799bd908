import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

export type SeededRandom = ReturnType<typeof createSeededRandom>;

/** A reproducible random source. It is also an `IdGenerator`. */
export function createSeededRandom(seed: number) {
  const generator = mersenne(seed);
  const drawInteger = (min: number, max: number) => uniformInt(generator, min, max);
  const drawHex = (length: number) =>
    drawInteger(0, 16 ** length - 1)
      .toString(16)
      .padStart(length, '0');

  return {
    /** `min` and `max` are inclusive. */
    drawInteger,
    drawBoolean: (probability: number) => drawInteger(0, 999_999) < probability * 1_000_000,
    pickItem: <Item>(items: readonly Item[]) =>
      items[drawInteger(0, Math.max(0, items.length - 1))],
    createUuid: () =>
      `${drawHex(8)}-${drawHex(4)}-4${drawHex(3)}-8${drawHex(3)}-${drawHex(6)}${drawHex(6)}`,
  };
}
