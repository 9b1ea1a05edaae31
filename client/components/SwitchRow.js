import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";
import { colors, durationsMs, opacities, radii } from "../constants/theme";
import ListRow from "./ListRow";

const TRACK_WIDTH = 50;
const TRACK_PADDING = 3;
const THUMB_SIZE = 24;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

/** A `ListRow` that is one switch, so the whole row is its touch target. */
const SwitchRow = ({ isOn, isDisabled = false, onChange, ...rowProps }) => {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {
          duration: durationsMs.short,
        }),
      },
    ],
  }));

  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      trailing={
        <View
          style={[
            styles.track,
            isOn && styles.trackOn,
            isDisabled && styles.trackDisabled,
          ]}
        >
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
      {...rowProps}
    />
  );
};

const styles = StyleSheet.create({
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
    backgroundColor: colors.inactive,
  },
  trackOn: { backgroundColor: colors.primaryDeep },
  // Only the track dims, because the description gives the reason.
  trackDisabled: { opacity: opacities.disabled },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.strong,
  },
});

export default SwitchRow;
