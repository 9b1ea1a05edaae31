import { Portal } from "@gorhom/portal";
import { ScrollView, StyleSheet, View } from "react-native";
import Animated, {
  FadeIn,
  ReduceMotion,
  ZoomIn,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import {
  AppText,
  Badge,
  BreathingShortcutButton,
  Button,
  Stack,
  Sunrise,
} from "../../../components";
import { colors, durationsMs, spacing } from "../../../constants/theme";
import celebrationMessages from "../../../content/celebrationMessages.json";
import { useOverlay } from "../../../hooks/useOverlay";
import { BREATHING_SHORTCUT_CLEARANCE } from "../../../hooks/useScrollPadding";
import { openBreathingStep } from "../../../navigation/navigationActions";
import { formatCount } from "../../../utils/format";

const BADGE_SIZE = 168;

/** Below the hills, which leaves the glow and lets the badge replace the sun. */
const HIDDEN_SUN_ELEVATION = -1;

// With Reduce Motion on, the fade stays and the zoom is skipped.
const FADE_IN = FadeIn.duration(durationsMs.medium).reduceMotion(
  ReduceMotion.Never,
);
const ZOOM_IN = ZoomIn.duration(2 * durationsMs.medium);

/** Covers the screen, so it has a breathing shortcut of its own. */
const CelebrationDialog = ({ badge, onShare, onClose }) => {
  const insets = useSafeAreaInsets();
  useOverlay(onClose);
  const { dayCount, title } = badge;

  return (
    <Portal>
      <Animated.View
        role="dialog"
        aria-label={`New badge: ${title}`}
        aria-modal
        accessibilityViewIsModal
        onAccessibilityEscape={onClose}
        entering={FADE_IN}
        style={styles.page}
      >
        <ScrollView
          indicatorStyle="white"
          contentContainerStyle={[
            styles.content,
            { paddingBottom: insets.bottom + BREATHING_SHORTCUT_CLEARANCE },
          ]}
        >
          <View style={[styles.hero, { paddingTop: insets.top + spacing.sm }]}>
            <Sunrise sunPosition={0.5} sunElevation={HIDDEN_SUN_ELEVATION} />
            <Animated.View entering={ZOOM_IN}>
              <Badge dayCount={dayCount} isEarned size={BADGE_SIZE} />
            </Animated.View>
          </View>
          <Stack gap="lg" style={styles.details}>
            <Stack gap="xs">
              <AppText variant="label" color="primary" align="center">
                {formatCount(dayCount, "alcohol-free day")}
              </AppText>
              <AppText variant="brand" role="heading" align="center">
                {title}
              </AppText>
              <AppText align="center">
                {celebrationMessages.byDayCount[dayCount] ??
                  celebrationMessages.laterYears}
              </AppText>
            </Stack>
            <Stack gap="xs">
              <Button label="Keep going" onPress={onClose} />
              <Button
                variant="text"
                icon="share-outline"
                label="Share a card"
                onPress={onShare}
              />
            </Stack>
          </Stack>
        </ScrollView>
        <BreathingShortcutButton onPress={openBreathingStep} />
      </Animated.View>
    </Portal>
  );
};

const styles = StyleSheet.create({
  page: { position: "absolute", inset: 0, backgroundColor: colors.page },
  content: { flexGrow: 1 },
  hero: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingBottom: 2 * spacing.xxl,
  },
  details: { paddingHorizontal: spacing.xl },
});

export default CelebrationDialog;
