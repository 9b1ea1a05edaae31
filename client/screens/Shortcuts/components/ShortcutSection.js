import { useNavigation } from "@react-navigation/native";
import { ListRow, ListSection } from "../../../components";
import { useWidgetStore } from "../../../stores/widgetStore";
import FocusSwitchRow from "./FocusSwitchRow";

const ShortcutSection = () => {
  const navigation = useNavigation();
  const isFocusSupported = useWidgetStore((state) =>
    state.surfaces.includes("focus"),
  );
  return (
    <ListSection title="Outside the app">
      <ListRow
        icon="grid-outline"
        title="Widgets and shortcuts"
        onPress={() => navigation.navigate("Shortcuts")}
      />
      {isFocusSupported && <FocusSwitchRow />}
    </ListSection>
  );
};

export default ShortcutSection;
