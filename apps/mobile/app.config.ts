import type { ExpoConfig } from "expo/config";
import en from "./assets/locales/en.json";

const APP_ID = "ch.lavina.app";
const INK = "#0F2236";

const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_KEY;
const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_KEY;

const config: ExpoConfig = {
  name: "Lavina",
  slug: "lavina",
  version: "1.0.0",
  platforms: ["android", "ios"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/images/icon.png",
  locales: Object.fromEntries(
    ["en", "de", "fr", "it"].map((lang) => [
      lang,
      `./assets/locales/${lang}.json`,
    ]),
  ),
  ios: {
    bundleIdentifier: APP_ID,
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      // Tours and bought tiles exist only on the phone, so they belong in its backup.
      RCTAsyncStorageExcludeFromBackup: false,
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-icon.png",
      backgroundColor: INK,
    },
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.VIBRATE",
    ],
  },
  plugins: [
    "expo-background-task",
    "expo-font",
    "expo-iap",
    "expo-localization",
    [
      "expo-location",
      {
        locationWhenInUsePermission: en.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/images/splash.png",
        imageWidth: 180,
        backgroundColor: INK,
      },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
    "./plugins/withStorageSize",
    "./plugins/withBackupRules",
  ],
  extra: {
    hasMapKey: {
      android: Boolean(androidGoogleMapsApiKey),
      ios: Boolean(iosGoogleMapsApiKey),
    },
  },
};

export default config;
