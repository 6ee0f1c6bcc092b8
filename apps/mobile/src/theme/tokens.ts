export type Tone = "neutral" | "info" | "progress" | "warning" | "success" | "danger";

interface ToneColors {
  dot: string;
  fill: string;
  text: string;
}

const lightTones: Record<Tone, ToneColors> = {
  neutral: { dot: "#94a3b8", fill: "#f2f3f6", text: "#475569" },
  info: { dot: "#3b82f6", fill: "#e6effe", text: "#1d4ed8" },
  progress: { dot: "#8b5cf6", fill: "#f0ebfe", text: "#6d28d9" },
  warning: { dot: "#f59e0b", fill: "#fef3e0", text: "#92400e" },
  success: { dot: "#10b981", fill: "#e1f6ef", text: "#047857" },
  danger: { dot: "#ef4444", fill: "#fde8e8", text: "#b91c1c" },
};

const darkTones: Record<Tone, ToneColors> = {
  neutral: { dot: "#94a3b8", fill: "#334155", text: "#e2e8f0" },
  info: { dot: "#60a5fa", fill: "#1e3a66", text: "#bfdbfe" },
  progress: { dot: "#a78bfa", fill: "#372f66", text: "#ddd6fe" },
  warning: { dot: "#fbbf24", fill: "#4a3a1a", text: "#fde68a" },
  success: { dot: "#34d399", fill: "#16453d", text: "#a7f3d0" },
  danger: { dot: "#f87171", fill: "#54262e", text: "#fca5a5" },
};

const lightColors = {
  primary: "#1e3a5f",
  onPrimary: "#ffffff",
  primaryTint: "#eff6ff",
  accent: "#f59e0b",
  onAccent: "#1e293b",
  header: "#1e3a5f",
  onHeader: "#ffffff",
  onHeaderSecondary: "#cbd5e1",
  page: "#f8fafc",
  card: "#ffffff",
  inset: "#f1f5f9",
  border: "#e2e8f0",
  inputBorder: "#7c8ba1",
  text: "#1e293b",
  textSecondary: "#475569",
  backdrop: "#0f172a99",
  tones: lightTones,
};

export type Colors = typeof lightColors;

const darkColors: Colors = {
  ...lightColors,
  primary: "#7ba8de",
  onPrimary: "#0f172a",
  primaryTint: "#1e3a5f",
  accent: "#fbbf24",
  header: "#172a45",
  page: "#0f172a",
  card: "#1e293b",
  inset: "#334155",
  border: "#475569",
  inputBorder: "#94a3b8",
  text: "#f1f5f9",
  textSecondary: "#cbd5e1",
  backdrop: "#000000b3",
  tones: darkTones,
};

export const COLORS_BY_SCHEME = { light: lightColors, dark: darkColors };
export type ColorScheme = keyof typeof COLORS_BY_SCHEME;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };
export const radius = { badge: 6, card: 8, field: 10, toast: 12, sheet: 20, round: 999 };

export const typography = {
  display: { fontSize: 30, lineHeight: 36, fontWeight: "700" },
  title: { fontSize: 20, lineHeight: 26, fontWeight: "700" },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: "600" },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: "600" },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: "600" },
  small: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: "600" },
  section: { fontSize: 12, lineHeight: 16, fontWeight: "700", letterSpacing: 0.6, textTransform: "uppercase" },
} as const;

export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 48;
export const HEADER_HEIGHT = 56;
export const MAX_CONTENT_WIDTH = 720;
export const MIN_TABLET_SIDE = 600;
export const PRESSED_OPACITY = 0.65;
