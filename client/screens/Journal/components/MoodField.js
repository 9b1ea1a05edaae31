import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { AppText, Field, PressableBox } from "../../../components";
import { MOODS } from "../../../constants/moods";
import { sizes, spacing } from "../../../constants/theme";
import MoodFace from "./MoodFace";

const LABEL = "How do you feel?";
const MAX_LABEL_FONT_SCALE = 1.3;

const MoodField = ({ control }) => {
  const { field, fieldState } = useController({ control, name: "mood" });

  const renderOption = ([key, { label, color }]) => {
    const mood = Number(key);
    const isSelected = field.value === mood;
    return (
      <PressableBox
        key={key}
        role="radio"
        label={label}
        aria-checked={isSelected}
        onPress={() => field.onChange(mood)}
        style={styles.option}
      >
        <MoodFace mood={mood} size={sizes.button} isFilled={isSelected} />
        <AppText
          variant={isSelected ? "smallBold" : "small"}
          color={isSelected ? color : "muted"}
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        >
          {label}
        </AppText>
      </PressableBox>
    );
  };

  return (
    <Field label={LABEL} error={fieldState.error?.message}>
      <View role="radiogroup" aria-label={LABEL} style={styles.options}>
        {Object.entries(MOODS).map(renderOption)}
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  options: { flexDirection: "row", justifyContent: "space-between" },
  option: { alignItems: "center", gap: spacing.xs },
});

export default MoodField;
