import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { Portal } from "@gorhom/portal";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radii, sizes, spacing } from "../constants/theme";
import { useOverlay } from "../hooks/useOverlay";
import AppText from "./AppText";
import IconButton from "./IconButton";
import Stack from "./Stack";

// The library's default background, handle and backdrop are each a screen reader stop.
const SheetBackground = ({ style }) => (
  <View style={[style, styles.background]} />
);

const SheetHandle = () => <View style={styles.handle} />;

const SheetBackdrop = ({ style, ...backdropProps }) => (
  <BottomSheetBackdrop
    {...backdropProps}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    opacity={1}
    accessible={false}
    accessibilityRole={null}
    accessibilityLabel={null}
    style={[style, styles.backdrop]}
  />
);

/** A modal bottom sheet that is open while mounted. Text entry belongs on a screen, not in a sheet. */
const Sheet = ({ title, description, onClose, children }) => {
  const insets = useSafeAreaInsets();
  useOverlay(onClose);

  return (
    <Portal>
      <BottomSheet
        enablePanDownToClose
        topInset={insets.top + spacing.lg}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backdropComponent={SheetBackdrop}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onClose={onClose}
      >
        <BottomSheetScrollView>
          <Stack
            role="dialog"
            aria-label={title}
            aria-modal
            accessibilityViewIsModal
            onAccessibilityEscape={onClose}
            style={[
              styles.content,
              { paddingBottom: insets.bottom + spacing.lg },
            ]}
          >
            <View>
              <Stack isRow>
                <AppText variant="stat" role="heading" style={styles.title}>
                  {title}
                </AppText>
                <IconButton
                  icon="close"
                  label="Close"
                  variant="plain"
                  color="muted"
                  onPress={onClose}
                />
              </Stack>
              {description && <AppText color="muted">{description}</AppText>}
            </View>
            {children}
          </Stack>
        </BottomSheetScrollView>
      </BottomSheet>
    </Portal>
  );
};

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.backdrop },
  background: {
    backgroundColor: colors.sheet,
    borderColor: colors.controlOutline,
    borderTopWidth: sizes.outline,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  handle: {
    alignSelf: "center",
    width: sizes.touchTarget,
    height: spacing.xs,
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.inactive,
  },
  content: { paddingHorizontal: spacing.lg },
  title: { flex: 1 },
});

export default Sheet;
