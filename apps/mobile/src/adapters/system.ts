export interface SystemAdapter {
  appVersion: string;
  /** The server address that the sign-in screen starts with; empty when the build has none. */
  defaultServerUrl: string;
  /** False in release builds, where both platforms block cleartext HTTP. */
  allowsCleartextHttp: boolean;
  getCurrentTime(): Date;
  generateId(): string;
  /** Returns an ISO 639 code, such as `it`. */
  getLanguageCode(): string;
  openSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
  /** Opens the share sheet, from which the file can also be viewed, printed or saved. */
  shareFile(uri: string, mime: string): Promise<void>;
  /** Applies the theme to what the system draws: the keyboard, the pickers and the share sheet. */
  setTheme(theme: "light" | "dark" | "system"): void;
  hideSplashScreen(): void;
  playHaptic(type: "success" | "error"): Promise<void>;
}
