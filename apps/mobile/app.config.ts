import type { ExpoConfig } from "expo/config";
import { AndroidConfig, withGradleProperties } from "expo/config-plugins";

import packageJson from "./package.json";

const APPLICATION_ID = "it.ottempera.app";
const BRAND_COLOR = "#1e3a5f";

/** Android 10. On earlier versions, expo-image-picker opens the camera only with the storage permission. */
const MIN_ANDROID_SDK_VERSION = "29";

const USAGE_DESCRIPTIONS = {
  en: {
    NSCameraUsageDescription:
      "Ottempera uses the camera to scan asset codes and to take photos for surveys and evidence.",
    NSLocationWhenInUseUsageDescription:
      "Ottempera uses your location to record where a site is and where a survey took place.",
    NSPhotoLibraryUsageDescription: "Ottempera attaches the photos you choose to surveys and evidence.",
  },
  it: {
    NSCameraUsageDescription:
      "Ottempera usa la fotocamera per leggere i codici dei beni e scattare foto per rilievi ed evidenze.",
    NSLocationWhenInUseUsageDescription:
      "Ottempera usa la tua posizione per registrare dove si trova una sede e dove è stato svolto un rilievo.",
    NSPhotoLibraryUsageDescription: "Ottempera allega a rilievi ed evidenze le foto che scegli.",
  },
};

function withMinAndroidSdkVersion(expoConfig: ExpoConfig): ExpoConfig {
  return withGradleProperties(expoConfig, (gradleConfig) => ({
    ...gradleConfig,
    modResults: AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      "android.minSdkVersion",
      MIN_ANDROID_SDK_VERSION,
    ),
  }));
}

const config: ExpoConfig = {
  name: "Ottempera",
  slug: "ottempera",
  scheme: "ottempera",
  version: packageJson.version,
  platforms: ["android", "ios"],
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  primaryColor: BRAND_COLOR,
  locales: { en: { ios: USAGE_DESCRIPTIONS.en }, it: { ios: USAGE_DESCRIPTIONS.it } },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    // A copy, because config plugins add their keys to this object.
    infoPlist: { ...USAGE_DESCRIPTIONS.en },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      backgroundColor: BRAND_COLOR,
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
    },
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
  },
  plugins: [
    ["expo-camera", { microphonePermission: false, recordAudioAndroid: false }],
    ["expo-image-picker", { microphonePermission: false }],
    ["expo-localization", { supportedLocales: Object.keys(USAGE_DESCRIPTIONS) }],
    [
      "expo-location",
      { locationAlwaysAndWhenInUsePermission: false, locationAlwaysPermission: false, motionUsagePermission: false },
    ],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: BRAND_COLOR }],
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-splash-screen", { image: "./assets/splash-icon.png", imageWidth: 180, backgroundColor: BRAND_COLOR }],
  ],
};

export default withMinAndroidSdkVersion(config);
