import { Button, Dialog } from "../../../components";

/** Calls `onConfirm({ shouldDeleteOldCopy })`. */
const ReplaceCodeDialog = ({ onConfirm, onClose }) => (
  <Dialog
    icon="key-outline"
    color="secondary"
    title="Delete your old synced copy?"
    message="This phone is about to forget its old code, so it can't delete that copy later. Keep it if another phone still uses it."
    onClose={onClose}
  >
    <Button
      variant="tonal"
      color="danger"
      label="Delete the old copy"
      onPress={() => onConfirm({ shouldDeleteOldCopy: true })}
    />
    <Button
      variant="outline"
      label="Keep the old copy"
      onPress={() => onConfirm({ shouldDeleteOldCopy: false })}
    />
    <Button variant="text" label="Cancel" onPress={onClose} />
  </Dialog>
);

export default ReplaceCodeDialog;
