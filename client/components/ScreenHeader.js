import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { sizes, spacing } from "../constants/theme";
import AppText from "./AppText";
import IconButton from "./IconButton";
import Stack from "./Stack";

/** A tab root has a large title and no Back button. `actions` are the buttons at the end. */
const ScreenHeader = ({ title, isTabRoot = false, actions }) => {
  const navigation = useNavigation();
  return (
    <Stack isRow gap="sm" style={styles.header}>
      {!isTabRoot && (
        <IconButton
          icon="chevron-back"
          label="Back"
          color="primary"
          onPress={() => navigation.goBack()}
        />
      )}
      <AppText
        variant={isTabRoot ? "title" : "stat"}
        role="heading"
        style={[styles.title, !isTabRoot && styles.indented]}
      >
        {title}
      </AppText>
      {actions}
    </Stack>
  );
};

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget + 2 * spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
  indented: { marginLeft: spacing.xs },
});

export default ScreenHeader;
