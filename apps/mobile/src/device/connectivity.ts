import NetInfo from "@react-native-community/netinfo";
import type { Connectivity } from "../providers";

export function createConnectivity(): Connectivity {
  // NetInfo's own probe would call a Google server every minute.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  let isConnected = true;
  const listeners = new Set<() => void>();
  NetInfo.addEventListener((state) => {
    // Null means "not yet known", and trying costs nothing.
    const next = state.isConnected !== false;
    if (next === isConnected) return;
    isConnected = next;
    listeners.forEach((listener) => listener());
  });

  return {
    isConnected: () => isConnected,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
