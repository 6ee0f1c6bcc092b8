import { findModule } from "@ottempera/domain";

import { TEST_EMAIL_BY_ROLE } from "../../logins";
import type { Driver, Scene } from "../driver";

async function scanCode({ page, t }: Driver, code: string): Promise<void> {
  await page.getByRole("button", { name: t("field.scanner.torchOn") }).click({ trial: true });
  await page.evaluate((data) => preview.adapters.camera.emitBarcode({ type: "code128", data }), code);
}

export const fieldScenes: Record<string, Scene> = {
  async "field-sites"({ t, signIn, openDrawerEntry, pressControl, enterText, saveScreenshot }) {
    await signIn(TEST_EMAIL_BY_ROLE.officer);
    await openDrawerEntry(t("navigation.sites"));
    await saveScreenshot("list");
    await pressControl("Stabilimento di Forlì");
    await saveScreenshot("detail");
    await pressControl(t("common.moreActions"));
    await pressControl(t("common.edit"));
    await pressControl(t("field.site.useMyLocation"));
    await saveScreenshot("form");
    await pressControl(t("common.save"));
    await pressControl(t("field.asset.new"));
    await pressControl(t("field.scanner.scanCode"));
    await saveScreenshot("code-scanner");
    await pressControl(t("common.close"));
    await enterText(t("field.asset.code"), "fo-est-001");
    await pressControl(t("field.asset.category"));
    await pressControl(t("field.asset.otherCategory"));
    await enterText(t("field.asset.category"), "Compressore");
    await pressControl(t("common.save"));
    await saveScreenshot("duplicate-code");
  },

  async "field-assets"({ t, page, signIn, openDrawerEntry, pressControl, enterText, setAirplaneMode, saveScreenshot }) {
    await signIn(TEST_EMAIL_BY_ROLE.operator);
    await openDrawerEntry(t("navigation.assets"));
    await saveScreenshot("list");
    await enterText(t("common.search"), "est-021");
    await pressControl("FO-EST-021");
    await saveScreenshot("detail");
    await pressControl("Vernice scrostata");
    await saveScreenshot("earlier-survey");
    await pressControl(t("common.back"));
    await setAirplaneMode(true);
    await pressControl(t("field.survey.new"));
    await pressControl(t("values.status.fair"));
    await enterText(t("field.survey.notes"), "Guarnizione sostituita, da ricontrollare tra una settimana.");
    await pressControl(t("common.files.camera"));
    await page.getByRole("button", { name: /photo\.jpg$/ }).waitFor();
    await saveScreenshot("survey-form");
    await pressControl(t("common.save"));
    await saveScreenshot("detail-offline");
  },

  async "field-scanner"(driver) {
    const { t, page, signIn, pressControl, saveScreenshot } = driver;
    await signIn(TEST_EMAIL_BY_ROLE.operator);
    await pressControl(t("dashboard.scan.title"));
    await saveScreenshot("camera");
    await scanCode(driver, "8001234567897");
    await saveScreenshot("unknown-code");
    await pressControl(t("field.scanner.scanAgain"));
    await pressControl(t("common.back"));
    await page.evaluate(() => preview.adapters.camera.setPermission(false));
    await pressControl(t("dashboard.scan.title"));
    await saveScreenshot("camera-denied");
    await pressControl(t("field.scanner.typeCode"));
    await saveScreenshot("manual-entry");
  },

  async "field-round"(driver) {
    const { t, language, signIn, openDrawerEntry, pressControl, setAirplaneMode, saveScreenshot } = driver;
    await signIn(TEST_EMAIL_BY_ROLE.operator);
    await openDrawerEntry(findModule("fire_safety")?.name[language] ?? "");
    await pressControl(t("field.round.listTitle"));
    await saveScreenshot("list");
    await pressControl(t("field.round.progress", { recordedCount: 15, assetCount: 24 }));
    await saveScreenshot("activity");
    await setAirplaneMode(true);
    await pressControl(t("field.round.scan"));
    await saveScreenshot("scanner");
    await scanCode(driver, "FO-EST-016");
    await saveScreenshot("answer");
    await pressControl(t("values.status.failed"));
    await pressControl(t("values.status.failed"));
    await saveScreenshot("failure-form");
    await pressControl(t("common.save"));
    await scanCode(driver, "FO-IDR-001");
    await saveScreenshot("other-category");
    await pressControl(t("field.round.remainingCount", { count: 8 }));
    await saveScreenshot("remaining");
    await pressControl("FO-EST-021");
    await saveScreenshot("answer-without-scan");
  },

  async "field-round-finished"({ t, signIn, openDrawerEntry, pressControl, enterText, saveScreenshot }) {
    await signIn(TEST_EMAIL_BY_ROLE.auditor);
    await openDrawerEntry(t("navigation.activities"));
    await pressControl(t("activities.view.done"));
    await enterText(t("common.search"), "estintori");
    await pressControl(new RegExp(`${t("values.status.done")}.*estintori`));
    await saveScreenshot("activity");
    await pressControl(t("field.round.view.recorded"));
    await saveScreenshot("results");
    await pressControl("-EST-001");
    await saveScreenshot("result");
  },
};
