import { colors, fonts, sizes, typography } from "../client/constants/theme";

const INPUT_STYLE = {
  minHeight: sizes.touchTarget,
  maxWidth: "100%",
  border: 0,
  background: "none",
  color: colors.primary,
  fontFamily: fonts.bold,
  fontSize: typography.body.fontSize,
};

/** The browser's own date or time input. Like the native picker, it never reports an empty value. */
const DatePickerFake = ({ label, mode, value, minDate, maxDate, onChange }) => (
  <input
    type={mode}
    aria-label={label}
    value={value}
    min={minDate}
    max={maxDate}
    style={INPUT_STYLE}
    onChange={({ target }) => target.value && onChange(target.value)}
  />
);

export default DatePickerFake;
