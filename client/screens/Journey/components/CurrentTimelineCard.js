import { useNavigation } from "@react-navigation/native";
import { Card } from "../../../components";
import { findCurrentTimelineCard } from "../../../domain/timeline";
import { formatCount } from "../../../utils/format";
import TimelineCardContent from "./TimelineCardContent";
import TimelineLink from "./TimelineLink";

const DRINK_DATE_CARD = {
  title: "Be kind to yourself",
  body: "One day doesn't undo the others, and writing it down took honesty. Have some water, eat something, and rest. There is a morning on its way.",
  hasSupportLink: true,
};

/** The first cards are about withdrawal, and would repeat every week for a person who is cutting down. */
const WITHDRAWAL_CARD_DAY_COUNT = 3;

/** Names the consecutive days when they differ from the day count on Today. */
const getLabel = ({ consecutiveDayCount, dayCount }) =>
  consecutiveDayCount === 0 || consecutiveDayCount === dayCount
    ? "Your story"
    : `${formatCount(consecutiveDayCount, "day")} since you drank`;

const CurrentTimelineCard = ({ progress }) => {
  const navigation = useNavigation();
  const isBetweenPlannedDrinkDays =
    progress.isCuttingDown &&
    progress.drinkDates.size > 0 &&
    progress.consecutiveDayCount <= WITHDRAWAL_CARD_DAY_COUNT;
  if (isBetweenPlannedDrinkDays) {
    return null;
  }
  return (
    <Card>
      <TimelineCardContent
        card={findCurrentTimelineCard(progress) ?? DRINK_DATE_CARD}
        label={getLabel(progress)}
      >
        <TimelineLink
          label="Read the story"
          color="primary"
          onPress={() =>
            navigation.navigate("Journey", { segment: "timeline" })
          }
        />
      </TimelineCardContent>
    </Card>
  );
};

export default CurrentTimelineCard;
