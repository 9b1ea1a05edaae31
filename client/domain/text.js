/** Counts code points, so an emoji or a supplementary ideograph counts once. */
export const countCharacters = (text) => Array.from(text).length;

/** Returns `text` without letter case and without the combining accents U+0300 to U+036F. */
export const normalizeSearchText = (text) =>
  // Upper case has one form of sigma and expands "ß", which lower case does not.
  text
    .toLowerCase()
    .toUpperCase()
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .normalize("NFC");

/** Returns the value by which two tags are compared. */
export const getTagKey = (tag) => tag.trim().normalize("NFC").toLowerCase();

/** Keeps the first spelling of each tag. */
export const removeDuplicateTags = (tags) => {
  const keys = tags.map(getTagKey);
  return tags.filter((_, index) => keys.indexOf(keys[index]) === index);
};
