import { Screen } from "../../components";

const TodayScreen = () => <Screen isTabRoot title="Today" />;

export default TodayScreen;
