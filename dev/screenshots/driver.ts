import { join } from "node:path";

import type { Language } from "@ottempera/domain";
import type { TFunction } from "i18next";
import type { Locator, Page } from "playwright-core";

import { createI18n } from "../../apps/mobile/src/locales/i18n";
import type { InMemoryApi } from "../fakes/inMemoryApi";
import { TEST_PASSWORD } from "../logins";

/** Lets the drawer, sheet and toast animations end. */
const ANIMATION_DURATION_MS = 400;

/** Operates the preview as a user does, in the variant's language. */
export interface Driver {
  page: Page;
  /** This scene's own copy of the demo data. */
  server: InMemoryApi;
  language: Language;
  t: TFunction;
  /** Presses the first control whose accessible name or text contains `name`, in the top dialog if one is open. */
  pressControl: (name: string | RegExp) => Promise<void>;
  enterText: (label: string, text: string) => Promise<void>;
  openDrawerEntry: (label: string) => Promise<void>;
  signIn: (email: string) => Promise<void>;
  setAirplaneMode: (isOn: boolean) => Promise<void>;
  /** Saves the screen once it is in `state`, at the height that shows its scrolling content. */
  saveScreenshot: (name: string, state?: "loaded" | "loading") => Promise<void>;
}

export type Scene = (driver: Driver) => Promise<void>;

interface DriverOptions extends Pick<Driver, "page" | "server" | "language"> {
  outputDirectory: string;
  fileNamePrefix: string;
  /** Receives the route of every screenshot. */
  capturedRouteNames: Set<string>;
}

function getReachableArea(page: Page): Locator {
  return page.locator("body, [role=dialog]").last();
}

/** Extends the viewport by the hidden part of the content, up to twice its height, for the duration of the capture. */
async function captureWholeScreen(page: Page, path: string): Promise<void> {
  const viewport = page.viewportSize() ?? { width: 0, height: 0 };
  const overflows = await page
    .locator("[data-testid^=screen-]:visible, [role=dialog]")
    .last()
    .locator("div")
    .evaluateAll((elements) =>
      elements
        .filter((element) => getComputedStyle(element).overflowY === "auto")
        .map((element) => element.scrollHeight - element.clientHeight),
    );
  const hiddenHeight = Math.min(viewport.height, Math.max(0, ...overflows));
  if (hiddenHeight > 0) {
    await page.setViewportSize({ ...viewport, height: viewport.height + hiddenHeight });
    await page.waitForTimeout(ANIMATION_DURATION_MS);
  }
  await page.screenshot({ path });
  await page.setViewportSize(viewport);
}

export function createDriver({
  page,
  server,
  language,
  outputDirectory,
  fileNamePrefix,
  capturedRouteNames,
}: DriverOptions): Driver {
  const { t } = createI18n(language);
  const visibleScreen = page.locator("[data-testid^=screen-]:visible");
  let screenshotCount = 0;

  const driver: Driver = {
    page,
    server,
    language,
    t,
    async pressControl(name) {
      const area = getReachableArea(page);
      const exactMatch = area.getByRole("button", { name, exact: true });
      const anyMatch = area
        .getByRole("button", { name })
        .or(area.locator("label:visible", { hasText: name }))
        .first();
      await anyMatch.waitFor();
      await ((await exactMatch.count()) > 0 ? exactMatch.first() : anyMatch).click();
    },
    enterText: (label, text) => getReachableArea(page).getByRole("textbox", { name: label, exact: true }).fill(text),
    async openDrawerEntry(label) {
      await visibleScreen.waitFor();
      // The entry is pressed directly, so a scene can leave a nested screen without going back first.
      await page.getByRole("menuitem", { name: label, exact: true, includeHidden: true }).dispatchEvent("click");
    },
    async signIn(email) {
      await driver.enterText(t("auth.email"), email);
      await driver.enterText(t("auth.password"), TEST_PASSWORD);
      await driver.pressControl(t("auth.signIn"));
      await visibleScreen.or(page.getByText(t("auth.chooseOrganization"))).waitFor();
    },
    async setAirplaneMode(isOn) {
      const apiPattern = `${server.app.listeningOrigin}/**`;
      await (isOn ? page.route(apiPattern, (route) => route.abort()) : page.unroute(apiPattern));
      await page.evaluate((isConnected) => preview.adapters.network.setConnected(isConnected), !isOn);
    },
    async saveScreenshot(name, state = "loaded") {
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page
        .locator("[aria-busy=true]:visible")
        .first()
        .waitFor({ state: state === "loading" ? "attached" : "detached" });
      screenshotCount += 1;
      await captureWholeScreen(
        page,
        join(outputDirectory, `${fileNamePrefix}-${String(screenshotCount).padStart(2, "0")}-${name}.png`),
      );
      const testIds = await visibleScreen.evaluateAll((elements) =>
        elements.map((element) => element.dataset.testid ?? ""),
      );
      testIds.forEach((testId) => capturedRouteNames.add(testId.replace("screen-", "")));
    },
  };
  return driver;
}
