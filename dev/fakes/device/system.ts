import type { SystemAdapter } from "../../../apps/mobile/src/adapters/system";

interface FakeSystemOptions {
  serverUrl: string;
  getCurrentTime: () => Date;
  generateId: () => string;
  languageCode: string;
}

interface SharedFile {
  uri: string;
  mime: string;
}

export interface FakeSystem extends SystemAdapter {
  display: { theme: string; isSplashScreenVisible: boolean };
  sharedFiles: SharedFile[];
  openedUrls: string[];
  getSettingsOpenCount(): number;
}

export function createFakeSystem({
  serverUrl,
  getCurrentTime,
  generateId,
  languageCode,
}: FakeSystemOptions): FakeSystem {
  const display = { theme: "system", isSplashScreenVisible: true };
  const sharedFiles: SharedFile[] = [];
  const openedUrls: string[] = [];
  let settingsOpenCount = 0;

  return {
    appVersion: "1.0.0",
    defaultServerUrl: serverUrl,
    allowsCleartextHttp: true,
    getCurrentTime,
    generateId,
    getLanguageCode: () => languageCode,
    async openSettings() {
      settingsOpenCount += 1;
    },
    async openUrl(url) {
      openedUrls.push(url);
    },
    async shareFile(uri, mime) {
      sharedFiles.push({ uri, mime });
    },
    setTheme(theme) {
      display.theme = theme;
    },
    hideSplashScreen() {
      display.isSplashScreenVisible = false;
    },
    playHaptic: () => Promise.resolve(),
    display,
    sharedFiles,
    openedUrls,
    getSettingsOpenCount: () => settingsOpenCount,
  };
}
