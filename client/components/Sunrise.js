import { memo, useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from "react-native-svg";
import { colors, illustrationColors } from "../constants/theme";

const WIDTH = 390;
const HEIGHT = 340;
const HORIZON_Y = 276;
const SUN_LOWEST_Y = 280;
const SUN_HIGHEST_Y = 226;
const SKY_OFFSETS = [0, 0.38, 0.66, 0.85, 1];

const HILL_PATHS = [
  "M0-22C50-44 105-30 165-10S300 4 390-26V64H0Z",
  "M0 8C70-16 130 4 205 12S330-12 390 2V64H0Z",
  "M0 30C90 12 170 40 260 32S360 22 390 26V65H0Z",
];

// Each star is [x, y, radius, opacity].
const STARS = [
  [18, 46, 1.2, 0.56],
  [62, 72, 0.7, 0.4],
  [110, 38, 0.9, 0.56],
  [150, 68, 1.1, 0.4],
  [176, 25, 0.9, 0.3],
  [204, 112, 0.7, 0.36],
  [226, 76, 1.2, 0.5],
  [266, 54, 0.9, 0.56],
  [288, 98, 0.9, 0.44],
  [318, 21, 0.6, 0.44],
  [336, 45, 1.2, 0.44],
  [378, 132, 0.8, 0.36],
];

/**
 * Fills its parent, anchored at the bottom so the hills always meet the page.
 * `sunElevation` and `sunPosition` (left to right) are fractions from 0 to 1.
 */
const Sunrise = ({ sunElevation = 0.3, sunPosition = 0.76 }) => {
  const id = useId();
  const sunX = WIDTH * sunPosition;
  const sunY = SUN_LOWEST_Y + (SUN_HIGHEST_Y - SUN_LOWEST_Y) * sunElevation;

  return (
    <View aria-hidden style={styles.fill}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="xMidYMax slice"
      >
        <Defs>
          <LinearGradient id={`${id}sky`} x1={0} y1={0} x2={0} y2={1}>
            {illustrationColors.sky.map((color, index) => (
              <Stop key={color} offset={SKY_OFFSETS[index]} stopColor={color} />
            ))}
          </LinearGradient>
          <RadialGradient id={`${id}glow`}>
            <Stop offset={0} stopColor={colors.primary} stopOpacity={0.75} />
            <Stop
              offset={0.45}
              stopColor={colors.primaryDeep}
              stopOpacity={0.22}
            />
            <Stop offset={1} stopColor={colors.primaryDeep} stopOpacity={0} />
          </RadialGradient>
          <LinearGradient id={`${id}sun`} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={illustrationColors.sun[0]} />
            <Stop offset={1} stopColor={illustrationColors.sun[1]} />
          </LinearGradient>
        </Defs>
        <Rect width={WIDTH} height={HORIZON_Y + 20} fill={`url(#${id}sky)`} />
        {STARS.map(([x, y, radius, opacity]) => (
          <Circle
            key={x}
            cx={x}
            cy={y}
            r={radius}
            fill={colors.strong}
            opacity={opacity}
          />
        ))}
        <Circle cx={sunX} cy={sunY} r={150} fill={`url(#${id}glow)`} />
        <Circle cx={sunX} cy={sunY} r={42} fill={`url(#${id}sun)`} />
        <G transform={`translate(0 ${HORIZON_Y})`}>
          {HILL_PATHS.map((path, index) => (
            <Path key={path} d={path} fill={illustrationColors.hills[index]} />
          ))}
        </G>
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  fill: {
    position: "absolute",
    inset: 0,
    overflow: "hidden",
    pointerEvents: "none",
  },
});

export default memo(Sunrise);
