import { ListRow, ListSection, Screen } from "../../components";
import DataSection from "../Data/components/DataSection";
import DeleteDataSection from "../Data/components/DeleteDataSection";
import DiscreetModeRow from "../Lock/components/DiscreetModeRow";
import LockRow from "../Lock/components/LockRow";
import AppIconRow from "../Paywall/components/AppIconRow";
import PremiumBanner from "../Paywall/components/PremiumBanner";
import ReminderSection from "../Plan/components/ReminderSection";
import ShortcutSection from "../Shortcuts/components/ShortcutSection";
import SyncRow from "../Sync/components/SyncRow";
import ProfileSection from "./components/ProfileSection";

const SettingsScreen = ({ navigation }) => (
  <Screen title="Settings">
    <PremiumBanner />
    <ProfileSection />
    <ReminderSection />
    <ListSection title="Privacy">
      <DiscreetModeRow />
      <LockRow />
      <SyncRow />
      <AppIconRow />
    </ListSection>
    <ShortcutSection />
    <DataSection />
    <ListSection title="Help">
      <ListRow
        icon="call-outline"
        color="secondary"
        title="Support and safety"
        onPress={() => navigation.navigate("Support")}
      />
    </ListSection>
    <DeleteDataSection />
  </Screen>
);

export default SettingsScreen;
