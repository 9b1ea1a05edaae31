import { StyleSheet, View } from "react-native";
import { AppText, Card, GradientFill, Stack } from "../../../components";
import { radii, sizes, spacing } from "../../../constants/theme";
import LockScreenPreview from "./LockScreenPreview";
import SmallWidgetPreview from "./SmallWidgetPreview";
import StandByPreview from "./StandByPreview";
import WatchPreview from "./WatchPreview";

const PREVIEWS = {
  homeScreen: SmallWidgetPreview,
  androidWidget: SmallWidgetPreview,
  lockScreen: LockScreenPreview,
  standBy: StandByPreview,
  watch: WatchPreview,
};

/** A drawing of one surface and the steps that add it. `children` go below the steps. */
const WidgetGuideCard = ({ guide, countText, children }) => {
  const Preview = PREVIEWS[guide.surface];
  return (
    <Card>
      <View aria-hidden style={styles.preview}>
        <GradientFill name="tertiaryCard" borderRadius={radii.tile} />
        <Preview countText={countText} />
      </View>
      <AppText variant="heading" role="heading">
        {guide.title}
      </AppText>
      <Stack gap="sm">
        {guide.steps.map((step, index) => (
          <Stack key={step} accessible isRow gap="sm" style={styles.step}>
            <AppText
              variant="bodyBold"
              color="primary"
              style={styles.stepNumber}
            >
              {index + 1}
            </AppText>
            <AppText style={styles.stepText}>{step}</AppText>
          </Stack>
        ))}
      </Stack>
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  preview: { alignItems: "center", paddingVertical: spacing.lg },
  step: { alignItems: "flex-start" },
  stepNumber: { minWidth: sizes.iconSmall, fontVariant: ["tabular-nums"] },
  stepText: { flex: 1 },
});

export default WidgetGuideCard;
