import { StyleSheet, View } from "react-native";
import { Stack } from "../../../components";
import { colors, radii, sizes, spacing } from "../../../constants/theme";
import WidgetFace from "./WidgetFace";

const WIDGET_SIZE = 148;
const APP_ICON_SIZE = 58;

const SmallWidgetPreview = ({ countText }) => (
  <Stack isRow gap="lg">
    <View style={styles.widget}>
      <WidgetFace
        countText={countText}
        width={WIDGET_SIZE}
        height={WIDGET_SIZE}
      />
    </View>
    <View style={styles.appIcons}>
      <View style={styles.appIcon} />
      <View style={styles.appIcon} />
    </View>
  </Stack>
);

const styles = StyleSheet.create({
  widget: {
    overflow: "hidden",
    borderRadius: radii.sheet,
    borderWidth: sizes.outline,
    borderColor: colors.controlOutline,
  },
  appIcons: { gap: spacing.xl },
  appIcon: {
    width: APP_ICON_SIZE,
    height: APP_ICON_SIZE,
    borderRadius: radii.input,
    backgroundColor: colors.translucent,
  },
});

export default SmallWidgetPreview;
