import { Platform } from "react-native";
import { AppText, Button, Screen, Stack } from "../../components";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useIsPremium } from "../../hooks/useIsPremium";
import { changeAppIcon, DEFAULT_APP_ICON } from "../../stores/appIcon";
import { useSettingsStore } from "../../stores/settingsStore";
import { APP_ICON_OPTIONS } from "./appIconOptions";
import AppIconCard from "./components/AppIconCard";

const AppIconScreen = ({ navigation }) => {
  const appIcon = useSettingsStore((state) => state.appIcon);
  const isPremium = useIsPremium();
  const [handleChange] = useAsyncAction(
    changeAppIcon,
    "The icon didn't change. Reopen Morrow and try again.",
  );
  const handleOpenPaywall = () => navigation.navigate("Paywall");

  // The icon in use stays after Premium ends, because its owner may rely on it for privacy.
  const isIconLocked = (id) =>
    !isPremium && id !== DEFAULT_APP_ICON && id !== appIcon;

  return (
    <Screen title="App icon">
      <AppText color="muted">
        Choose how Morrow looks on your home screen.
        {Platform.OS === "android" &&
          " The app may close while the icon changes."}
      </AppText>
      <Stack gap="sm" role="radiogroup" aria-label="App icon">
        {APP_ICON_OPTIONS.map((option) => (
          <AppIconCard
            key={option.id}
            option={option}
            isSelected={option.id === appIcon}
            isLocked={isIconLocked(option.id)}
            onPress={() =>
              isIconLocked(option.id)
                ? handleOpenPaywall()
                : handleChange(option.id)
            }
          />
        ))}
      </Stack>
      {!isPremium && (
        <Button
          icon="sparkles"
          label="Unlock with Premium"
          onPress={handleOpenPaywall}
        />
      )}
    </Screen>
  );
};

export default AppIconScreen;
