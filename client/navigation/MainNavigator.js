import { useState } from "react";
import { CRAVING_ROUTES, URGE_ROUTES } from "../screens/Craving/routes";
import { DATA_ROUTES, RESTORE_ROUTES } from "../screens/Data/routes";
import DrinkDaySheetHost from "../screens/DrinkDays/DrinkDaySheetHost";
import { DRINK_DAY_ROUTES } from "../screens/DrinkDays/routes";
import { JOURNAL_ROUTES } from "../screens/Journal/routes";
import { JOURNEY_ROUTES } from "../screens/Journey/routes";
import { PAYWALL_ROUTES } from "../screens/Paywall/routes";
import UpgradeSheetHost from "../screens/Paywall/UpgradeSheetHost";
import { PLAN_ROUTES } from "../screens/Plan/routes";
import { REASON_ROUTES } from "../screens/Reasons/routes";
import { SETTINGS_ROUTES } from "../screens/Settings/routes";
import SetupScreen from "../screens/Setup/SetupScreen";
import StartupErrorScreen from "../screens/Setup/StartupErrorScreen";
import { SHORTCUT_ROUTES } from "../screens/Shortcuts/routes";
import SyncNoticeHost from "../screens/Sync/SyncNoticeHost";
import { SYNC_JOIN_ROUTES, SYNC_ROUTES } from "../screens/Sync/routes";
import { TODAY_ROUTES } from "../screens/Today/routes";
import { useAppStore } from "../stores/appStore";
import { useRecordStore } from "../stores/recordStore";
import MainTabs from "./MainTabs";
import { mainNavigation } from "./navigationActions";
import StackContainer from "./StackContainer";
import { useIsCravingFlowOpen } from "./useIsRouteOpen";

const ROUTES_BY_STAGE = {
  error: [
    { name: "StartupError", component: StartupErrorScreen },
    ...CRAVING_ROUTES,
  ],
  setup: [
    { name: "Setup", component: SetupScreen },
    ...CRAVING_ROUTES,
    ...RESTORE_ROUTES,
    ...SYNC_JOIN_ROUTES,
  ],
  main: [
    { name: "Tabs", component: MainTabs },
    ...CRAVING_ROUTES,
    ...TODAY_ROUTES,
    ...URGE_ROUTES,
    ...DRINK_DAY_ROUTES,
    ...REASON_ROUTES,
    ...JOURNEY_ROUTES,
    ...PLAN_ROUTES,
    ...JOURNAL_ROUTES,
    ...SETTINGS_ROUTES,
    ...PAYWALL_ROUTES,
    ...DATA_ROUTES,
    ...RESTORE_ROUTES,
    ...SYNC_ROUTES,
    ...SYNC_JOIN_ROUTES,
    ...SHORTCUT_ROUTES,
  ],
};

const getStage = (isReady, hasProfile) => {
  if (!isReady) {
    return "error";
  }
  return hasProfile ? "main" : "setup";
};

const MainNavigator = () => {
  const isReady = useAppStore((state) => state.status === "ready");
  const hasProfile = useRecordStore((state) => state.profile !== null);
  const isCravingFlowOpen = useIsCravingFlowOpen();
  const nextStage = getStage(isReady, hasProfile);
  const [stage, setStage] = useState(nextStage);

  // A stage change resets the stack, so a profile that arrives by sync waits until the flow closes.
  if (stage !== nextStage && !isCravingFlowOpen) {
    setStage(nextStage);
  }

  return (
    <>
      <StackContainer
        handle={mainNavigation}
        routes={ROUTES_BY_STAGE[stage]}
        navigationKey={stage}
      />
      {stage === "main" && (
        <>
          <DrinkDaySheetHost />
          <UpgradeSheetHost />
          <SyncNoticeHost />
        </>
      )}
    </>
  );
};

export default MainNavigator;
