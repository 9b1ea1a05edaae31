import { StyleSheet, View } from "react-native";
import { SvgXml } from "react-native-svg";
import { Icon, Stack } from "../../../components";
import { colors, radii, spacing } from "../../../constants/theme";
import { drawSunriseSvg } from "../../../widgets/sunriseSvg";
import PreviewText from "./PreviewText";

const LABEL_SIZE = 12.5;
const SHORT_VALUE_SIZE = 46;
const LONG_VALUE_SIZE = 30;
const SHORT_VALUE_LENGTH = 3;
const BUTTON_TEXT_SIZE = 11;
const BUTTON_HEIGHT = 28;

/** The count above the breathing button, as the small widget and the watch draw it. */
const WidgetFace = ({ countText, width, height, hasSunrise = true }) => (
  <View style={{ width, height }}>
    {hasSunrise && <SvgXml xml={drawSunriseSvg({ width, height })} />}
    <View style={styles.content}>
      <View>
        <PreviewText size={LABEL_SIZE} color="primaryLight">
          {countText.label}
        </PreviewText>
        <PreviewText
          isHeavy
          size={
            countText.value.length > SHORT_VALUE_LENGTH
              ? LONG_VALUE_SIZE
              : SHORT_VALUE_SIZE
          }
        >
          {countText.value}
        </PreviewText>
      </View>
      <Stack isRow gap="xs" style={styles.button}>
        <Icon name="leaf" color="onSecondary" size={BUTTON_TEXT_SIZE} />
        <PreviewText size={BUTTON_TEXT_SIZE} color="onSecondary">
          Need a minute
        </PreviewText>
      </Stack>
    </View>
  </View>
);

const styles = StyleSheet.create({
  content: {
    position: "absolute",
    inset: spacing.md,
    justifyContent: "space-between",
  },
  button: {
    height: BUTTON_HEIGHT,
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.secondary,
  },
});

export default WidgetFace;
