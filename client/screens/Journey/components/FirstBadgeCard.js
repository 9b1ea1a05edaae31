import { StyleSheet } from "react-native";
import { AppText, Badge, Card, Stack } from "../../../components";
import { spacing } from "../../../constants/theme";
import { FIRST_BADGE_DAY_COUNT } from "../../../domain/celebrations";

const BADGE_SIZE = 56;

const FirstBadgeCard = () => (
  <Card tone="primary" style={styles.card}>
    <Badge dayCount={FIRST_BADGE_DAY_COUNT} isEarned size={BADGE_SIZE} />
    <Stack gap={null} isFlexible>
      <AppText variant="bodyBold">Your first badge</AppText>
      <AppText variant="small" color="body">
        This one is for beginning, and it's yours to keep.
      </AppText>
    </Stack>
  </Card>
);

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: spacing.md,
  },
});

export default FirstBadgeCard;
