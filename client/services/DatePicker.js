import DateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { Platform } from "react-native";
import { Button } from "../components";
import { colors } from "../constants/theme";
import {
  createLocalInstant,
  getLocalDate,
  getLocalTime,
} from "../domain/dates";
import { formatDate, formatTime } from "../utils/format";
import { getLocale } from "../utils/locale";

/** A date on which no time zone has a DST transition, so every time of day exists. */
const TIME_REFERENCE_DATE = "2001-01-10";

/** The native picker for `DateField`: a compact control on iOS, a button that opens a dialog on Android. */
const DatePicker = ({ label, mode, value, minDate, maxDate, onChange }) => {
  const isDate = mode === "date";
  const pickerProps = {
    mode,
    value: isDate
      ? createLocalInstant(value)
      : createLocalInstant(TIME_REFERENCE_DATE, value),
    minimumDate: minDate && createLocalInstant(minDate, "00:00"),
    maximumDate: maxDate && createLocalInstant(maxDate, "23:59"),
    onValueChange: (_event, instant) =>
      onChange(isDate ? getLocalDate(instant) : getLocalTime(instant)),
  };

  if (Platform.OS === "ios") {
    return (
      <DateTimePicker
        {...pickerProps}
        display="compact"
        themeVariant="dark"
        accentColor={colors.primary}
        accessibilityLabel={label}
      />
    );
  }

  const text = isDate
    ? formatDate(value, { day: "numeric", month: "short", year: "numeric" })
    : formatTime(value);
  const { uses24hourClock, firstWeekday } = getLocale();
  return (
    <Button
      variant="text"
      color="primary"
      label={text}
      accessibilityLabel={`${label}, ${text}`}
      onPress={() =>
        DateTimePickerAndroid.open({
          ...pickerProps,
          is24Hour: uses24hourClock,
          firstDayOfWeek: firstWeekday,
        })
      }
    />
  );
};

export default DatePicker;
