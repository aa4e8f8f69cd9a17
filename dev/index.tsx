import { App } from "@lavina/mobile/App";
import { storesFor } from "@lavina/mobile/src/stores";
import { registerRootComponent } from "expo";
import { DarkModeClass } from "./DarkModeClass";
import { loadFonts } from "./fonts";
import "./global.css";
import { createBrowserServices } from "./services";
import { clearOtherSourcesCache } from "./services/bulletinSource";
import { Workbench } from "./workbench/Workbench";

const WORKBENCH_FROM_WIDTH = 820;

loadFonts();
if (window.top === window && window.innerWidth >= WORKBENCH_FROM_WIDTH) {
  registerRootComponent(Workbench);
} else {
  clearOtherSourcesCache();
  const services = createBrowserServices();
  // As on a phone, storage is read before the first render.
  storesFor(services);
  registerRootComponent(() => (
    <>
      <App services={services} />
      <DarkModeClass />
    </>
  ));
}
