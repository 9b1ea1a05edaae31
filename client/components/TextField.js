import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { colors, radii, sizes, spacing, typography } from "../constants/theme";
import { countCharacters } from "../domain/text";
import { formatNumber } from "../utils/format";
import AppText from "./AppText";
import Field from "./Field";
import Icon from "./Icon";

const COUNTER_THRESHOLD = 0.8;

/** `characterLimit` shows a counter near the limit. Input is never truncated: the form's schema refuses it. */
const TextField = ({
  label,
  isLabelHidden = false,
  hint,
  error,
  icon,
  trailing,
  characterLimit,
  minLineCount = 1,
  value,
  onBlur,
  ...inputProps
}) => {
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = characterLimit ? countCharacters(value) : 0;
  const minHeight = minLineCount * typography.body.lineHeight + 2 * spacing.md;

  const handleBlur = () => {
    setIsFocused(false);
    onBlur?.();
  };

  return (
    <Field label={isLabelHidden ? null : label} hint={hint} error={error}>
      <View
        style={[
          styles.frame,
          isFocused && styles.focused,
          error && styles.invalid,
        ]}
      >
        {icon && <Icon name={icon} color="muted" />}
        <TextInput
          aria-label={label}
          value={value}
          multiline={minLineCount > 1}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.muted}
          selectionColor={colors.primaryDeep}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[
            styles.input,
            { minHeight },
            minLineCount > 1 && styles.multiline,
          ]}
          {...inputProps}
        />
        {trailing}
      </View>
      {characterCount > characterLimit * COUNTER_THRESHOLD && (
        <AppText
          variant="small"
          align="right"
          color={characterCount > characterLimit ? "danger" : "muted"}
        >
          {formatNumber(characterCount)} of {formatNumber(characterLimit)}
        </AppText>
      )}
    </Field>
  );
};

const styles = StyleSheet.create({
  frame: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.card,
    borderColor: colors.controlOutline,
    borderWidth: sizes.outline,
    borderRadius: radii.input,
  },
  focused: { borderColor: colors.primaryDeep },
  invalid: { borderColor: colors.danger },
  // A lineHeight on a single-line input shifts its text down on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    color: colors.strong,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
  multiline: {
    lineHeight: typography.body.lineHeight,
    textAlignVertical: "top",
  },
});

export default TextField;
