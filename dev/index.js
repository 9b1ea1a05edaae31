import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { Platform } from "react-native";

// The phone entry imports native modules that throw in a browser, so only one entry is loaded.
const { default: DevApp } =
  Platform.OS === "web" ? require("./PreviewApp") : require("./PhoneApp");

registerRootComponent(DevApp);
