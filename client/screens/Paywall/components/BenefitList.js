import { StyleSheet } from "react-native";
import { AppText, Icon, Stack } from "../../../components";
import { spacing } from "../../../constants/theme";

const BENEFITS = [
  { icon: "book-outline", text: "Unlimited journal" },
  {
    icon: "stats-chart-outline",
    text: "Weekly review, mood and urge patterns",
  },
  { icon: "calendar-outline", text: "A heads-up before big nights" },
  { icon: "ribbon-outline", text: "Milestone cards and app icons" },
];

const BenefitList = () => (
  <Stack gap="sm" style={styles.list}>
    {BENEFITS.map(({ icon, text }) => (
      <Stack key={icon} isRow>
        <Icon name={icon} color="primary" />
        <AppText color="strong" style={styles.text}>
          {text}
        </AppText>
      </Stack>
    ))}
  </Stack>
);

const styles = StyleSheet.create({
  list: { padding: spacing.xs },
  text: { flex: 1 },
});

export default BenefitList;
