import { useIsDiscreet } from "../hooks/useIsDiscreet";
import { formatDate } from "../utils/format";
import OptionCard from "./OptionCard";
import Stack from "./Stack";

/** Two radio cards for `options`, each `{ date, description }`. Discreet mode shows only their order. */
const StartDateChoice = ({ options, value, onChange }) => {
  const isDiscreet = useIsDiscreet();

  const getTitle = (date) => {
    if (!isDiscreet) {
      return formatDate(date);
    }
    return options.some((option) => option.date < date)
      ? "The later date"
      : "The earlier date";
  };

  return (
    <Stack role="radiogroup" aria-label="Start date" gap="sm">
      {options.map(({ date, description }) => (
        <OptionCard
          key={date}
          title={getTitle(date)}
          description={description}
          isSelected={date === value}
          onPress={() => onChange(date)}
        />
      ))}
    </Stack>
  );
};

export default StartDateChoice;
