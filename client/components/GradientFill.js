import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";
import { gradients } from "../constants/theme";

const DIAGONAL = { start: { x: 0, y: 0 }, end: { x: 0.9, y: 0.9 } };

/** Fills its parent with the `gradients` entry `name`. */
const GradientFill = ({ name, borderRadius, isDiagonal = false }) => (
  <LinearGradient
    colors={gradients[name]}
    {...(isDiagonal && DIAGONAL)}
    style={[styles.fill, { borderRadius }]}
  />
);

const styles = StyleSheet.create({
  fill: { position: "absolute", inset: 0, pointerEvents: "none" },
});

export default GradientFill;
