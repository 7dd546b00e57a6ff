import type { ExpoConfig } from "expo/config";
import { withInfoPlist } from "expo/config-plugins";
import { version } from "./package.json";

const APP_ID = "org.fairlead.app";
const ICON_GROUND = "#0b2a45";

/** What "Open in Fairlead" is offered for. The app then recognises a file by its content. */
const OWN_FILE_TYPES = [
  {
    id: "grib",
    name: "GRIB weather file",
    extensions: ["grb", "grb1", "grb2", "grib", "grib1", "grib2"],
  },
  {
    id: "s57",
    name: "S-57 chart cell or update",
    extensions: Array.from({ length: 100 }, (_, update) => String(update).padStart(3, "0")),
  },
  { id: "mbtiles", name: "MBTiles chart", extensions: ["mbtiles"] },
  { id: "shapefile", name: "Shapefile", extensions: ["shp", "shx", "dbf", "prj", "cpg"] },
  { id: "kap", name: "BSB/KAP raster chart", extensions: ["kap", "bsb", "no1"] },
  { id: "gpx", name: "GPX waypoints and routes", extensions: ["gpx"] },
  { id: "polar", name: "Boat polar", extensions: ["pol"] },
];
const SYSTEM_FILE_TYPES = [
  "org.gnu.gnu-zip-archive",
  "public.bzip2-archive",
  "public.zip-archive",
  "public.tiff",
  "com.topografix.gpx",
  "public.comma-separated-values-text",
  // An S-63 PERMIT.TXT arrives as a mail attachment.
  "public.plain-text",
];
/** Android knows no type for a GRIB file, so mail and file apps call it an octet stream. */
const MIME_TYPES = [
  "application/octet-stream",
  "application/x-grib",
  "application/x-grib2",
  "application/gzip",
  "application/x-gzip",
  "application/x-bzip2",
  "application/zip",
  // What mail written on Windows calls a zip.
  "application/x-zip-compressed",
  "application/gpx+xml",
  "image/tiff",
  "text/plain",
  "text/csv",
  "text/comma-separated-values",
];

const LOCATION_USAGE = "Fairlead shows your boat on the chart.";
const ANCHOR_USAGE = "Fairlead watches your anchor while the screen is off.";
const MOTION_USAGE = "Fairlead reads heading, heel and pressure from this phone's sensors.";

/** What Expo's template and libraries ask for, for features that are not used. */
const UNUSED_PERMISSIONS = [
  "android.permission.ACTIVITY_RECOGNITION",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "com.google.android.c2dm.permission.RECEIVE",
];

const config: ExpoConfig = {
  name: "Fairlead",
  slug: "fairlead",
  scheme: "fairlead",
  version,
  orientation: "default",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    entitlements: {
      "com.apple.developer.usernotifications.time-sensitive": true,
      // NMEA over UDP is broadcast.
      "com.apple.developer.networking.multicast": true,
    },
    infoPlist: {
      NSLocalNetworkUsageDescription:
        "Fairlead reads your boat's instruments and dials its satellite hotspot over Wi-Fi.",
      // An Iridium GO! is dialled over plain HTTP.
      NSAppTransportSecurity: {
        NSAllowsLocalNetworking: true,
        NSExceptionDomains: { "iridiumgo.lan": { NSExceptionAllowsInsecureHTTPLoads: true } },
      },
      // Charts and routes go into backups, so the settings that describe them must too.
      RCTAsyncStorageExcludeFromBackup: false,
      // iOS then hands over a copy, which needs no security-scoped access.
      LSSupportsOpeningDocumentsInPlace: false,
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: "Weather files, charts, polars and archives",
          LSHandlerRank: "Alternate",
          LSItemContentTypes: [
            ...OWN_FILE_TYPES.map(({ id }) => `${APP_ID}.${id}`),
            ...SYSTEM_FILE_TYPES,
          ],
        },
      ],
      UTImportedTypeDeclarations: OWN_FILE_TYPES.map(({ id, name, extensions }) => ({
        UTTypeIdentifier: `${APP_ID}.${id}`,
        UTTypeDescription: name,
        UTTypeConformsTo: ["public.data"],
        UTTypeTagSpecification: { "public.filename-extension": extensions },
      })),
    },
  },
  android: {
    package: APP_ID,
    permissions: [
      "android.permission.SCHEDULE_EXACT_ALARM",
      "android.permission.ACCESS_NOTIFICATION_POLICY",
      "android.permission.CHANGE_WIFI_MULTICAST_STATE",
      "android.permission.VIBRATE",
      "android.permission.WAKE_LOCK",
    ],
    blockedPermissions: UNUSED_PERMISSIONS,
    adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: ICON_GROUND },
    intentFilters: [
      {
        action: "VIEW",
        category: ["DEFAULT"],
        data: MIME_TYPES.map((mimeType) => ({ scheme: "content", mimeType })),
      },
    ],
  },
  // The backend of a phone build. Without one, the app works offline only.
  extra: { serverUrl: process.env.FAIRLEAD_SERVER_URL },
  web: { bundler: "metro", output: "single", favicon: "./assets/favicon.png" },
  plugins: [
    // One bundle, so that no screen needs a server that has stopped or been rebuilt since.
    ["expo-router", { asyncRoutes: false }],
    "expo-dev-client",
    "expo-asset",
    [
      "expo-build-properties",
      {
        android: {
          // Hosts can only be listed at build time, and the hotspot's address is the sailor's setting.
          usesCleartextTraffic: true,
          // The anchor's location task is made by reflection, so a release build must keep it.
          extraProguardRules: "-keep class expo.modules.location.next.**TaskConsumer { *; }",
        },
      },
    ],
    "expo-font",
    "expo-iap",
    // An Arabic or Hebrew phone would mirror the screens, and put port on the right.
    ["expo-localization", { supportsRTL: false }],
    ["expo-sensors", { motionPermission: MOTION_USAGE }],
    "expo-sqlite",
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-location",
      {
        locationWhenInUsePermission: LOCATION_USAGE,
        locationAlwaysAndWhenInUsePermission: ANCHOR_USAGE,
        locationAlwaysPermission: ANCHOR_USAGE,
        locationFullAccuracyPermission: ANCHOR_USAGE,
        motionUsagePermission: MOTION_USAGE,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    "expo-task-manager",
    [
      "expo-notifications",
      {
        sounds: ["./assets/alarm.wav", "./assets/start_signal.wav"],
        enableRemoteNotifications: false,
      },
    ],
    [
      "expo-audio",
      { enableBackgroundPlayback: true, microphonePermission: false, recordAudioAndroid: false },
    ],
  ],
};

// expo-task-manager adds the "fetch" mode, and App Review refuses a mode that is not used.
export default withInfoPlist(config, (plist) => {
  plist.modResults.UIBackgroundModes = ["audio", "location"];
  return plist;
});
