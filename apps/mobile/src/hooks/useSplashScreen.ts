import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen until `isReady`. No font is waited for: all are embedded in the build. */
export function useSplashScreen(isReady: boolean): void {
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
}
