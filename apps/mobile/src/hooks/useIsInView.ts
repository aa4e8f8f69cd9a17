import { useFocusEffect, useNavigation } from "@react-navigation/native";
import {
  startTransition,
  useCallback,
  useState,
  useSyncExternalStore,
} from "react";
import { isInForeground, onAppStateChange } from "../lib";

/** Whether the user can see this screen: it is on top, and the app is open. */
export function useIsInView(): boolean {
  const navigation = useNavigation();
  const [isFocused, setFocused] = useState(() => navigation.isFocused());
  useFocusEffect(
    useCallback(() => {
      setFocused(true);
      // With `useIsFocused`, the covered screen would render before the new one's first frame.
      return () => startTransition(() => setFocused(false));
    }, []),
  );
  return useSyncExternalStore(onAppStateChange, isInForeground) && isFocused;
}
