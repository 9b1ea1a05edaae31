import { ListRow, ListSection, Sheet } from "../../../components";

const ReturningUserSheet = ({ onSelectRoute, onClose }) => (
  <Sheet
    title="Welcome back"
    description="Bring your days with you."
    onClose={onClose}
  >
    <ListSection>
      <ListRow
        icon="download-outline"
        color="secondary"
        title="Restore from a file"
        description="An export from your old phone"
        onPress={() => onSelectRoute("Restore")}
      />
      <ListRow
        icon="key-outline"
        color="secondary"
        title="Enter a sync code"
        description="If you turned on cloud sync"
        onPress={() => onSelectRoute("SyncJoin")}
      />
    </ListSection>
  </Sheet>
);

export default ReturningUserSheet;
