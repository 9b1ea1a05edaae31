import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedProps } from "react-native-reanimated";
import Svg, { Circle, G } from "react-native-svg";
import { colors } from "../../../constants/theme";
import { BREATHING_CYCLE_MS } from "../../../domain/breathing";

const RADIUS = 49;
const STROKE_WIDTH = 0.9;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** Fills clockwise from the top, once per cycle of the shared value `elapsedMs`. */
const CycleRing = ({ elapsedMs }) => {
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset:
      CIRCUMFERENCE * (1 - elapsedMs.get() / BREATHING_CYCLE_MS),
  }));

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="-50 -50 100 100">
        <G transform="rotate(-90)" fill="none" strokeWidth={STROKE_WIDTH}>
          <Circle r={RADIUS} stroke={colors.secondaryDeep} opacity={0.16} />
          <AnimatedCircle
            r={RADIUS}
            stroke={colors.secondary}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
            animatedProps={arcProps}
          />
        </G>
      </Svg>
    </View>
  );
};

export default memo(CycleRing);
