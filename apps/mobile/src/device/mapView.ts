import Constants from "expo-constants";
import { Platform } from "react-native";
import type { MapViewService } from "../providers";
import { GoogleMap } from "./googleMap/GoogleMap";

/** Without a key, Android crashes as soon as a map is mounted. */
export function createMapView(): MapViewService {
  const hasKey = Constants.expoConfig?.extra?.hasMapKey?.[Platform.OS] === true;
  return { Map: hasKey ? GoogleMap : null };
}
