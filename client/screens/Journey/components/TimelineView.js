import { useRef } from "react";
import { AppText, ScrollContent } from "../../../components";
import { listTimelineCards } from "../../../domain/timeline";
import { useProgress } from "../../../hooks/useProgress";
import TimelineRow from "./TimelineRow";

/** The height of the previous card that stays in view, to show that the list continues upward. */
const PREVIOUS_CARD_VISIBLE_HEIGHT = 72;

const TimelineView = () => {
  const progress = useProgress();
  const cards = listTimelineCards(progress);
  const currentDay = cards.find(({ status }) => status === "current")?.day;
  const scrollViewRef = useRef(null);

  const handleCurrentRowLayout = ({ nativeEvent }) =>
    scrollViewRef.current?.scrollTo({
      y: Math.max(nativeEvent.layout.y - PREVIOUS_CARD_VISIBLE_HEIGHT, 0),
      animated: false,
    });

  // The key lays the list out again when another card becomes current, which scrolls to it.
  return (
    <ScrollContent key={currentDay} ref={scrollViewRef}>
      {progress.consecutiveDayCount === 0 && (
        <AppText color="muted">
          The story follows alcohol-free days in a row, so it picks up again
          tomorrow. Everything you learned comes with you.
        </AppText>
      )}
      {progress.consecutiveDayCount > 0 &&
        progress.consecutiveDayCount < progress.dayCount && (
          <AppText color="muted">
            The story follows alcohol-free days in a row.
          </AppText>
        )}
      {cards.map((card, index) => (
        <TimelineRow
          key={card.day}
          card={card}
          nextCard={cards[index + 1]}
          onLayout={
            card.day === currentDay ? handleCurrentRowLayout : undefined
          }
        />
      ))}
      <AppText variant="small" align="center">
        Every body is different. This is general information, not medical
        advice.
      </AppText>
    </ScrollContent>
  );
};

export default TimelineView;
