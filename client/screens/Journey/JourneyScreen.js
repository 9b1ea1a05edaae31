import { Screen } from "../../components";

const JourneyScreen = () => <Screen isTabRoot title="Journey" />;

export default JourneyScreen;
