import { Platform, StyleSheet, View } from "react-native";
import { colors, radii, sizes, spacing } from "../constants/theme";
import AppText from "./AppText";
import PressableBox from "./PressableBox";

const MAX_LABEL_FONT_SCALE = 1.3;
// The role "tab" has no VoiceOver trait. The tab bar makes the same choice.
const SEGMENT_ROLE = Platform.select({ ios: "button", default: "tab" });

/** `options` are `{ value, label }`. */
const SegmentedControl = ({ label, options, value, onChange }) => (
  <View role="tablist" aria-label={label} style={styles.control}>
    {options.map((option) => {
      const isSelected = option.value === value;
      return (
        <PressableBox
          key={option.value}
          role={SEGMENT_ROLE}
          label={option.label}
          aria-selected={isSelected}
          onPress={() => onChange(option.value)}
          style={styles.target}
        >
          <View style={[styles.segment, isSelected && styles.selected]}>
            <AppText
              variant="bodyBold"
              color={isSelected ? "strong" : "muted"}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            >
              {option.label}
            </AppText>
          </View>
        </PressableBox>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  control: {
    flexDirection: "row",
    backgroundColor: colors.card,
    borderColor: colors.outline,
    borderWidth: sizes.outline,
    borderRadius: radii.pill,
  },
  target: { flexGrow: 1, flexShrink: 1, padding: spacing.xs },
  segment: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  selected: { backgroundColor: colors.raised },
});

export default SegmentedControl;
