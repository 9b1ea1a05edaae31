import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText, Icon } from "../components";
import { colors, sizes } from "../constants/theme";
import JournalScreen from "../screens/Journal/JournalScreen";
import JourneyScreen from "../screens/Journey/JourneyScreen";
import PlanListScreen from "../screens/Plan/PlanListScreen";
import TodayScreen from "../screens/Today/TodayScreen";
import { renderScreenLayout } from "./renderScreenLayout";

const Tab = createBottomTabNavigator();

const TABS = [
  { name: "Today", component: TodayScreen, icon: "sunny" },
  { name: "Journey", component: JourneyScreen, icon: "trail-sign" },
  { name: "Plan", component: PlanListScreen, icon: "moon" },
  { name: "Journal", component: JournalScreen, icon: "book" },
];

const createTabOptions = ({ name, icon }) => ({
  tabBarAccessibilityLabel: name,
  tabBarIcon: ({ focused }) => (
    <Icon
      name={focused ? icon : `${icon}-outline`}
      color={focused ? "primary" : "muted"}
      size={sizes.iconLarge}
    />
  ),
  tabBarLabel: ({ focused }) => (
    <AppText variant="caption" color={focused ? "primary" : "muted"}>
      {name}
    </AppText>
  ),
});

const MainTabs = () => {
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenLayout={renderScreenLayout}
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: "below-icon",
        tabBarStyle: [styles.tabBar, { height: sizes.tabBar + insets.bottom }],
      }}
    >
      {TABS.map((tab) => (
        <Tab.Screen
          key={tab.name}
          name={tab.name}
          component={tab.component}
          options={createTabOptions(tab)}
        />
      ))}
    </Tab.Navigator>
  );
};

const styles = StyleSheet.create({
  tabBar: {
    backgroundColor: colors.page,
    borderTopColor: colors.outline,
    borderTopWidth: sizes.outline,
  },
});

export default MainTabs;
