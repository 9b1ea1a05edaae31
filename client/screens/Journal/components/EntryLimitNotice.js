import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { AppText, Button, Stack } from "../../../components";
import {
  FREE_ENTRY_LIMIT,
  getRemainingEntryCount,
} from "../../../domain/journal";
import { useIsPremium } from "../../../hooks/useIsPremium";
import { formatCount } from "../../../utils/format";

const EntryLimitNotice = ({ entryCount }) => {
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const remainingCount = getRemainingEntryCount({ entryCount, isPremium });

  if (remainingCount === null) {
    return null;
  }
  return (
    <Stack isRow isWrapping gap={null} style={styles.notice}>
      <AppText variant="small">
        {remainingCount > 0
          ? `${formatCount(remainingCount, "free entry", "free entries")} left`
          : `All ${FREE_ENTRY_LIMIT} free entries used`}
      </AppText>
      <Button
        variant="text"
        color="primary"
        label="See plans"
        onPress={() => navigation.navigate("Paywall")}
      />
    </Stack>
  );
};

const styles = StyleSheet.create({
  notice: { justifyContent: "space-between" },
});

export default EntryLimitNotice;
