import { Button, Dialog } from "../../../components";

const WithdrawalWarningDialog = ({ onOpenSupport, onClose }) => (
  <Dialog
    icon="medkit-outline"
    color="secondary"
    title="Please talk to a doctor first"
    message="At this amount, stopping suddenly can be dangerous, and can even kill. A doctor can help you stop safely."
    onClose={onClose}
  >
    <Button
      variant="secondary"
      label="See signs and helplines"
      onPress={onOpenSupport}
    />
    <Button variant="text" label="I understand" onPress={onClose} />
  </Dialog>
);

export default WithdrawalWarningDialog;
