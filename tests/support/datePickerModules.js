// On Android, the date picker requires these native modules at import. Import this first.
import { NativeModules } from "react-native";

NativeModules.RNCDatePicker = {};
NativeModules.RNCTimePicker = {};
NativeModules.RNCMaterialDatePicker = {};
NativeModules.RNCMaterialTimePicker = {};
