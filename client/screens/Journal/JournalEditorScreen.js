import { RecordLoader } from "../../components";
import EntryForm from "./components/EntryForm";

/** Edits the entry `entryId`, or creates an entry on `date`. */
const JournalEditorScreen = ({ route }) => {
  const { entryId, date } = route.params ?? {};
  return entryId ? (
    <RecordLoader
      id={entryId}
      title="Entry"
      renderScreen={(entry) => <EntryForm key={entry.id} entry={entry} />}
    />
  ) : (
    <EntryForm initialDate={date} />
  );
};

export default JournalEditorScreen;
