import { RecordLoader } from "../../components";
import DrinkDayForm from "./components/DrinkDayForm";

const TITLE = "Drinking day";

const DrinkDayEditorScreen = ({ route }) => (
  <RecordLoader
    id={route.params.drinkDayId}
    title={TITLE}
    renderScreen={(drinkDay) => (
      <DrinkDayForm title={TITLE} drinkDay={drinkDay} />
    )}
  />
);

export default DrinkDayEditorScreen;
