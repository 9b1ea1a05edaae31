import { Screen } from "../../components";

const JournalScreen = () => <Screen isTabRoot title="Journal" />;

export default JournalScreen;
