import { registerRootComponent } from "expo";
import { useState } from "react";
import App from "./App";
import { createServices } from "./services";
import { registerAndroidWidgetTask } from "./services/androidWidgets";

// Android keeps this module loaded from one activity to the next, and loads it with no activity
// for the widget task. Each activity has its own launch link, so each root creates its services.
const ReleaseApp = () => {
  const [services] = useState(createServices);
  return <App services={services} />;
};

registerRootComponent(ReleaseApp);
registerAndroidWidgetTask();
