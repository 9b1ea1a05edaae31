import { startTransition, useMemo, useOptimistic } from "react";
import { AccessibilityInfo, StyleSheet } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import ReorderableList from "react-native-reorderable-list";
import { AppText } from "../../../components";
import { spacing } from "../../../constants/theme";
import { moveReason } from "../../../domain/reasons";
import { useScrollPadding } from "../../../hooks/useScrollPadding";
import { saveReasonOrder } from "../../../stores/reasons";
import { showErrorToast } from "../../../utils/toast";
import ReasonRow from "./ReasonRow";

const SWIPE_BACK_OFFSET = 20;

const ReasonList = ({ reasons, onEdit }) => {
  const paddingBottom = useScrollPadding();
  // The list needs its new order in the render after a drop, before the write finishes.
  const [orderedReasons, setOrderedReasons] = useOptimistic(reasons);
  // The horizontal offset leaves the swipe-back gesture to the navigator.
  const panGesture = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetX([-SWIPE_BACK_OFFSET, SWIPE_BACK_OFFSET])
        .activeOffsetY([0, 0]),
    [],
  );

  const handleReorder = ({ from, to }) =>
    startTransition(async () => {
      const reorderedReasons = moveReason(orderedReasons, from, to);
      setOrderedReasons(reorderedReasons);
      try {
        await saveReasonOrder(orderedReasons, reorderedReasons);
        AccessibilityInfo.announceForAccessibility(
          `Moved to position ${to + 1} of ${reorderedReasons.length}`,
        );
      } catch {
        showErrorToast();
      }
    });

  return (
    <ReorderableList
      data={orderedReasons}
      keyExtractor={(reason) => reason.id}
      panGesture={panGesture}
      onReorder={handleReorder}
      indicatorStyle="white"
      contentContainerStyle={[styles.content, { paddingBottom }]}
      renderItem={({ item: reason, index }) => (
        <ReasonRow
          text={reason.text}
          index={index}
          rowCount={orderedReasons.length}
          onPress={() => onEdit(reason.id)}
          onMove={(to) => handleReorder({ from: index, to })}
        />
      )}
      ListFooterComponent={
        <AppText variant="small">
          One of these is shown when a craving comes. The first also appears on
          Today.
        </AppText>
      }
    />
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});

export default ReasonList;
