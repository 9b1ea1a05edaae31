import { StyleSheet, View } from "react-native";
import { Card, CountStat } from "../../../components";

/** The singular and plural label of each record type. */
const TYPE_LABELS = {
  JournalEntry: ["entry", "entries"],
  Urge: ["craving", "cravings"],
  Plan: ["plan", "plans"],
  Reason: ["reason", "reasons"],
  DrinkDay: ["drinking day", "drinking days"],
};

const RecordCountCard = ({ countsByType }) => (
  <Card style={styles.card}>
    {Object.entries(TYPE_LABELS).map(([type, [singular, plural]]) => (
      <View key={type} style={styles.cell}>
        <CountStat
          count={countsByType[type]}
          singular={singular}
          plural={plural}
        />
      </View>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  card: { flexDirection: "row", flexWrap: "wrap" },
  cell: { minWidth: "29%" },
});

export default RecordCountCard;
