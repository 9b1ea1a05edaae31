import { useState } from "react";
import { useController } from "react-hook-form";
import { ChipGroup, DateField, Field } from "../../../components";
import { addDays } from "../../../domain/dates";
import { useToday } from "../../../hooks/useToday";

const OTHER_DATE = "other";

const DrinkDateField = ({ control, minDate }) => {
  const today = useToday();
  const { field, fieldState } = useController({ control, name: "date" });
  const [isPickerRequested, setIsPickerRequested] = useState(false);
  const recentOptions = [
    { value: today, label: "Today" },
    { value: addDays(today, -1), label: "Yesterday" },
  ];
  const isPickerShown =
    isPickerRequested ||
    !recentOptions.some(({ value }) => value === field.value);

  const handleChangeOption = (option) => {
    setIsPickerRequested(option === OTHER_DATE);
    if (option !== OTHER_DATE) {
      field.onChange(option);
    }
  };

  return (
    <Field error={fieldState.error?.message}>
      <ChipGroup
        label="Which day"
        options={[
          ...recentOptions,
          { value: OTHER_DATE, label: "Another day" },
        ]}
        value={isPickerShown ? OTHER_DATE : field.value}
        onChange={handleChangeOption}
      />
      {isPickerShown && (
        <DateField
          label="Date"
          value={field.value}
          minDate={minDate}
          maxDate={today}
          onChange={field.onChange}
        />
      )}
    </Field>
  );
};

export default DrinkDateField;
