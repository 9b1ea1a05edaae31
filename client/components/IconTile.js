import { StyleSheet, View } from "react-native";
import { getTint, radii, sizes } from "../constants/theme";
import Icon from "./Icon";

const IconTile = ({ name, color = "primary" }) => (
  <View style={[styles.tile, { backgroundColor: getTint(color) }]}>
    <Icon name={name} color={color} />
  </View>
);

const styles = StyleSheet.create({
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    borderRadius: radii.tile,
    alignItems: "center",
    justifyContent: "center",
  },
});

export default IconTile;
