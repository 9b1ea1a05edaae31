import { ErrorScreen } from "../../components";
import { startApp, useAppStore } from "../../stores/appStore";

const MESSAGES = {
  failed: {
    title: "Morrow couldn't open your data",
    message:
      "Nothing has been changed. If your phone is low on storage, free some space and try again.",
  },
  newerDatabase: {
    title: "Please update Morrow",
    message:
      "Your data was saved by a newer version. It is untouched, and will open once you update.",
  },
};

const StartupErrorScreen = () => {
  const status = useAppStore((state) => state.status);
  return <ErrorScreen {...MESSAGES[status]} onRetry={startApp} />;
};

export default StartupErrorScreen;
