import { Screen } from "../../components";

const PlanListScreen = () => <Screen isTabRoot title="Plan" />;

export default PlanListScreen;
