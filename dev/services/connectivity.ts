import type { Connectivity } from "@lavina/mobile/src/providers";
import type { StoreApi } from "zustand";
import type { Switches } from "../switches";

export function createConnectivity(switches: StoreApi<Switches>): Connectivity {
  return {
    isConnected: () => !switches.getState().airplaneMode,
    subscribe: (onChange) =>
      switches.subscribe(
        (state, previous) =>
          state.airplaneMode !== previous.airplaneMode && onChange(),
      ),
  };
}
