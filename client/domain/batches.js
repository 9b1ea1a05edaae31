/** Splits an array or a typed array into consecutive slices of at most `batchSize` items. */
export const splitIntoBatches = (items, batchSize) =>
  Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
