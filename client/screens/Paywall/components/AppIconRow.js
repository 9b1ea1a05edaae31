import { useNavigation } from "@react-navigation/native";
import { ListRow } from "../../../components";
import { useSettingsStore } from "../../../stores/settingsStore";
import { getAppIconOption } from "../appIconOptions";

const AppIconRow = () => {
  const navigation = useNavigation();
  const appIcon = useSettingsStore((state) => state.appIcon);
  return (
    <ListRow
      icon="apps-outline"
      color="secondary"
      title="App icon"
      value={getAppIconOption(appIcon).title}
      onPress={() => navigation.navigate("AppIcon")}
    />
  );
};

export default AppIconRow;
