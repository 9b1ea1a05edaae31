import { useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, {
  Circle,
  ClipPath,
  Defs,
  G,
  Path,
  RadialGradient,
  Stop,
} from "react-native-svg";
import { colors, illustrationColors } from "../constants/theme";
import { useIsShortWindow } from "../hooks/useIsShortWindow";
import Icon from "./Icon";

const SIZE = 128;
const ICON_SIZE = 44;
const ICON_TOP = 26;
const SHORT_WINDOW_SCALE = 0.625;

/** A round window in which `icon` rises over the hills. */
const HorizonIllustration = ({ icon, color = "primary" }) => {
  const id = useId();
  const scale = useIsShortWindow() ? SHORT_WINDOW_SCALE : 1;
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width={SIZE * scale} height={SIZE * scale} viewBox="0 0 128 128">
        <Defs>
          <ClipPath id={`${id}clip`}>
            <Circle cx={64} cy={64} r={63} />
          </ClipPath>
          <RadialGradient
            id={`${id}glow`}
            cx={64}
            cy={88}
            r={76}
            gradientUnits="userSpaceOnUse"
          >
            <Stop offset={0} stopColor={colors[color]} stopOpacity={0.5} />
            <Stop offset={1} stopColor={colors[color]} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={64} cy={64} r={63} fill={colors.card} />
        <G clipPath={`url(#${id}clip)`}>
          <Circle cx={64} cy={64} r={63} fill={`url(#${id}glow)`} />
          <Path
            d="M0 84C22 72 44 82 66 89S108 92 128 80V128H0Z"
            fill={illustrationColors.hills[0]}
          />
          <Path
            d="M0 104C28 92 52 102 76 104S112 96 128 100V128H0Z"
            fill={illustrationColors.hills[1]}
          />
        </G>
        <Circle cx={26} cy={38} r={1} fill={colors.strong} opacity={0.5} />
        <Circle cx={98} cy={30} r={1.2} fill={colors.strong} opacity={0.4} />
        <Circle cx={108} cy={56} r={0.8} fill={colors.strong} opacity={0.5} />
        <Circle
          cx={64}
          cy={64}
          r={63}
          fill="none"
          stroke={colors.controlOutline}
        />
      </Svg>
      <View style={[styles.icon, { top: ICON_TOP * scale }]}>
        <Icon name={icon} color={color} size={ICON_SIZE * scale} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  illustration: { alignSelf: "center", alignItems: "center" },
  icon: { position: "absolute" },
});

export default HorizonIllustration;
