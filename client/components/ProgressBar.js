import { View } from "react-native";
import { Bar } from "react-native-progress";
import { colors, sizes } from "../constants/theme";

/** `fraction` is from 0 to 1. */
const ProgressBar = ({ label, fraction, color = "primaryDeep" }) => (
  <View
    accessible
    role="progressbar"
    aria-label={label}
    aria-valuemin={0}
    aria-valuemax={100}
    aria-valuenow={Math.round(fraction * 100)}
  >
    <Bar
      progress={fraction}
      animated={false}
      width={null}
      height={sizes.progressBar}
      borderRadius={sizes.progressBar / 2}
      borderWidth={0}
      color={colors[color]}
      unfilledColor={colors.track}
    />
  </View>
);

export default ProgressBar;
