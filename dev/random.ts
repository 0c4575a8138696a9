import { createHash } from 'node:crypto';

export interface Random {
  /** In [0, 1). */
  nextFraction(): number;
  /** In [min, max]. */
  nextInteger(min: number, max: number): number;
  nextBoolean(probability: number): boolean;
  nextDigits(digitCount: number): string;
  pickItem<Item>(items: readonly Item[]): Item;
}

/** A reproducible sequence for sample data, the simulation and benchmarks. */
export function createRandom(seed: string | number): Random {
  let drawCount = 0;

  function nextFraction(): number {
    const digest = createHash('sha1').update(`${seed}:${drawCount++}`).digest();
    return digest.readUIntBE(0, 6) / 2 ** 48;
  }

  function nextInteger(min: number, max: number): number {
    return min + Math.floor(nextFraction() * (max - min + 1));
  }

  return {
    nextFraction,
    nextInteger,
    nextBoolean: probability => nextFraction() < probability,
    nextDigits: digitCount =>
      Array.from({ length: digitCount }, () => nextInteger(0, 9)).join(''),
    pickItem(items) {
      const item = items[nextInteger(0, items.length - 1)];
      if (item === undefined) {
        throw new RangeError('items is empty');
      }
      return item;
    },
  };
}
