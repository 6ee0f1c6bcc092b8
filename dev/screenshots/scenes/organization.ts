import { TEST_EMAIL_BY_ROLE } from "../../logins";
import type { Scene } from "../driver";

export const organizationScenes: Record<string, Scene> = {
  async "organization-units"({ t, signIn, openDrawerEntry, pressControl, enterText, saveScreenshot }) {
    await signIn(TEST_EMAIL_BY_ROLE.admin);
    await openDrawerEntry(t("navigation.organization"));
    await saveScreenshot("tree");
    await pressControl("Produzione Forlì");
    await pressControl(t("common.delete"));
    await saveScreenshot("deletion-refused");
    await pressControl(t("organization.units.renameOrMove"));
    await saveScreenshot("unit-form");
    await pressControl(t("common.back"));
    await pressControl(t("organization.details.title"));
    await saveScreenshot("details");
    await pressControl(t("organization.details.timeZone"));
    await enterText(t("common.search"), "rom");
    await saveScreenshot("time-zones");
    await pressControl(t("common.close"));
    await pressControl(t("common.back"));
    await pressControl(t("organization.limits.title"));
    await saveScreenshot("limits");
    await pressControl("Paolo Ferri");
    await saveScreenshot("limit-form");
  },

  async "organization-people"({ t, page, signIn, openDrawerEntry, pressControl, saveScreenshot }) {
    await signIn(TEST_EMAIL_BY_ROLE.admin);
    await openDrawerEntry(t("navigation.organization"));
    await page.getByRole("tab", { name: t("organization.tabs.people") }).click();
    await saveScreenshot("list");
    await pressControl(t("organization.members.invite"));
    await pressControl(t("organization.members.role"));
    await saveScreenshot("roles");
    await pressControl(t("common.close"));
    await saveScreenshot("invitation");
    await pressControl(t("common.back"));
    await pressControl("Giulia Conti");
    await saveScreenshot("detail");
    await pressControl(t("common.moreActions"));
    await pressControl(t("organization.members.deactivate"));
    await saveScreenshot("deactivation");
    await pressControl(t("organization.members.deactivate"));
    await saveScreenshot("reassignment");
  },

  async "organization-audit"({ t, signIn, openDrawerEntry, pressControl, setAirplaneMode, saveScreenshot }) {
    await signIn(TEST_EMAIL_BY_ROLE.auditor);
    await openDrawerEntry(t("navigation.auditLog"));
    await saveScreenshot("log");
    await pressControl(t("audit.verify"));
    await saveScreenshot("verification");
    await pressControl(t("common.close"));
    await pressControl(t("audit.period"));
    await saveScreenshot("period");
    await pressControl(t("common.close"));
    await pressControl(t("audit.recordType"));
    await pressControl(t("values.entityType.member"));
    await saveScreenshot("filtered");
    await pressControl("Irene Valli");
    await saveScreenshot("event");
    await pressControl(t("audit.openRecord"));
    await saveScreenshot("read-only-record");
    await setAirplaneMode(true);
    await pressControl(t("common.moreActions"));
    await pressControl(t("common.history"));
    await saveScreenshot("offline");
  },
};
