import { openDatabaseAsync } from "expo-sqlite";
import { useEffect, useState } from "react";
import App from "../client/App";
import { createDevSyncTransport } from "./createDevSyncTransport";
import { createFakeServices } from "./createFakeServices";
import { listModes, setMode } from "./fakeModes";
import { loadFixture } from "./fixtures/loadFixture";
import PreviewFrame from "./PreviewFrame";

const MIN_PANEL_WINDOW_WIDTH = 800;

const searchParams = new URLSearchParams(window.location.search);

const createPreviewServices = async () => {
  const services = {
    ...createFakeServices(() => openDatabaseAsync("morrow.db")),
    syncTransport: createDevSyncTransport(),
  };
  if (searchParams.has("fixture")) {
    await loadFixture(
      services,
      searchParams.get("fixture"),
      JSON.parse(searchParams.get("overrides")) ?? {},
    );
    // Without these parameters, a reload keeps the data.
    searchParams.delete("fixture");
    searchParams.delete("overrides");
    window.history.replaceState(null, "", `?${searchParams}`);
  }
  for (const { name } of listModes()) {
    if (searchParams.has(name)) {
      setMode(name, searchParams.get(name));
    }
  }
  // The dev panel, end-to-end tests and benchmarks reach the fakes through this object.
  window.morrowDev = { services, setMode };
  return services;
};

const PreviewScreen = () => {
  const [services, setServices] = useState(null);
  useEffect(() => {
    createPreviewServices().then(setServices);
  }, []);
  return services && <App services={services} />;
};

export default window.innerWidth >= MIN_PANEL_WINDOW_WIDTH
  ? PreviewFrame
  : PreviewScreen;
