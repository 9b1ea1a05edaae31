import { registerRootComponent } from "expo";
import App from "./App";
import { createServices } from "./services";

const services = createServices();

const ReleaseApp = () => <App services={services} />;

registerRootComponent(ReleaseApp);
