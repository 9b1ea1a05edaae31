import { StyleSheet } from "react-native";
import AppText from "./AppText";
import Button from "./Button";
import Screen from "./Screen";
import Stack from "./Stack";

/** A form with Save in the header. `editor` is the result of `useSaveForm` or `useDraftForm`. */
const EditorScreen = ({ title, editor, children }) => {
  const {
    handleSave,
    isSaving,
    isReady = true,
    hasRestoredDraft,
    discardDraft,
  } = editor;
  return (
    <Screen
      title={title}
      actions={
        <Button
          label="Save"
          isCompact
          aria-busy={isSaving}
          isDisabled={!isReady}
          onPress={handleSave}
        />
      }
    >
      {hasRestoredDraft && (
        <Stack isRow isWrapping gap={null} style={styles.draftRow}>
          <AppText variant="small">Picked up where you left off.</AppText>
          <Button
            variant="text"
            color="primary"
            label="Discard draft"
            onPress={discardDraft}
          />
        </Stack>
      )}
      {/* The key clears the fields' own state when the draft is discarded. */}
      {isReady && (
        <Stack key={String(hasRestoredDraft)} gap="xl">
          {children}
        </Stack>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  draftRow: { justifyContent: "space-between" },
});

export default EditorScreen;
