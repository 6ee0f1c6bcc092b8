import { findModule, getObligation } from "@ottempera/domain";

import { NEW_ADMIN_EMAIL, TEST_EMAIL_BY_ROLE } from "../../logins";
import type { Driver, Scene } from "../driver";

function getModuleName({ language }: Driver, moduleKey: string): string {
  return findModule(moduleKey)?.name[language] ?? moduleKey;
}

function openModule(driver: Driver, moduleKey: string): Promise<void> {
  return driver.openDrawerEntry(getModuleName(driver, moduleKey));
}

function toggleModule(driver: Driver, moduleKey: string): Promise<void> {
  return driver.page.getByRole("switch", { name: getModuleName(driver, moduleKey) }).click();
}

function pressObligation({ language, pressControl }: Driver, obligationKey: string): Promise<void> {
  return pressControl(getObligation(obligationKey).title[language]);
}

/** The obligation's activities share its title, and come before it on the screen. */
function openObligation({ page, language }: Driver, obligationKey: string): Promise<void> {
  return page
    .getByRole("button", { name: getObligation(obligationKey).title[language] })
    .last()
    .click();
}

export const moduleScenes: Record<string, Scene> = {
  async "modules-new-organization"(driver) {
    const { t, signIn, openDrawerEntry, pressControl, saveScreenshot } = driver;
    await signIn(NEW_ADMIN_EMAIL);
    await openDrawerEntry(t("navigation.modules"));
    await toggleModule(driver, "fire_safety");
    await saveScreenshot("list");
    await openModule(driver, "fire_safety");
    await saveScreenshot("home");
    await pressControl(t("modules.tool.certificates"));
    await saveScreenshot("certificates");
    await pressControl(t("modules.certificates.add"));
    await pressObligation(driver, "fire_compliance_renewal");
    await saveScreenshot("no-sites");
  },

  async "modules-obligations"(driver) {
    const { t, signIn, openDrawerEntry, pressControl, saveScreenshot } = driver;
    await signIn(TEST_EMAIL_BY_ROLE.admin);
    await openModule(driver, "fire_safety");
    await saveScreenshot("home");
    await openObligation(driver, "extinguisher_visual_check");
    await saveScreenshot("adopted");
    await pressControl(t("common.back"));
    await openObligation(driver, "extinguisher_overhaul");
    await saveScreenshot("undecided");
    await pressControl(t("modules.adoption.adopt"));
    await saveScreenshot("adoption");
    await openModule(driver, "facilities");
    await openObligation(driver, "asbestos_condition_check");
    await saveScreenshot("excluded");
    await openDrawerEntry(t("navigation.modules"));
    await toggleModule(driver, "facilities");
    await saveScreenshot("disable");
    await pressControl(t("common.cancel"));
    await pressControl(t("modules.alwaysOn"));
    await pressControl(t("modules.tool.standards"));
    await pressControl("ISO 45001");
    await saveScreenshot("standards");
    await pressControl(t("modules.standards.clause", { clause: "8.2" }));
    await saveScreenshot("clause");
  },

  async "modules-certificates"(driver) {
    const { t, signIn, pressControl, saveScreenshot } = driver;
    await signIn(TEST_EMAIL_BY_ROLE.officer);
    await openModule(driver, "environment");
    await pressControl(t("modules.tool.certificates"));
    await pressObligation(driver, "aua_renewal");
    await saveScreenshot("permit");
    await openModule(driver, "fire_safety");
    await pressControl(t("modules.tool.certificates"));
    await saveScreenshot("list");
    await pressControl(`${t("modules.certificates.status.valid")} ·`);
    await pressObligation(driver, "fire_warden_refresher");
    await saveScreenshot("detail");
    await pressControl(t("common.back"));
    await pressControl(t("modules.certificates.add"));
    await pressObligation(driver, "fire_warden_refresher");
    await pressControl(t("modules.adoption.save"));
    await saveScreenshot("add-errors");
  },

  async "modules-certificate-renewal"(driver) {
    const { t, page, signIn, pressControl, enterText, saveScreenshot } = driver;
    await signIn(TEST_EMAIL_BY_ROLE.officer);
    await openModule(driver, "fire_safety");
    await pressControl(t("modules.tool.certificates"));
    await pressObligation(driver, "fire_warden_refresher");
    await pressControl(t("modules.certificates.record"));
    await pressControl(t("common.files.pdf"));
    await page.getByText("document.pdf").waitFor();
    for (const item of getObligation("fire_warden_refresher").checklist) {
      await pressControl(item.it);
    }
    await saveScreenshot("ready");
    await pressControl(t("activities.complete"));
    await pressControl(t("activities.issueDate"));
    await enterText("Date (YYYY-MM-DD)", "2015-01-01");
    await pressControl(t("activities.complete"));
    await saveScreenshot("issue-date");
  },

  async "modules-auditor"(driver) {
    await driver.signIn(TEST_EMAIL_BY_ROLE.auditor);
    await driver.saveScreenshot("dashboard");
    for (const moduleKey of ["health_safety", "environment", "facilities"]) {
      await openModule(driver, moduleKey);
      await driver.saveScreenshot(moduleKey);
    }
  },

  async "modules-operator"(driver) {
    await driver.signIn(TEST_EMAIL_BY_ROLE.operator);
    await openModule(driver, "fire_safety");
    await driver.saveScreenshot("home");
  },
};
