import { Figtree_500Medium } from "@expo-google-fonts/figtree/500Medium";
import { Figtree_700Bold } from "@expo-google-fonts/figtree/700Bold";
import { useFonts } from "expo-font";
import { useRef } from "react";
import { StyleSheet, View } from "react-native";
import { colors, spacing } from "../client/constants/theme";
import DevPanel from "./DevPanel";
import { listModes } from "./fakeModes";

const FRAME_STYLE = {
  width: 390,
  height: 844,
  maxHeight: "100%",
  border: 0,
  borderRadius: 40,
};

/** The app in a phone-sized iframe, beside the dev panel. */
const PreviewFrame = () => {
  const frameRef = useRef(null);
  useFonts({ Figtree_500Medium, Figtree_700Bold });

  const handleLoadFixture = (fixture) => {
    const modes = Object.fromEntries(
      listModes().map(({ name, selected }) => [name, selected]),
    );
    frameRef.current.src = `?${new URLSearchParams({ ...modes, fixture })}`;
  };

  return (
    <View style={styles.page}>
      <iframe
        ref={frameRef}
        title="Morrow"
        src={window.location.href}
        style={FRAME_STYLE}
      />
      <View style={styles.panel}>
        <DevPanel
          onLoadFixture={handleLoadFixture}
          onChangeMode={(name, mode) =>
            frameRef.current.contentWindow.morrowDev.setMode(name, mode)
          }
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  page: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xxl,
    padding: spacing.lg,
    backgroundColor: colors.track,
  },
  panel: { flex: 1, maxWidth: 480, maxHeight: "100%" },
});

export default PreviewFrame;
