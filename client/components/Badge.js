import { useId } from "react";
import { View } from "react-native";
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  Stop,
  Text,
} from "react-native-svg";
import { colors, fonts, illustrationColors } from "../constants/theme";

const CENTER = 40;
const RAY_COUNT = 24;
const RAY_OUTER_RADIUS = 38.5;

const RAYS_PATH = Array.from({ length: RAY_COUNT }, (_, index) => {
  const angle = (2 * Math.PI * index) / RAY_COUNT;
  const getPoint = (radius) =>
    `${(CENTER + radius * Math.sin(angle)).toFixed(2)} ${(CENTER - radius * Math.cos(angle)).toFixed(2)}`;
  const rayLength = index % 2 === 0 ? 5 : 3;
  return `M${getPoint(RAY_OUTER_RADIUS)}L${getPoint(RAY_OUTER_RADIUS - rayLength)}`;
}).join("");

/** A decorative medal that shows `dayCount`, or an outline until `isEarned`. */
const Badge = ({ dayCount, isEarned, size = 76 }) => {
  const gradientId = useId();
  const fontSize = String(dayCount).length > 3 ? 17 : 21;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 80 80">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={illustrationColors.medal[0]} />
            <Stop offset={1} stopColor={illustrationColors.medal[1]} />
          </LinearGradient>
        </Defs>
        <Path
          d={RAYS_PATH}
          stroke={isEarned ? colors.primary : colors.controlOutline}
          strokeWidth={2}
          strokeLinecap="round"
        />
        <Circle
          cx={CENTER}
          cy={CENTER}
          r={29}
          fill={isEarned ? `url(#${gradientId})` : colors.track}
        />
        <Circle
          cx={CENTER}
          cy={CENTER}
          r={25}
          fill="none"
          stroke={isEarned ? illustrationColors.medalRim : colors.inactive}
          strokeOpacity={0.3}
        />
        <Text
          x={CENTER}
          y={CENTER + fontSize * 0.36}
          textAnchor="middle"
          fontFamily={fonts.extraBold}
          fontSize={fontSize}
          fill={isEarned ? illustrationColors.medalText : colors.muted}
        >
          {dayCount}
        </Text>
      </Svg>
    </View>
  );
};

export default Badge;
