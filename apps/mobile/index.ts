import { registerRootComponent } from "expo";
import { createElement } from "react";
import { App } from "./App";
import "./global.css";
import { createDeviceServices, registerBackgroundRefresh } from "./src/device";
import { refreshForOffline, storesFor } from "./src/stores";

const services = createDeviceServices();
// Starts reading the stored bulletin while React Native is still creating its root view.
const stores = storesFor(services);

registerBackgroundRefresh(() => refreshForOffline(stores), services.logger);
registerRootComponent(() => createElement(App, { services }));
