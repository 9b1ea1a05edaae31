import { memo, useId } from "react";
import Svg, { Circle, Defs, RadialGradient, Stop } from "react-native-svg";
import { colors, illustrationColors } from "../../../constants/theme";

const GRADIENT_OFFSETS = [0, 0.65, 1];

const BreathingDisc = () => {
  const gradientId = useId();
  return (
    <Svg width="100%" height="100%" viewBox="-50 -50 100 100">
      <Defs>
        <RadialGradient
          id={gradientId}
          cx={0}
          cy={-10}
          r={44}
          gradientUnits="userSpaceOnUse"
        >
          {illustrationColors.breathingDisc.map((color, index) => (
            <Stop
              key={color}
              offset={GRADIENT_OFFSETS[index]}
              stopColor={color}
            />
          ))}
        </RadialGradient>
      </Defs>
      <Circle r={46} fill={colors.secondaryDeep} opacity={0.07} />
      <Circle r={39.5} fill={colors.secondaryDeep} opacity={0.14} />
      <Circle r={33} fill={`url(#${gradientId})`} />
    </Svg>
  );
};

export default memo(BreathingDisc);
