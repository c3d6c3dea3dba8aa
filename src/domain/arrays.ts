/** Returns `items[index]`, for call sites where a missing item is a programming error. */
export function getItemAt<Item>(items: readonly Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) {
    throw new RangeError(`index must be between 0 and ${items.length - 1}, received ${index}`);
  }
  return item;
}

/** Returns the integers from 0 to `length - 1`. */
export function createRange(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}

/** Splits `items` into arrays of `chunkSize`. The last one holds the remainder. */
export function chunkItems<Item>(items: readonly Item[], chunkSize: number): Item[][] {
  return createRange(Math.ceil(items.length / chunkSize)).map((chunkIndex) =>
    items.slice(chunkIndex * chunkSize, (chunkIndex + 1) * chunkSize),
  );
}
