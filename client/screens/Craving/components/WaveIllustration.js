import { useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  Stop,
} from "react-native-svg";
import { colors } from "../../../constants/theme";

const WIDTH = 320;
const HEIGHT = 132;
const BASE_Y = 112;
const AMPLITUDE = 92;
const PEAK_FRACTION = 0.55;
const SPREAD = 0.21;
const SEGMENT_COUNT = 64;
const FIRST_MARKER_FRACTION = 0.15;
const LAST_MARKER_FRACTION = 0.8;

/** Returns the point of a bell curve at `fraction` of its width. */
const getPoint = (fraction) => ({
  x: WIDTH * fraction,
  y:
    BASE_Y -
    AMPLITUDE * Math.exp(-(((fraction - PEAK_FRACTION) / SPREAD) ** 2)),
});

const createCurvePath = (endFraction) =>
  Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) => {
    const { x, y } = getPoint((endFraction * index) / SEGMENT_COUNT);
    return `${index === 0 ? "M" : "L"}${x.toFixed(1)} ${y.toFixed(1)}`;
  }).join("");

const CURVE_PATH = createCurvePath(1);

/** An urge drawn as a wave, with a marker at position `markerIndex` of `markerCount`. */
const WaveIllustration = ({ markerIndex, markerCount }) => {
  const gradientId = useId();
  const fraction =
    FIRST_MARKER_FRACTION +
    ((LAST_MARKER_FRACTION - FIRST_MARKER_FRACTION) * markerIndex) /
      (markerCount - 1);
  const { x, y } = getPoint(fraction);

  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop
              offset={0}
              stopColor={colors.secondaryDeep}
              stopOpacity={0.4}
            />
            <Stop
              offset={0.9}
              stopColor={colors.secondaryDeep}
              stopOpacity={0}
            />
          </LinearGradient>
        </Defs>
        <Path d={`${CURVE_PATH}V${HEIGHT}H0Z`} fill={`url(#${gradientId})`} />
        <Path
          d={CURVE_PATH}
          fill="none"
          stroke={colors.secondaryDeep}
          strokeOpacity={0.3}
          strokeWidth={2}
        />
        <Path
          d={createCurvePath(fraction)}
          fill="none"
          stroke={colors.secondary}
          strokeWidth={3}
        />
        <Circle cx={x} cy={y} r={16} fill={colors.secondary} opacity={0.2} />
        <Circle cx={x} cy={y} r={8} fill={colors.secondaryLight} />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  illustration: { width: "100%", aspectRatio: WIDTH / HEIGHT },
});

export default WaveIllustration;
