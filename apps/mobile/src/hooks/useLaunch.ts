import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState } from "react";
import medium from "../../assets/fonts/Barlow-Medium.ttf";
import regular from "../../assets/fonts/Barlow-Regular.ttf";
import semibold from "../../assets/fonts/Barlow-SemiBold.ttf";
import display from "../../assets/fonts/BarlowSemiCondensed-Bold.ttf";
import { Fonts } from "../constants";

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash up until the fonts and the stored data are there; never for the network. */
export function useLaunch(restored: Promise<unknown>): boolean {
  const [hasFonts, fontError] = useFonts({
    ...Ionicons.font,
    [Fonts.regular]: regular,
    [Fonts.medium]: medium,
    [Fonts.semibold]: semibold,
    [Fonts.display]: display,
  });
  const [isRestored, setRestored] = useState(false);
  useEffect(() => void restored.finally(() => setRestored(true)), [restored]);

  const isReady = isRestored && (hasFonts || fontError !== null);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
  return isReady;
}
