import { useState } from "react";
import { DiscreetGate, ScreenFrame } from "../../components";
import DayCalendarView from "./components/DayCalendarView";

/** Opens on the month that starts on `route.params.monthStartDate`. */
const DayCalendarScreen = ({ route }) => {
  const [monthStartDate, setMonthStartDate] = useState(
    route.params.monthStartDate,
  );
  return (
    <ScreenFrame title="Calendar">
      <DiscreetGate>
        <DayCalendarView
          monthStartDate={monthStartDate}
          onChangeMonth={setMonthStartDate}
        />
      </DiscreetGate>
    </ScreenFrame>
  );
};

export default DayCalendarScreen;
