import { Figtree_500Medium } from "@expo-google-fonts/figtree/500Medium";
import { Figtree_700Bold } from "@expo-google-fonts/figtree/700Bold";
import { Figtree_800ExtraBold } from "@expo-google-fonts/figtree/800ExtraBold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { OverlayHost } from "./components";
import { colors } from "./constants/theme";
import MainNavigator from "./navigation/MainNavigator";
import { useDeepLinks } from "./navigation/useDeepLinks";
import { useReminderTaps } from "./navigation/useReminderTaps";
import LockGate from "./screens/Lock/LockGate";
import { startApp, stopApp, useAppStore } from "./stores/appStore";
import { setServices } from "./stores/dependencies";

const FONT_SOURCES = {
  Figtree_500Medium,
  Figtree_700Bold,
  Figtree_800ExtraBold,
  ...Ionicons.font,
};

SplashScreen.preventAutoHideAsync();

const AppContent = () => {
  useDeepLinks();
  useReminderTaps();
  useEffect(() => {
    SplashScreen.hide();
  }, []);

  return (
    <LockGate>
      <OverlayHost>
        <MainNavigator />
      </OverlayHost>
    </LockGate>
  );
};

const App = ({ services }) => {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const hasStarted = useAppStore((state) => state.status !== "loading");

  useEffect(() => {
    setServices(services);
    startApp();
    return stopApp;
  }, [services]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar style="light" />
          {hasStarted && (areFontsLoaded || fontError) && <AppContent />}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.page },
});

export default App;
