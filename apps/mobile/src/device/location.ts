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

/** Sea level lies 45 to 55 m above the WGS 84 ellipsoid throughout the Alps. */
const ALPINE_GEOID_HEIGHT_M = 50;

function getElevationM({
  altitude,
  altitudeAccuracy,
}: Location.LocationObjectCoords): number | undefined {
  // Without a measurement, Android reports an altitude of 0 and iOS a negative accuracy.
  if (!altitude || (altitudeAccuracy ?? 0) < 0) return undefined;
  // Android's altitude is above the ellipsoid, and that of iOS above sea level.
  return Platform.OS === "android"
    ? altitude - ALPINE_GEOID_HEIGHT_M
    : altitude;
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
          elevationM: getElevationM(coords),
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
