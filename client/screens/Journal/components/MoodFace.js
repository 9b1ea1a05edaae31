import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { MOODS } from "../../../constants/moods";
import { colors, getTint, sizes } from "../../../constants/theme";

const MOUTH_PATHS = {
  1: "M11.5 25.5Q18 18 24.5 25.5",
  2: "M12 24Q18 20.5 24 24",
  3: "M12.5 23H23.5",
  4: "M12 22Q18 26 24 22",
  5: "M11 20.5Q18 29.5 25 20.5",
};

/** A decorative face for a `mood` from 1 to 5. With `isFilled` it is drawn on a solid disc. */
const MoodFace = ({ mood, size = sizes.iconTile, isFilled = false }) => {
  const { color } = MOODS[mood];
  const featureColor = isFilled ? colors.onPrimary : colors[color];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 36 36">
        <Circle
          cx={18}
          cy={18}
          r={18}
          fill={isFilled ? colors[color] : getTint(color)}
        />
        <Circle cx={13} cy={14.5} r={1.9} fill={featureColor} />
        <Circle cx={23} cy={14.5} r={1.9} fill={featureColor} />
        <Path
          d={MOUTH_PATHS[mood]}
          fill="none"
          stroke={featureColor}
          strokeWidth={2.2}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
};

export default MoodFace;
