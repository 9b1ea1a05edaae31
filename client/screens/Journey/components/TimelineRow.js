import { StyleSheet, View } from "react-native";
import { Card, IconTile } from "../../../components";
import { applyOpacity, colors, radii, spacing } from "../../../constants/theme";
import { formatCount, formatNumber } from "../../../utils/format";
import TimelineCardContent from "./TimelineCardContent";

const CONNECTOR_WIDTH = 2;

const getLabel = ({ day, status, remainingDayCount }) => {
  const dayLabel = `Day ${formatNumber(day)}`;
  if (status === "current") {
    return `${dayLabel} · You are here`;
  }
  if (status === "reached") {
    return remainingDayCount > 0 ? `${dayLabel} · Reached earlier` : dayLabel;
  }
  return remainingDayCount === 1
    ? `${dayLabel} · Tomorrow`
    : `${dayLabel} · In ${formatCount(remainingDayCount, "day")}`;
};

/** One card beside its icon, with a connector down to `nextCard` if there is one. */
const TimelineRow = ({ card, nextCard, onLayout }) => {
  const isFuture = card.status === "future";
  const isCurrent = card.status === "current";
  return (
    <View onLayout={onLayout} style={styles.row}>
      <View style={styles.rail}>
        <IconTile name={card.icon} color={isFuture ? "muted" : "primary"} />
        {nextCard && (
          <View
            style={[
              styles.connector,
              nextCard.status !== "future" && styles.reachedConnector,
            ]}
          />
        )}
      </View>
      <Card
        tone={isCurrent ? "primary" : undefined}
        style={[
          styles.card,
          isCurrent && styles.currentCard,
          isFuture && styles.futureCard,
        ]}
      >
        <TimelineCardContent card={card} label={getLabel(card)} />
      </Card>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md },
  rail: { alignItems: "center", gap: spacing.sm },
  connector: {
    flex: 1,
    width: CONNECTOR_WIDTH,
    marginBottom: -spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.controlOutline,
  },
  reachedConnector: { backgroundColor: applyOpacity(colors.primaryDeep, 0.6) },
  card: { flex: 1 },
  currentCard: { borderColor: colors.primaryDeep },
  futureCard: {
    backgroundColor: colors.page,
    borderColor: colors.controlOutline,
    borderStyle: "dashed",
  },
});

export default TimelineRow;
