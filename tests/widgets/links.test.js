import { isBreathingLink } from "../../client/widgets/links";

test.each([
  "morrow://breathe",
  "morrow://breathe/",
  "morrow:///breathe",
  "Morrow://Breathe?from=widget",
])("%s is the breathing link", (url) => {
  expect(isBreathingLink(url)).toBe(true);
});

test.each([
  "morrow://",
  "morrow://breather",
  "morrow://breathe/journal",
  "morrow://%E0%A4%A",
  "other://breathe",
])("%s is not the breathing link", (url) => {
  expect(isBreathingLink(url)).toBe(false);
});
