import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState } from "react";

void SplashScreen.preventAutoHideAsync();

/**
 * Whether the stored data is there. The splash stays until the icon font is too, and never for the
 * network. The text fonts are embedded in the build.
 */
export function useLaunch(restored: Promise<unknown>): boolean {
  const [hasIconFont, fontError] = useFonts(Ionicons.font);
  const [isRestored, setRestored] = useState(false);
  useEffect(() => void restored.finally(() => setRestored(true)), [restored]);

  const isReady = isRestored && (hasIconFont || fontError !== null);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
  return isRestored;
}
