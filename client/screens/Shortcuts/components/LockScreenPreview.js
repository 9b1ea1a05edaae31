import { StyleSheet, View } from "react-native";
import { Icon, Stack } from "../../../components";
import { colors, radii, sizes } from "../../../constants/theme";
import PreviewText from "./PreviewText";

const CLOCK_SIZE = 50;
const LINE_SIZE = 17;
const CAPTION_SIZE = 12.5;
const CIRCLE_SIZE = 54;

const LockScreenPreview = ({ countText }) => (
  <Stack gap="sm" style={styles.screen}>
    <Icon name="lock-closed" color="muted" size={sizes.iconSmall} />
    <PreviewText size={CLOCK_SIZE} color="tertiary">
      9:30
    </PreviewText>
    <Stack isRow>
      <View style={styles.circle}>
        <Icon name="sunny" color="strong" size={CAPTION_SIZE} />
        <PreviewText isHeavy size={LINE_SIZE}>
          {countText.compactValue}
        </PreviewText>
      </View>
      <Stack gap="xs">
        <PreviewText isHeavy size={LINE_SIZE}>
          {countText.label} {countText.value}
        </PreviewText>
        <Stack isRow gap="xs">
          <Icon name="leaf" size={CAPTION_SIZE} />
          <PreviewText size={CAPTION_SIZE} color="body">
            Need a minute
          </PreviewText>
        </Stack>
      </Stack>
    </Stack>
  </Stack>
);

const styles = StyleSheet.create({
  screen: { alignItems: "center" },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.translucent,
  },
});

export default LockScreenPreview;
