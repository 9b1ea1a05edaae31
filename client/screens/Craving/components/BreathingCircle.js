import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
} from "react-native-reanimated";
import { AppText } from "../../../components";
import { getExpansion } from "../../../domain/breathing";
import { useBreathingCycle } from "../useBreathingCycle";
import BreathingDisc from "./BreathingDisc";
import CycleRing from "./CycleRing";

const MAX_WIDTH_FRACTION = 0.86;
const MAX_HEIGHT_FRACTION = 0.42;
const CUE_SIZE_FRACTION = 0.072;
const MIN_SCALE = 0.72;
const MIN_OPACITY = 0.7;

/** Under Reduce Motion the disc fades instead of growing, and the ring does not turn. */
const BreathingCircle = ({ isRunning }) => {
  const { elapsedMs, cue } = useBreathingCycle(isRunning);
  const isMotionReduced = useReducedMotion();
  const { width, height } = useWindowDimensions();
  const size = Math.min(
    width * MAX_WIDTH_FRACTION,
    height * MAX_HEIGHT_FRACTION,
  );

  const discStyle = useAnimatedStyle(() => {
    const expansion = getExpansion(elapsedMs.get());
    return isMotionReduced
      ? { opacity: interpolate(expansion, [0, 1], [MIN_OPACITY, 1]) }
      : {
          transform: [
            { scale: interpolate(expansion, [0, 1], [MIN_SCALE, 1]) },
          ],
        };
  });

  return (
    <View style={[styles.circle, { width: size, height: size }]}>
      <Animated.View
        testID="breathing-disc"
        aria-hidden
        style={[StyleSheet.absoluteFill, discStyle]}
      >
        <BreathingDisc />
      </Animated.View>
      {!isMotionReduced && <CycleRing elapsedMs={elapsedMs} />}
      <AppText
        variant="title"
        color="onSecondary"
        role="heading"
        allowFontScaling={false}
        style={{ fontSize: size * CUE_SIZE_FRACTION }}
      >
        {cue}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  circle: {
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
  },
});

export default BreathingCircle;
