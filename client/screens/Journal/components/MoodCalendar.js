import { MonthCalendar } from "../../../components";
import { MOODS } from "../../../constants/moods";
import { sizes } from "../../../constants/theme";
import { addMonths } from "../../../domain/dates";
import { useQuery } from "../../../hooks/useQuery";
import { JOURNAL_RECORD_TYPES, loadDailyMoods } from "../../../stores/journal";
import { formatCount } from "../../../utils/format";
import MoodFace from "./MoodFace";

/** Marks each day with the mean mood of its entries that match the search text and tag of `filter`. */
const MoodCalendar = ({ filter, monthStartDate, ...calendarProps }) => {
  const { data: dailyMoods = [] } = useQuery(
    loadDailyMoods,
    { ...filter, start: monthStartDate, end: addMonths(monthStartDate, 1) },
    JOURNAL_RECORD_TYPES,
  );

  const getDay = (date) => {
    const day = dailyMoods.find((dailyMood) => dailyMood.date === date);
    if (!day) {
      return {};
    }
    const mood = Math.round(day.moodTotal / day.entryCount);
    return {
      marker: <MoodFace mood={mood} size={sizes.icon} isFilled />,
      description: `${formatCount(day.entryCount, "entry", "entries")}, feeling ${MOODS[mood].label.toLowerCase()}`,
    };
  };

  return (
    <MonthCalendar
      monthStartDate={monthStartDate}
      getDay={getDay}
      {...calendarProps}
    />
  );
};

export default MoodCalendar;
