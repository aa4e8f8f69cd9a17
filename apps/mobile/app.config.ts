import type { ExpoConfig } from "expo/config";
import en from "./assets/locales/en.json";
import { version } from "./package.json";

/** Both stores need a higher number for every upload. */
const BUILD_NUMBER = 2;
const APP_ID = "ch.lavina.app";
const INK = "#0F2236";

const GPX_TYPE_IDENTIFIER = "com.topografix.gpx";
const GPX_MIME_TYPE = "application/gpx+xml";
/** Messengers and mail apps often give a generic type, and a `content:` URI with no file name. */
const ANDROID_GPX_MIME_TYPES = [
  GPX_MIME_TYPE,
  "application/gpx",
  "application/x-gpx+xml",
  "application/octet-stream",
  "application/xml",
  "text/xml",
];

const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_KEY;
const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_KEY;

const config: ExpoConfig = {
  name: "Lavina",
  slug: "lavina",
  version,
  scheme: "lavina",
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
    buildNumber: String(BUILD_NUMBER),
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      // Tours and bought tiles exist only on the phone, so they belong in its backup.
      RCTAsyncStorageExcludeFromBackup: false,
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: "GPX",
          CFBundleTypeRole: "Viewer",
          LSHandlerRank: "Alternate",
          LSItemContentTypes: [GPX_TYPE_IDENTIFIER],
        },
      ],
      UTImportedTypeDeclarations: [
        {
          UTTypeIdentifier: GPX_TYPE_IDENTIFIER,
          UTTypeDescription: "GPX",
          UTTypeConformsTo: ["public.xml"],
          UTTypeTagSpecification: {
            "public.filename-extension": ["gpx"],
            "public.mime-type": [GPX_MIME_TYPE],
          },
        },
      ],
      // iOS then puts a copy in Documents/Inbox, which needs no security-scoped access.
      LSSupportsOpeningDocumentsInPlace: false,
    },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    intentFilters: [
      {
        action: "VIEW",
        category: ["DEFAULT"],
        data: ANDROID_GPX_MIME_TYPES.map((mimeType) => ({
          scheme: "content",
          mimeType,
        })),
      },
      {
        action: "VIEW",
        category: ["DEFAULT"],
        // `pathPattern` stops at a path's first dot, and `pathSuffix` needs Android 12.
        data: [
          { scheme: "content", host: "*", mimeType: "*/*" },
          { pathPattern: ".*\\\\.gpx" },
          { pathSuffix: ".gpx" },
        ],
      },
    ],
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
    "@react-native-vector-icons/ionicons",
    "expo-background-task",
    // Without the scene life cycle, iOS 27 ends an app built with Xcode 27 at launch.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    // A file's name is its PostScript name, so the family is the same on Android and iOS.
    ["expo-font", { fonts: ["./assets/fonts"] }],
    "expo-iap",
    "expo-localization",
    [
      "expo-location",
      {
        locationWhenInUsePermission: en.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // expo-location links CoreMotion, so App Store Connect requires this text (ITMS-90683).
        motionUsagePermission: en.ios.NSMotionUsageDescription,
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
    "./plugins/withReleaseChecks",
  ],
  extra: {
    hasMapKey: {
      android: Boolean(androidGoogleMapsApiKey),
      ios: Boolean(iosGoogleMapsApiKey),
    },
  },
};

export default config;
