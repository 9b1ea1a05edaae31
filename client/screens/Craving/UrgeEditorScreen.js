import { RecordLoader } from "../../components";
import UrgeForm from "./components/UrgeForm";

const TITLE = "Craving";

const UrgeEditorScreen = ({ route }) => (
  <RecordLoader
    id={route.params.urgeId}
    title={TITLE}
    renderScreen={(urge) => <UrgeForm title={TITLE} urge={urge} />}
  />
);

export default UrgeEditorScreen;
