import { StyleSheet, View } from "react-native";
import { useLockStore } from "../../stores/lockStore";
import AppSwitcherCover from "./components/AppSwitcherCover";
import LockedNavigator from "./LockedNavigator";

/** Mounts `children` after the first unlock. A later lock hides them and keeps their state. */
const LockGate = ({ children }) => {
  const isLocked = useLockStore((state) => state.isLocked);
  const isCovered = useLockStore((state) => state.isCovered);
  const canMountContent = useLockStore((state) => state.canMountContent);

  return (
    <>
      <View
        collapsable={false}
        aria-hidden={isLocked}
        style={[styles.content, isLocked && styles.hidden]}
      >
        {canMountContent && children}
      </View>
      {isLocked && <LockedNavigator />}
      {isCovered && !isLocked && <AppSwitcherCover />}
    </>
  );
};

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { display: "none" },
});

export default LockGate;
