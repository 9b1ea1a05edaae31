import { RecordLoader } from "../../components";
import PlanDetail from "./components/PlanDetail";

const PlanDetailScreen = ({ route }) => (
  <RecordLoader
    id={route.params.planId}
    types={["Plan"]}
    title="Your plan"
    renderScreen={(plan) => <PlanDetail plan={plan} />}
  />
);

export default PlanDetailScreen;
