import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { StyleSheet } from "react-native";
import { useReorderableDrag } from "react-native-reorderable-list";
import { AppText, Card, Icon, PressableBox } from "../../../components";
import { sizes, spacing } from "../../../constants/theme";

const DRAG_DELAY_MS = 120;

const MOVE_ACTIONS = [
  { name: "moveUp", label: "Move up", offset: -1 },
  { name: "moveDown", label: "Move down", offset: 1 },
];

/** A screen reader moves the row with its actions, so the drag handle is hidden from it. */
const ReasonRow = ({ text, index, rowCount, onPress, onMove }) => {
  const startDrag = useReorderableDrag();
  const moveActions = MOVE_ACTIONS.filter(
    ({ offset }) => index + offset >= 0 && index + offset < rowCount,
  );

  const handleDragStart = () => {
    impactAsync(ImpactFeedbackStyle.Light);
    startDrag();
  };

  const handleAction = ({ nativeEvent: { actionName } }) =>
    onMove(index + MOVE_ACTIONS.find(({ name }) => name === actionName).offset);

  return (
    <Card style={styles.card}>
      <PressableBox
        label={text}
        accessibilityHint="Opens this reason for editing"
        accessibilityActions={moveActions.map(({ name, label }) => ({
          name,
          label,
        }))}
        onAccessibilityAction={handleAction}
        onPress={onPress}
        onLongPress={handleDragStart}
        style={styles.text}
      >
        <AppText variant="heading">{text}</AppText>
      </PressableBox>
      {rowCount > 1 && (
        <PressableBox
          testID="drag-handle"
          aria-hidden
          tabIndex={-1}
          delayLongPress={DRAG_DELAY_MS}
          onLongPress={handleDragStart}
          style={styles.handle}
        >
          <Icon name="reorder-three" color="muted" size={sizes.iconLarge} />
        </PressableBox>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  // The list measures each cell, so the spacing is a margin inside it and not a gap.
  card: { flexDirection: "row", gap: 0, padding: 0, marginBottom: spacing.md },
  text: { flex: 1, justifyContent: "center", padding: spacing.lg },
  handle: {
    width: sizes.button,
    alignItems: "center",
    justifyContent: "center",
  },
});

export default ReasonRow;
