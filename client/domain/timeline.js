import timelineCards from "../content/timelineCards.json";
import timelineSources from "../content/timelineSources.json";

/** Withdrawal delirium can start as late as this day. */
const LAST_WITHDRAWAL_RISK_DAY = 10;

const getStatus = (card, currentCard, progress) => {
  if (card === currentCard) {
    return "current";
  }
  return card.day <= progress.highestConsecutiveDayCount ? "reached" : "future";
};

/**
 * Returns every card with its `status`: "reached", "current" or "future". Cards make health
 * claims, so they follow consecutive alcohol-free days. None is current on a drinking date.
 */
export const listTimelineCards = (progress) => {
  const currentCard = timelineCards
    .filter(({ day }) => day <= progress.consecutiveDayCount)
    .at(-1);
  return timelineCards.map((card) => ({
    ...card,
    status: getStatus(card, currentCard, progress),
    remainingDayCount: Math.max(card.day - progress.consecutiveDayCount, 0),
    source: timelineSources[card.sourceId] ?? null,
    hasSupportLink: card.day <= LAST_WITHDRAWAL_RISK_DAY,
  }));
};

/** Returns null on a drinking date. */
export const findCurrentTimelineCard = (progress) =>
  listTimelineCards(progress).find(({ status }) => status === "current") ??
  null;
