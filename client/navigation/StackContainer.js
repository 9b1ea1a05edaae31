import { DarkTheme, NavigationContainer } from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import { StyleSheet } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { BreathingShortcutButton } from "../components";
import { colors } from "../constants/theme";
import { openBreathingStep } from "./navigationActions";
import { renderScreenLayout } from "./renderScreenLayout";

const RootStack = createStackNavigator();

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.primary,
    background: colors.page,
    card: colors.page,
    text: colors.strong,
    border: colors.outline,
  },
};

const renderStackLayout = ({ state, children }) => {
  const currentRouteName = state.routes[state.index].name;
  const isInCravingFlow = state.routes.some(
    (route) => route.name === "Craving",
  );
  return (
    <>
      {children}
      {!isInCravingFlow && (
        <BreathingShortcutButton
          isAboveTabBar={currentRouteName === "Tabs"}
          onPress={openBreathingStep}
        />
      )}
    </>
  );
};

/**
 * A stack of `routes` under the breathing shortcut. Each route holds the props of a `Screen`,
 * and the first is the initial one. A change of `navigationKey` returns to it.
 */
const StackContainer = ({ handle, routes, navigationKey }) => {
  const { ref: containerRef, handleReady } = handle;
  const isMotionReduced = useReducedMotion();
  return (
    <NavigationContainer
      ref={containerRef}
      theme={NAVIGATION_THEME}
      documentTitle={{ enabled: false }}
      onReady={handleReady}
    >
      <RootStack.Navigator
        layout={renderStackLayout}
        screenLayout={renderScreenLayout}
        screenOptions={{
          headerShown: false,
          cardStyle: styles.card,
          ...(isMotionReduced && { animation: "fade" }),
        }}
      >
        {routes.map((route) => (
          <RootStack.Screen
            key={route.name}
            navigationKey={navigationKey}
            {...route}
          />
        ))}
      </RootStack.Navigator>
    </NavigationContainer>
  );
};

const styles = StyleSheet.create({
  card: { flex: 1 },
});

export default StackContainer;
