import Constants from "expo-constants";
import { getRandomValues } from "expo-crypto";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { getLocales } from "expo-localization";
import { shareAsync } from "expo-sharing";
import * as SplashScreen from "expo-splash-screen";
import { Appearance, Linking } from "react-native";
import { v7 as generateUuidV7 } from "uuid";

import packageJson from "../../../package.json";
import type { SystemAdapter } from "../system";

const DEVELOPMENT_SERVER_PORT = 3000;

const HAPTIC_TYPES = { success: NotificationFeedbackType.Success, error: NotificationFeedbackType.Error };

/** On a phone, `localhost` is the phone itself; the development server shares Metro's host. Empty in a release. */
function getDevelopmentServerUrl(): string {
  const metroHost = Constants.expoConfig?.hostUri;
  if (!__DEV__ || metroHost === undefined) {
    return "";
  }
  const { hostname } = new URL(`http://${metroHost}`);
  return `http://${hostname}:${DEVELOPMENT_SERVER_PORT}`;
}

export const system: SystemAdapter = {
  appVersion: packageJson.version,
  defaultServerUrl: process.env.EXPO_PUBLIC_SERVER_URL || getDevelopmentServerUrl(),
  allowsCleartextHttp: __DEV__,
  getCurrentTime: () => new Date(),
  // Time-ordered ids are faster to index. Hermes has no global `crypto`, so the random bytes are passed in.
  generateId: () => generateUuidV7({ random: getRandomValues(new Uint8Array(16)) }),
  getLanguageCode: () => getLocales()[0].languageCode ?? "en",
  openSettings: () => Linking.openSettings(),
  async openUrl(url) {
    await Linking.openURL(url);
  },
  shareFile: (uri, mime) => shareAsync(uri, { mimeType: mime }),
  setTheme: (theme) => Appearance.setColorScheme(theme === "system" ? "unspecified" : theme),
  hideSplashScreen: SplashScreen.hide,
  playHaptic: (type) => notificationAsync(HAPTIC_TYPES[type]),
};
