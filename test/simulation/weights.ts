import type { Random } from '../../dev/random';

/** Pairs of a relative weight and an item. */
export type WeightedItems<Item> = readonly (readonly [number, Item])[];

export function pickWeightedItem<Item>(
  random: Random,
  weightedItems: WeightedItems<Item>,
): Item {
  return random.pickItem(
    weightedItems.flatMap(([weight, item]) => Array<Item>(weight).fill(item)),
  );
}
