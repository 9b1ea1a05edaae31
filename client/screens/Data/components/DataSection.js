import { useNavigation } from "@react-navigation/native";
import { ListRow, ListSection } from "../../../components";

const ROWS = [
  { routeName: "Export", icon: "share-outline", title: "Export everything" },
  {
    routeName: "Restore",
    icon: "download-outline",
    title: "Restore from a file",
  },
  {
    routeName: "Privacy",
    icon: "shield-checkmark-outline",
    title: "Your privacy",
  },
];

const DataSection = () => {
  const navigation = useNavigation();
  return (
    <ListSection title="Your data">
      {ROWS.map(({ routeName, icon, title }) => (
        <ListRow
          key={routeName}
          icon={icon}
          color="secondary"
          title={title}
          onPress={() => navigation.navigate(routeName)}
        />
      ))}
    </ListSection>
  );
};

export default DataSection;
