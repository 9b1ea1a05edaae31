import glyphs from "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json";
import timelineCards from "../../client/content/timelineCards.json";
import timelineSources from "../../client/content/timelineSources.json";
import {
  findCurrentTimelineCard,
  listTimelineCards,
} from "../../client/domain/timeline";
import { createProgress } from "../support/createProgress";

const listDays = (progress, isIncluded) =>
  listTimelineCards(progress)
    .filter(isIncluded)
    .map(({ day }) => day);

const isReached = ({ status }) => status === "reached";

describe("content", () => {
  const days = timelineCards.map(({ day }) => day);

  test("each of the first 14 days has a card", () => {
    expect(days.slice(0, 14)).toEqual([
      1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14,
    ]);
  });

  test("there are at least 30 cards", () => {
    expect(days.length).toBeGreaterThanOrEqual(30);
  });

  test("the interval between cards never shrinks", () => {
    const intervals = days.slice(1).map((day, index) => day - days[index]);
    expect(intervals).toEqual([...intervals].sort((a, b) => a - b));
  });

  test("the cards cite exactly the listed sources", () => {
    const sourceIds = timelineCards.flatMap(({ sourceId }) => sourceId ?? []);
    expect(new Set(sourceIds)).toEqual(new Set(Object.keys(timelineSources)));
  });

  test("each icon is an Ionicons glyph", () => {
    expect(timelineCards.filter(({ icon }) => !(icon in glyphs))).toEqual([]);
  });

  test("no text uses a stigmatizing word or a trademark", () => {
    expect(JSON.stringify([timelineCards, timelineSources])).not.toMatch(
      /relapse|\bfail|\bclean\b|alcoholi[cs]|addict|abuse|dry january/i,
    );
  });
});

test("the current card is the latest one reached", () => {
  const progress = createProgress({ runStartDate: "2026-12-04" });
  expect(findCurrentTimelineCard(progress).day).toBe(45);
});

test("the last card stays current after its day", () => {
  const progress = createProgress({ runStartDate: "2000-01-01" });
  expect(findCurrentTimelineCard(progress).day).toBe(3650);
});

test("the current card follows the days since a logged date", () => {
  const progress = createProgress({ loggedDates: ["2027-01-17"] });
  expect(findCurrentTimelineCard(progress).day).toBe(3);
});

test("no card is current on a drinking date", () => {
  const progress = createProgress({ loggedDates: ["2027-01-20"] });
  expect(findCurrentTimelineCard(progress)).toBeNull();
});

test("cards reached before a logged date stay reached", () => {
  const progress = createProgress({ loggedDates: ["2027-01-17"] });
  expect(listDays(progress, isReached)).toEqual([1, 2, 4, 5, 6, 7, 8]);
});

test("cards reached before a reset are future cards again", () => {
  const progress = createProgress({ resetDates: ["2027-01-17"] });
  expect(listDays(progress, isReached)).toEqual([1, 2]);
});

test("a future card counts the days that remain", () => {
  const cards = listTimelineCards(createProgress());
  expect(cards.find(({ day }) => day === 30).remainingDayCount).toBe(19);
});

test("the first ten cards link to support", () => {
  expect(listDays(createProgress(), (card) => card.hasSupportLink)).toEqual([
    1, 2, 3, 4, 5, 6, 7, 8, 9, 10,
  ]);
});
