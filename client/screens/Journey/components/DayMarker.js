import { StyleSheet, View } from "react-native";
import { colors, radii } from "../../../constants/theme";

const DOT_SIZE = 8;
const RING_SIZE = 11;
const RING_WIDTH = 2;

/** The dot for a `getDayStatus` result. A day outside the counted range has none. */
const DayMarker = ({ status }) =>
  status in styles && <View style={styles[status]} />;

const createCircleStyle = (size) => ({
  width: size,
  height: size,
  borderRadius: radii.pill,
});

const styles = StyleSheet.create({
  free: { ...createCircleStyle(DOT_SIZE), backgroundColor: colors.primary },
  today: { ...createCircleStyle(RING_SIZE), backgroundColor: colors.strong },
  drank: {
    ...createCircleStyle(RING_SIZE),
    borderColor: colors.tertiary,
    borderWidth: RING_WIDTH,
  },
});

export default DayMarker;
