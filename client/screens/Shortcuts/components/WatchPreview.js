import { StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "../../../constants/theme";
import WidgetFace from "./WidgetFace";

const FACE_WIDTH = 128;
const FACE_HEIGHT = 150;
const CASE_WIDTH = 5;
const CASE_RADIUS = 34;
const STRAP_SIZE = { width: 84, height: 12 };
const CROWN_SIZE = { width: 6, height: 26 };

const WatchPreview = ({ countText }) => (
  <View style={styles.watch}>
    <View style={styles.strap} />
    <View style={styles.case}>
      <WidgetFace
        countText={countText}
        width={FACE_WIDTH}
        height={FACE_HEIGHT}
      />
    </View>
    <View style={styles.strap} />
    <View style={styles.crown} />
  </View>
);

const styles = StyleSheet.create({
  watch: { alignItems: "center" },
  strap: { ...STRAP_SIZE, backgroundColor: colors.raised },
  case: {
    overflow: "hidden",
    borderRadius: CASE_RADIUS,
    borderWidth: CASE_WIDTH,
    borderColor: colors.inactive,
  },
  crown: {
    ...CROWN_SIZE,
    position: "absolute",
    top: CASE_RADIUS + spacing.lg,
    right: -CROWN_SIZE.width,
    borderTopRightRadius: radii.tile,
    borderBottomRightRadius: radii.tile,
    backgroundColor: colors.inactive,
  },
});

export default WatchPreview;
