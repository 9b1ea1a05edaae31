import { selectionAsync } from "expo-haptics";
import { useState } from "react";
import { StyleSheet } from "react-native";
import {
  AppText,
  HorizonIllustration,
  Icon,
  PressableBox,
  Stack,
} from "../../../components";
import { applyOpacity, colors, radii, sizes } from "../../../constants/theme";
import prompts from "../../../content/cravingPrompts.json";
import StepContent from "./StepContent";
import StepHeading from "./StepHeading";

/** The counters are an aid only: they are not saved, and Next never waits for them. */
const GroundStep = ({ promptIndex }) => {
  const { count, icon, title, body } = prompts.ground[promptIndex];
  const [foundCount, setFoundCount] = useState(0);
  const numbers = Array.from({ length: count }, (_, index) => index + 1);

  const handlePress = (number) => {
    selectionAsync();
    setFoundCount(number === foundCount ? number - 1 : number);
  };

  return (
    <StepContent>
      <HorizonIllustration icon={icon} color="secondary" />
      <StepHeading label="Ground yourself" title={title} body={body} />
      <Stack>
        <Stack isRow gap="sm" style={styles.counters}>
          {numbers.map((number) => {
            const isFound = number <= foundCount;
            return (
              <PressableBox
                key={number}
                role="checkbox"
                label={`${number} of ${count}`}
                aria-checked={isFound}
                onPress={() => handlePress(number)}
                style={[styles.counter, isFound && styles.found]}
              >
                {isFound ? (
                  <Icon name="checkmark" color="onSecondary" />
                ) : (
                  <AppText variant="stat" color="secondary">
                    {number}
                  </AppText>
                )}
              </PressableBox>
            );
          })}
        </Stack>
        <AppText variant="small" align="center">
          Tap as you find each one
        </AppText>
      </Stack>
    </StepContent>
  );
};

const styles = StyleSheet.create({
  counters: { justifyContent: "center" },
  counter: {
    width: sizes.button,
    flexShrink: 1,
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    borderColor: applyOpacity(colors.secondary, 0.5),
    borderWidth: sizes.outline,
    borderRadius: radii.pill,
  },
  found: { backgroundColor: colors.secondary },
});

export default GroundStep;
