import { RecordLoader } from "../../components";
import ReasonForm from "./components/ReasonForm";

/** Without `route.params.reasonId` it creates a reason. */
const ReasonEditorScreen = ({ route }) => {
  const reasonId = route.params?.reasonId;
  return reasonId ? (
    <RecordLoader
      id={reasonId}
      title="Reason"
      renderScreen={(reason) => <ReasonForm title="Reason" reason={reason} />}
    />
  ) : (
    <ReasonForm title="New reason" />
  );
};

export default ReasonEditorScreen;
