import { NEW_ADMIN_EMAIL, TEST_EMAIL_BY_ROLE } from "../../logins";
import type { Scene } from "../driver";

export const controlScenes: Record<string, Scene> = {
  async "controls-non-conformities"({ t, page, signIn, openDrawerEntry, pressControl, enterText, saveScreenshot }) {
    await signIn(TEST_EMAIL_BY_ROLE.officer);
    await openDrawerEntry(t("navigation.nonConformities"));
    await saveScreenshot("list");
    await pressControl(t("nonConformities.new"));
    await saveScreenshot("form");
    await pressControl(t("common.back"));
    await enterText(t("common.search"), "fusti");
    await pressControl("Fusti di olio");
    await pressControl(t("nonConformities.recordAction"));
    await saveScreenshot("corrective-action");
    await pressControl(t("common.back"));
    await pressControl(t("common.back"));
    await enterText(t("common.search"), "riparo");
    await pressControl("Riparo della pressa");
    await saveScreenshot("detail");
    await pressControl(t("nonConformities.close"));
    await pressControl(t("values.disciplinaryOutcome.sanction_applied"));
    await enterText(t("nonConformities.disciplinaryNote"), "Ammonizione scritta al capoturno.");
    await saveScreenshot("disciplinary-decision");
    await pressControl(t("nonConformities.close"));
    await page.getByText(`${t("nonConformities.closed")} ·`).waitFor();
    await saveScreenshot("closed");
  },

  async "controls-risk-map"({ t, signIn, openDrawerEntry, pressControl, enterText, saveScreenshot }) {
    await signIn(TEST_EMAIL_BY_ROLE.officer);
    await openDrawerEntry(t("navigation.controls"));
    await saveScreenshot("hub");
    await pressControl(t("controls.protocols.title"));
    await saveScreenshot("protocols");
    await pressControl(t("common.back"));
    await pressControl(t("controls.riskMap.title"));
    await saveScreenshot("map");
    for (const status of ["mapped", "not_assessed", "excluded"] as const) {
      await pressControl(t(`controls.riskMap.filter.${status}`));
      await pressControl(/^Art\. /);
      await saveScreenshot(status);
      await pressControl(t("common.back"));
    }
    await enterText(t("common.search"), "xyz");
    await saveScreenshot("no-match");
  },

  async "controls-auditor"({ t, signIn, openDrawerEntry, pressControl, saveScreenshot }) {
    await signIn(TEST_EMAIL_BY_ROLE.auditor);
    await openDrawerEntry(t("navigation.controls"));
    await pressControl(t("controls.feed.title"));
    await saveScreenshot("feed");
    await pressControl(t("common.back"));
    await pressControl(t("controls.export.title"));
    await saveScreenshot("export");
    await pressControl(t("common.back"));
    await pressControl("seconda edizione");
    await saveScreenshot("model-versions");
    await pressControl("seconda edizione");
    await saveScreenshot("model-version");
    await pressControl(/\d+ (su|of) \d+/);
    await saveScreenshot("acknowledgements");
  },

  async "controls-operator"({ t, signIn, openDrawerEntry, pressControl, saveScreenshot }) {
    await signIn(TEST_EMAIL_BY_ROLE.operator);
    await openDrawerEntry(t("navigation.controls"));
    await saveScreenshot("hub");
    await pressControl(t("controls.model.read"));
    await saveScreenshot("model-version");
    await pressControl(t("common.back"));
    await pressControl(t("controls.whistleblowing.title"));
    await saveScreenshot("whistleblowing");
  },

  async "controls-new-organization"({ t, signIn, openDrawerEntry, pressControl, saveScreenshot }) {
    await signIn(NEW_ADMIN_EMAIL);
    await openDrawerEntry(t("navigation.controls"));
    await saveScreenshot("hub");
    await pressControl(t("controls.gaps.noChannel"));
    await saveScreenshot("channel-form");
    await pressControl(t("common.back"));
    await pressControl(t("controls.protocols.title"));
    await saveScreenshot("no-protocols");
    await pressControl(t("common.back"));
    await pressControl(t("controls.feed.title"));
    await saveScreenshot("empty-feed");
    await pressControl(t("common.back"));
    await pressControl(t("controls.gaps.noModel"));
    await saveScreenshot("no-model");
    await pressControl(t("controls.model.new"));
    await pressControl(t("common.save"));
    await saveScreenshot("model-form");
  },
};
