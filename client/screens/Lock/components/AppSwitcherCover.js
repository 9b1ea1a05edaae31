import { StyleSheet, View } from "react-native";
import BrandScreen from "./BrandScreen";

/** Drawn while the app is away, so the first frame after a resume holds no content either. */
const AppSwitcherCover = () => (
  <View
    role="dialog"
    aria-label="Morrow"
    aria-modal
    accessibilityViewIsModal
    style={StyleSheet.absoluteFill}
  >
    <BrandScreen />
  </View>
);

export default AppSwitcherCover;
