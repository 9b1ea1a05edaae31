import { groupItems } from "./statistics";
import { getTagKey } from "./text";

/**
 * Groups `records` by each tag in their array `field`, ignoring letter case.
 * Returns `{ tag, records }`, largest group first. `tag` is the first spelling found.
 */
export const groupByTag = (records, field) => {
  const uses = records.flatMap((record) =>
    record[field].map((tag) => ({ tag, record })),
  );
  return [...groupItems(uses, ({ tag }) => getTagKey(tag)).values()]
    .map((group) => ({
      tag: group[0].tag,
      records: group.map(({ record }) => record),
    }))
    .sort((first, second) => second.records.length - first.records.length);
};

/** Returns `{ tag, count }` for each tag in the array `field` of `records`, most frequent first. */
export const countTags = (records, field) =>
  groupByTag(records, field).map((group) => ({
    tag: group.tag,
    count: group.records.length,
  }));
