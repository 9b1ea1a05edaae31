import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, Badge, Card, PressableBox, Stack } from "../../../components";
import { spacing } from "../../../constants/theme";
import { listBadges } from "../../../domain/milestones";
import BadgeSheet from "./BadgeSheet";

const BadgeGrid = ({ progress }) => {
  const navigation = useNavigation();
  const [selectedDayCount, setSelectedDayCount] = useState(null);
  const badges = listBadges(progress);
  const earnedCount = badges.filter(({ earnedDate }) => earnedDate).length;
  const selectedBadge = badges.find(
    ({ dayCount }) => dayCount === selectedDayCount,
  );

  const handleShare = () => {
    setSelectedDayCount(null);
    navigation.navigate("MilestoneCard", { dayCount: selectedDayCount });
  };

  const renderBadge = ({ dayCount, title, earnedDate }) => (
    <PressableBox
      key={dayCount}
      label={`${title}, ${earnedDate ? "earned" : "still ahead"}`}
      onPress={() => setSelectedDayCount(dayCount)}
      style={styles.cell}
    >
      <Badge dayCount={dayCount} isEarned={earnedDate !== null} />
      <AppText
        variant="small"
        color={earnedDate ? "body" : "muted"}
        align="center"
      >
        {title}
      </AppText>
    </PressableBox>
  );

  return (
    <Card>
      <Stack isRow>
        <AppText variant="heading" role="heading" style={styles.title}>
          Badges
        </AppText>
        <AppText variant="small">
          {earnedCount} of {badges.length}
        </AppText>
      </Stack>
      <View style={styles.grid}>{badges.map(renderBadge)}</View>
      {selectedBadge && (
        <BadgeSheet
          badge={selectedBadge}
          progress={progress}
          onShare={handleShare}
          onClose={() => setSelectedDayCount(null)}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  title: { flex: 1 },
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: spacing.md },
  // Rounded down from one third, so that layout rounding never wraps the third cell.
  cell: { width: "33.33%", alignItems: "center", gap: spacing.xs },
});

export default BadgeGrid;
