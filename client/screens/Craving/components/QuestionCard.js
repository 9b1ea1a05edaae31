import { StyleSheet } from "react-native";
import { AppText, Card } from "../../../components";
import { spacing } from "../../../constants/theme";

const QuestionCard = ({ title, children }) => (
  <Card style={styles.card}>
    <AppText variant="bodyBold" role="heading">
      {title}
    </AppText>
    {children}
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
});

export default QuestionCard;
