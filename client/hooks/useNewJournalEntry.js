import { useNavigation } from "@react-navigation/native";
import { canCreateEntry } from "../domain/journal";
import { useEntitlementStore } from "../stores/entitlementStore";
import { loadEntryCount } from "../stores/journal";
import { openUpgradeSheet } from "../stores/upgradeSheetStore";
import { useAsyncAction } from "./useAsyncAction";

/**
 * Returns `openNewEntry({ date })`, which opens the editor, or the upgrade sheet at the free
 * limit. `date` defaults to today.
 */
export const useNewJournalEntry = () => {
  const navigation = useNavigation();
  const [openNewEntry] = useAsyncAction(async ({ date } = {}) => {
    const entryCount = await loadEntryCount();
    const { isPremium } = useEntitlementStore.getState();
    if (canCreateEntry({ entryCount, isPremium })) {
      navigation.navigate("JournalEditor", { date });
    } else {
      openUpgradeSheet();
    }
  }, "Your journal didn't open. Please try again.");
  return openNewEntry;
};
