// Makes the browser draw what a phone draws, where react-native-web differs.
import { Dimensions } from "react-native";

function addStyleSheet(css: string): void {
  document.head.append(Object.assign(document.createElement("style"), { textContent: css }));
}

/** A phone draws no focus outline, and applies `thumbColor` to a switch that is on too. */
export function applyNativeControlStyles(): void {
  addStyleSheet(`
    input, textarea { outline: none; }
    div:has(+ input[role="switch"]) { background-color: white !important; }
  `);
}

/** Imitates the system's text size. Icons keep their size, and the header and the chart keep their limits. */
export function applyFontScale(fontScale: number): void {
  addStyleSheet(`
    [dir="auto"]:not([aria-hidden]) { zoom: ${fontScale}; }
    [role="banner"] [dir="auto"]:not([aria-hidden]) { zoom: min(${fontScale}, 1.4); }
    [role="img"] [dir="auto"]:not([aria-hidden]) { zoom: min(${fontScale}, 1.3); }
  `);
  Dimensions.get("window").fontScale = fontScale;
  Dimensions.addEventListener("change", ({ window }) => Object.assign(window, { fontScale }));
}
