import { useNavigation } from "@react-navigation/native";
import { ListRow, ListSection } from "../../../components";

const DeleteDataSection = () => {
  const navigation = useNavigation();
  return (
    <ListSection>
      <ListRow
        icon="trash-outline"
        color="danger"
        title="Delete all data"
        onPress={() => navigation.navigate("DeleteData")}
      />
    </ListSection>
  );
};

export default DeleteDataSection;
