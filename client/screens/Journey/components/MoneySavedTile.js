import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useProfile } from "../../../hooks/useProfile";
import { formatMoney } from "../../../utils/format";
import MoneySavedSheet from "./MoneySavedSheet";
import StatTile from "./StatTile";

const MoneySavedTile = ({ progress }) => {
  const navigation = useNavigation();
  const profile = useProfile();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const handleEditSpend = () => {
    setIsSheetOpen(false);
    navigation.navigate("UsualSpend");
  };

  if (progress.moneySaved === null) {
    return (
      <StatTile
        tone="primary"
        value="Money kept"
        label="Add your usual spend"
        onPress={handleEditSpend}
      />
    );
  }
  return (
    <>
      <StatTile
        tone="primary"
        value={formatMoney(progress.moneySaved, profile.currency)}
        label="money kept"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <MoneySavedSheet
          profile={profile}
          progress={progress}
          onEditSpend={handleEditSpend}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};

export default MoneySavedTile;
