import { AppText, PageIntro, Screen } from "../../components";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useQuery } from "../../hooks/useQuery";
import { exportAllData, exportJournal } from "../../stores/dataExport";
import { loadRecordCount } from "../../stores/recordStore";
import ExportCard from "./components/ExportCard";

const FAILED_MESSAGE =
  "The file couldn't be made. If your phone is low on storage, free some space and try again.";

const ExportScreen = () => {
  const [handleExportAll, isExportingAll] = useAsyncAction(
    exportAllData,
    FAILED_MESSAGE,
  );
  const [handleExportJournal, isExportingJournal] = useAsyncAction(
    exportJournal,
    FAILED_MESSAGE,
  );
  const { data: entryCount } = useQuery(loadRecordCount, "JournalEntry", [
    "JournalEntry",
  ]);
  const isJournalEmpty = entryCount === 0;

  return (
    <Screen title="Export">
      <PageIntro
        icon="archive-outline"
        title="It all belongs to you"
        message="Take a copy whenever you like. It's always free."
      />
      <ExportCard
        icon="albums-outline"
        title="Everything"
        description="Days, reasons, cravings, plans and journal in one JSON file. Morrow can restore from it."
        label="Export a full copy"
        isLoading={isExportingAll}
        isDisabled={isExportingJournal}
        onPress={handleExportAll}
      />
      <ExportCard
        icon="book-outline"
        title="Journal only"
        description={
          isJournalEmpty
            ? "Ready once you've written an entry."
            : "A CSV file to read in a spreadsheet."
        }
        label="Export the journal"
        variant="outline"
        isLoading={isExportingJournal}
        isDisabled={isExportingAll || isJournalEmpty}
        onPress={handleExportJournal}
      />
      <AppText variant="small" align="center">
        Anyone who has these files can read them, so choose somewhere private.
      </AppText>
    </Screen>
  );
};

export default ExportScreen;
