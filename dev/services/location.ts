import { MINUTE_MS, SECOND_MS } from "@lavina/domain";
import type {
  LocationAccess,
  LocationService,
} from "@lavina/mobile/src/providers";
import type { StoreApi } from "zustand";
import type { Switches } from "../switches";

const ABOVE_DAVOS = { lat: 46.765, lon: 9.85, accuracyM: 35, elevationM: 2538 };
const WALKING_ACCURACY_M = 10;
const ACCESS = {
  allowed: "granted",
  denied: "denied",
  off: "switchedOff",
} as const;

export function createLocation(switches: StoreApi<Switches>): LocationService {
  function access(): LocationAccess {
    const { location, wasAskedForLocation } = switches.getState();
    return location === "allowed" && !wasAskedForLocation
      ? "notAsked"
      : ACCESS[location];
  }

  return {
    getAccess: async () => access(),
    async requestAccess() {
      switches.setState({ wasAskedForLocation: true });
      return access();
    },
    watch(onFix, onLost) {
      function report(): void {
        const { position, fixAgeMinutes } = switches.getState();
        if (access() === "granted")
          onFix({
            ...(position
              ? { ...position, accuracyM: WALKING_ACCURACY_M }
              : ABOVE_DAVOS),
            atMs: Date.now() - fixAgeMinutes * MINUTE_MS,
          });
        else onLost();
      }
      const timer = setInterval(report, 3 * SECOND_MS);
      const unsubscribe = switches.subscribe(({ position }, previous) => {
        if (position?.lat !== previous.position?.lat) report();
      });
      report();
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    openSettings: async () =>
      window.alert(
        "A phone opens its settings here. Use the panel’s Location switch.",
      ),
  };
}
