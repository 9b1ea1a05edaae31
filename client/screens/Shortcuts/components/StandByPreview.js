import { StyleSheet } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { Stack } from "../../../components";
import { colors, radii, spacing } from "../../../constants/theme";
import WidgetFace from "./WidgetFace";

const CLOCK_SIZE = 88;
const FACE_SIZE = 126;
const BEZEL_WIDTH = 3;

const StandByPreview = ({ countText }) => (
  <Stack isRow gap="xs" style={styles.phone}>
    <Svg width={CLOCK_SIZE} height={CLOCK_SIZE} viewBox="0 0 100 100">
      {/* Twelve dashes, one at each hour. */}
      <Circle
        cx={50}
        cy={50}
        r={42}
        fill="none"
        stroke={colors.muted}
        strokeWidth={8}
        strokeDasharray="2 19.99"
        strokeDashoffset={1}
      />
      <Path
        d="M29 44L50 50V82"
        fill="none"
        stroke={colors.strong}
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={50} cy={50} r={4} fill={colors.primary} />
    </Svg>
    <WidgetFace
      countText={countText}
      width={FACE_SIZE}
      height={FACE_SIZE}
      hasSunrise={false}
    />
  </Stack>
);

const styles = StyleSheet.create({
  phone: {
    paddingLeft: spacing.lg,
    borderRadius: radii.sheet,
    borderWidth: BEZEL_WIDTH,
    borderColor: colors.inactive,
    backgroundColor: colors.page,
  },
});

export default StandByPreview;
