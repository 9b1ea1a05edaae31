import "../support/datePickerModules";
import DateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import DatePicker from "../../client/services/DatePicker";

/** Renders the picker and returns the options that reach the native one. */
const openPicker = (props) => {
  render(<DatePicker label="Date" {...props} />);
  if (Platform.OS === "ios") {
    return screen.UNSAFE_getByType(DateTimePicker).props;
  }
  const open = jest
    .spyOn(DateTimePickerAndroid, "open")
    .mockImplementation(() => {});
  fireEvent.press(screen.getByRole("button"));
  return open.mock.lastCall[0];
};

test("the limits include the whole first and last day", () => {
  expect(
    openPicker({
      mode: "date",
      value: "2027-01-15",
      minDate: "2027-01-10",
      maxDate: "2027-01-20",
    }),
  ).toMatchObject({
    value: new Date(2027, 0, 15, 12),
    minimumDate: new Date(2027, 0, 10, 0, 0),
    maximumDate: new Date(2027, 0, 20, 23, 59),
  });
});

test.each([
  ["date", "2027-01-15", "2027-07-04"],
  ["time", "19:30", "00:30"],
])("a picked %s is reported in local time", (mode, value, expectedValue) => {
  const onChange = jest.fn();
  openPicker({ mode, value, onChange }).onValueChange(
    {},
    new Date(2027, 6, 4, 0, 30),
  );
  expect(onChange).toHaveBeenCalledWith(expectedValue);
});
