const path = require("node:path");

const permissionTexts = require("./src/i18n/permissions/en.json").ios;

const BRAND_COLOR = "#0B3C5D";
const LANGUAGES = ["en", "fr", "es", "it", "pt"];
const googleMapsKey = process.env.GOOGLE_MAPS_ANDROID_KEY;

// Absolute paths, because dev/app.config.js extends this file from another directory.
const resolveAsset = (name) => require.resolve(`./assets/${name}`);

/** @type {import("expo/config").ExpoConfig} */
module.exports = {
  name: "Leemark",
  slug: "leemark",
  scheme: "leemark",
  version: require("./package.json").version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: resolveAsset("icon.png"),
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [language, require(`./src/i18n/permissions/${language}.json`)]),
  ),
  ios: {
    bundleIdentifier: "app.leemark",
    appleTeamId: process.env.APPLE_TEAM_ID,
    // "Save Image" in the share sheet of a catch card needs this permission.
    infoPlist: {
      NSPhotoLibraryAddUsageDescription: permissionTexts.NSPhotoLibraryAddUsageDescription,
    },
    config: { usesNonExemptEncryption: false },
    entitlements: { "com.apple.developer.usernotifications.time-sensitive": true },
  },
  android: {
    package: "app.leemark",
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: resolveAsset("logo.png"),
      monochromeImage: resolveAsset("logo.png"),
      backgroundColor: BRAND_COLOR,
    },
    permissions: ["SCHEDULE_EXACT_ALARM"],
    blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW"],
  },
  experiments: { typedRoutes: true, reactCompiler: true },
  extra: { hasGoogleMapsKey: !!googleMapsKey },
  plugins: [
    "expo-router",
    "expo-asset",
    "expo-background-task",
    "expo-font",
    "expo-image",
    "expo-sharing",
    "expo-sqlite",
    "@react-native-community/datetimepicker",
    require.resolve("./plugins/withWidgets"),
    ["@bacons/apple-targets", { root: path.join(__dirname, "targets") }],
    ["react-native-maps", { androidGoogleMapsApiKey: googleMapsKey }],
    ["expo-localization", { supportedLocales: LANGUAGES }],
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-notifications", { icon: resolveAsset("notification_icon.png"), color: BRAND_COLOR }],
    [
      "expo-splash-screen",
      { image: resolveAsset("logo.png"), imageWidth: 220, backgroundColor: BRAND_COLOR },
    ],
    [
      "expo-audio",
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: true },
    ],
    [
      "expo-camera",
      {
        cameraPermission: permissionTexts.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      "expo-image-picker",
      {
        photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission: permissionTexts.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission:
          permissionTexts.NSLocationAlwaysAndWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
  ],
};
