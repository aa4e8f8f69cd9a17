import { registerRootComponent } from "expo";
import { createElement } from "react";
import { App } from "./App";
import "./global.css";
import { createDeviceServices, registerBackgroundRefresh } from "./src/device";
import { refreshForOffline, storesFor } from "./src/stores";

const services = createDeviceServices();

registerBackgroundRefresh(
  () => refreshForOffline(storesFor(services)),
  services.logger,
);
registerRootComponent(() => createElement(App, { services }));
