import { AppState } from "react-native";
import type { Connectivity } from "../providers";

export type Stop = () => void;

export function stopAll(...stops: Stop[]): Stop {
  return () => stops.forEach((stop) => stop());
}

export function isInForeground(): boolean {
  return AppState.currentState !== "background";
}

export function onAppStateChange(listener: () => void): Stop {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

export function onForeground(listener: () => void): Stop {
  return onAppStateChange(
    () => AppState.currentState === "active" && listener(),
  );
}

export function onReconnect(
  connectivity: Connectivity,
  listener: () => void,
): Stop {
  return connectivity.subscribe(() => connectivity.isConnected() && listener());
}

export function onForegroundOrReconnect(
  connectivity: Connectivity,
  listener: () => void,
): Stop {
  return stopAll(onForeground(listener), onReconnect(connectivity, listener));
}
