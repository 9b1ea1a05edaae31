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

/** Names the consecutive days when they differ from the day count on Today. */
const getLabel = ({ consecutiveDayCount, dayCount }) =>
  consecutiveDayCount === 0 || consecutiveDayCount === dayCount
    ? "Your story"
    : `${formatCount(consecutiveDayCount, "day")} since you drank`;

const CurrentTimelineCard = ({ progress }) => {
  const navigation = useNavigation();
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
