import { getItemAt } from './arrays';

/** Returns a number in [0, 1), as `Math.random` does. */
export type RandomSource = () => number;

export function pickRandomItem<Item>(items: readonly Item[], random: RandomSource): Item {
  return getItemAt(items, Math.floor(random() * items.length));
}

export function shuffleItems<Item>(items: readonly Item[], random: RandomSource): Item[] {
  return items
    .map((item) => ({ item, sortKey: random() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}
