import { NEW_ADMIN_EMAIL, TEST_EMAIL_BY_ROLE } from "../../logins";
import type { Scene } from "../driver";

const LONG_TITLE =
  "Acquisto di un carrello elevatore elettrico con batteria al litio e contratto di manutenzione quinquennale full service";

export const processScenes: Record<string, Scene> = {
  async "processes-officer"({ t, signIn, openDrawerEntry, pressControl, enterText, saveScreenshot }) {
    await signIn(TEST_EMAIL_BY_ROLE.officer);
    await openDrawerEntry(t("navigation.processes"));
    await saveScreenshot("list");
    for (const [search, name] of [
      ["contributo regionale", "blocked-draft"],
      ["torneo cittadino", "rejected"],
    ] as const) {
      await enterText(t("common.search"), search);
      await pressControl(search);
      await saveScreenshot(name);
      await pressControl(t("common.back"));
    }
    await enterText(t("common.search"), "reparto saldatura");
    await pressControl("reparto saldatura");
    await saveScreenshot("pending");
    await pressControl(t("processes.openRequest"));
    await saveScreenshot("own-request");
  },

  async "processes-form"({ t, signIn, openDrawerEntry, pressControl, enterText, saveScreenshot }) {
    await signIn(NEW_ADMIN_EMAIL);
    await openDrawerEntry(t("navigation.processes"));
    await saveScreenshot("empty-list");
    await pressControl(t("processes.new"));
    await pressControl(t("processes.isoClauses.add"));
    await enterText(t("processes.amountInEuros"), "12.34.5");
    await pressControl(t("common.save"));
    await saveScreenshot("errors");
    await pressControl(t("common.removeItem", { name: t("processes.isoClauses.clause", { number: 1 }) }));
    await enterText(t("processes.amountInEuros"), "");
    await enterText(t("processes.title"), "Registro di carico e scarico");
    await pressControl(t("values.processType.legal_obligation"));
    await pressControl(t("common.save"));
    await saveScreenshot("created");
    await pressControl(t("common.moreActions"));
    await pressControl(t("common.edit"));
    await enterText(t("processes.amountInEuros"), "1.250,50");
    await pressControl(t("common.save"));
    await saveScreenshot("return-to-draft");
  },

  async "processes-sole-admin"({ t, signIn, openDrawerEntry, pressControl, enterText, saveScreenshot }) {
    await signIn(NEW_ADMIN_EMAIL);
    await openDrawerEntry(t("navigation.approvals"));
    await pressControl(t("approvals.new"));
    await enterText(t("processes.title"), LONG_TITLE);
    await pressControl(t("common.save"));
    await saveScreenshot("no-approver");
    await pressControl(t("common.back"));
    await pressControl(t("approvals.delegations.title"));
    await saveScreenshot("no-delegations");
    await pressControl(t("approvals.delegations.new"));
    await saveScreenshot("no-substitute");
  },

  async "processes-templates"({ t, signIn, openDrawerEntry, pressControl, saveScreenshot }) {
    await signIn(TEST_EMAIL_BY_ROLE.admin);
    await openDrawerEntry(t("navigation.templates"));
    await saveScreenshot("list");
    await pressControl("Acquisto di beni");
    await saveScreenshot("form");
    await openDrawerEntry(t("navigation.approvals"));
    await saveScreenshot("empty-inbox");
    await pressControl(t("approvals.view.all"));
    await pressControl("reparto saldatura");
    await pressControl(t("common.moreActions"));
    await pressControl(t("approvals.action.reassign"));
    await saveScreenshot("reassign");
  },

  async "processes-approver"({ t, signIn, openDrawerEntry, pressControl, setAirplaneMode, saveScreenshot }) {
    await signIn(TEST_EMAIL_BY_ROLE.approver);
    await openDrawerEntry(t("navigation.approvals"));
    await saveScreenshot("inbox");
    await pressControl("reparto saldatura");
    await saveScreenshot("request");
    await pressControl(t("approvals.action.reject"));
    await pressControl(t("approvals.action.reject"));
    await saveScreenshot("comment-required");
    await pressControl(t("common.close"));
    await pressControl(t("common.back"));
    await pressControl(t("approvals.delegations.title"));
    await saveScreenshot("delegations");
    await pressControl(t("approvals.delegations.new"));
    await saveScreenshot("delegation-form");
    await setAirplaneMode(true);
    await openDrawerEntry(t("navigation.approvals"));
    await pressControl(t("approvals.view.all"));
    await saveScreenshot("offline");
  },
};
