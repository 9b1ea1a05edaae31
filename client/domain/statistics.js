export const getSum = (values) =>
  values.reduce((total, value) => total + value, 0);

/** Returns null if `values` is empty. */
export const getMean = (values) =>
  values.length === 0 ? null : getSum(values) / values.length;

export const roundToTenth = (value) => Math.round(value * 10) / 10;

/** Returns a Map from each `getKey(item)` to its items, in order of first occurrence. */
export const groupItems = (items, getKey) => {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) {
      groups.set(key, []);
    }
    groups.get(key).push(item);
  }
  return groups;
};
