import { SECOND_MS } from "@lavina/domain";
import * as Location from "expo-location";
import { Linking, Platform } from "react-native";
import type { LocationAccess, LocationService } from "../providers";

async function toAccess({
  status,
}: Location.LocationPermissionResponse): Promise<LocationAccess> {
  if (status === Location.PermissionStatus.UNDETERMINED) return "notAsked";
  if (!(await Location.hasServicesEnabledAsync())) return "switchedOff";
  return status === Location.PermissionStatus.GRANTED ? "granted" : "denied";
}

export const location: LocationService = {
  getAccess: async () =>
    toAccess(await Location.getForegroundPermissionsAsync()),
  requestAccess: async () =>
    toAccess(await Location.requestForegroundPermissionsAsync()),

  watch(onFix, onLost) {
    const subscription = Location.watchPositionAsync(
      {
        accuracy: Location.Accuracy.High,
        timeInterval: 3 * SECOND_MS,
        distanceInterval: 0,
        mayShowUserSettingsDialog: false,
      },
      ({ coords, timestamp }) =>
        onFix({
          lat: coords.latitude,
          lon: coords.longitude,
          accuracyM: coords.accuracy,
          atMs: timestamp,
        }),
      onLost,
    ).catch(onLost);
    return () => void subscription.then((watcher) => watcher?.remove());
  },

  openSettings: (access) =>
    Platform.OS === "android" && access === "switchedOff"
      ? Linking.sendIntent("android.settings.LOCATION_SOURCE_SETTINGS")
      : Linking.openSettings(),
};
