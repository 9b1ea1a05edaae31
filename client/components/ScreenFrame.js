import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors } from "../constants/theme";
import ScreenHeader from "./ScreenHeader";

/** The page and its fixed header, for a screen that brings its own scroll view or list. */
const ScreenFrame = ({ children, ...headerProps }) => {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.frame, { paddingTop: insets.top }]}>
      <ScreenHeader {...headerProps} />
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.page },
});

export default ScreenFrame;
