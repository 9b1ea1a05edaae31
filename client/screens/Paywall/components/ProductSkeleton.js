import { ActivityIndicator, StyleSheet, View } from "react-native";
import { AppText, Card, Stack } from "../../../components";
import { colors, radii, sizes, spacing } from "../../../constants/theme";

const BAR_WIDTHS = ["45%", "55%", "35%"];

const ProductSkeleton = () => (
  <Stack accessible role="progressbar" aria-label="Loading prices">
    <Stack gap="sm">
      {BAR_WIDTHS.map((width) => (
        <Card key={width} style={styles.card}>
          <View style={[styles.bar, styles.titleBar]} />
          <View style={[styles.bar, { width }]} />
        </Card>
      ))}
    </Stack>
    <Stack isRow gap="sm" style={styles.status}>
      <ActivityIndicator aria-hidden color={colors.muted} />
      <AppText color="muted">Loading prices</AppText>
    </Stack>
  </Stack>
);

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  bar: {
    height: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  titleBar: { width: "25%" },
  status: { minHeight: sizes.button, justifyContent: "center" },
});

export default ProductSkeleton;
