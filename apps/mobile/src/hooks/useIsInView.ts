import { useIsFocused } from "@react-navigation/native";
import { useSyncExternalStore } from "react";
import { isInForeground, onAppStateChange } from "../lib";

/** Whether the user can see this screen: it is on top, and the app is open. */
export function useIsInView(): boolean {
  const isFocused = useIsFocused();
  return useSyncExternalStore(onAppStateChange, isInForeground) && isFocused;
}
