import { registerDevMenuItems } from "expo-dev-client";
import { useEffect, useState } from "react";
import { Modal } from "react-native";
import App from "../client/App";
import { Button } from "../client/components";
import { createServices } from "../client/services";
import { registerAndroidWidgetTask } from "../client/services/androidWidgets";
import { startApp, stopApp } from "../client/stores/appStore";
import { createBillingFake } from "./billing.fake";
import { createDevSyncTransport } from "./createDevSyncTransport";
import DevPanel from "./DevPanel";
import { loadFixture } from "./fixtures/loadFixture";

registerAndroidWidgetTask();

const createPhoneServices = () => ({
  ...createServices(),
  billing: createBillingFake(),
  syncTransport: createDevSyncTransport(),
});

/** The app on its real services, except billing and sync, with the dev panel in the dev menu. */
const PhoneApp = () => {
  const [services] = useState(createPhoneServices);
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  useEffect(() => {
    registerDevMenuItems([
      {
        name: "Fixtures and fakes",
        callback: () => setIsPanelOpen(true),
        shouldCollapse: true,
      },
    ]);
  }, []);

  const handleLoadFixture = async (name) => {
    setIsPanelOpen(false);
    stopApp();
    await loadFixture(services, name);
    await startApp();
  };

  return (
    <>
      <App services={services} />
      <Modal
        visible={isPanelOpen}
        presentationStyle="pageSheet"
        onRequestClose={() => setIsPanelOpen(false)}
      >
        <DevPanel onLoadFixture={handleLoadFixture} />
        <Button
          variant="outline"
          label="Close"
          onPress={() => setIsPanelOpen(false)}
        />
      </Modal>
    </>
  );
};

export default PhoneApp;
