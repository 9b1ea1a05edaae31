import { StyleSheet } from "react-native";
import { Card, ListRow } from "../../../components";

/** Stands in for an insight that lacks data. `message` says how much more it needs. */
const PendingInsightCard = ({ message, ...rowProps }) => (
  <Card style={styles.card}>
    <ListRow description={message} {...rowProps} />
  </Card>
);

const styles = StyleSheet.create({
  card: { padding: 0 },
});

export default PendingInsightCard;
