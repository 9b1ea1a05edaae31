import { StyleSheet, View } from "react-native";
import { colors, radii, sizes, spacing } from "../constants/theme";
import { getServices } from "../stores/dependencies";
import AppText from "./AppText";
import Field from "./Field";
import Icon from "./Icon";

/** With `mode` "date", values are YYYY-MM-DD. With `mode` "time", they are HH:mm. */
const DateField = ({ label, mode = "date", hint, error, ...pickerProps }) => {
  const { DatePicker } = getServices();
  return (
    <Field hint={hint} error={error}>
      <View style={[styles.frame, error && styles.invalid]}>
        <View style={styles.label}>
          <Icon
            name={mode === "date" ? "calendar-outline" : "time-outline"}
            color="muted"
          />
          <AppText variant="bodyBold" aria-hidden>
            {label}
          </AppText>
        </View>
        <DatePicker label={label} mode={mode} {...pickerProps} />
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  frame: {
    minHeight: sizes.button,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "space-between",
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
    backgroundColor: colors.card,
    borderColor: colors.controlOutline,
    borderWidth: sizes.outline,
    borderRadius: radii.input,
  },
  invalid: { borderColor: colors.danger },
  label: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
});

export default DateField;
