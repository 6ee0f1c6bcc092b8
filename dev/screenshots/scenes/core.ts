import { CONSULTANT_EMAIL, NEW_ADMIN_EMAIL, TEST_EMAIL_BY_ROLE } from "../../logins";
import type { Scene } from "../driver";

export const coreScenes: Record<string, Scene> = {
  async "core-sign-in"({ t, pressControl, signIn, saveScreenshot }) {
    await pressControl(t("auth.showPassword"));
    await saveScreenshot("empty");
    await pressControl(t("auth.serverAddress"));
    await pressControl(t("auth.signIn"));
    await saveScreenshot("errors");
    await signIn(CONSULTANT_EMAIL);
    await saveScreenshot("organization-picker");
  },

  async "core-new-organization"({ t, signIn, openDrawerEntry, saveScreenshot }) {
    await signIn(NEW_ADMIN_EMAIL);
    await saveScreenshot("dashboard");
    await openDrawerEntry(t("navigation.activities"));
    await saveScreenshot("activities");
  },

  async "core-activities"({ t, page, signIn, openDrawerEntry, pressControl, enterText, saveScreenshot }) {
    await signIn(TEST_EMAIL_BY_ROLE.admin);
    await saveScreenshot("dashboard");
    const menuButton = page.getByRole("button", { name: t("common.openMenu") });
    if (await menuButton.isVisible()) {
      await menuButton.click();
      await saveScreenshot("drawer");
    }
    await openDrawerEntry(t("navigation.activities"));
    await saveScreenshot("list");
    await enterText(t("common.search"), "zzz");
    await saveScreenshot("no-match");
    await enterText(t("common.search"), "cassetta");
    await pressControl("cassetta di primo soccorso");
    await pressControl("Contenuto completo");
    await pressControl(t("common.files.camera"));
    await page.getByRole("button", { name: /\.jpg$/ }).waitFor();
    await pressControl(t("common.files.pdf"));
    await page.getByText("document.pdf").waitFor();
    await saveScreenshot("detail");
    await pressControl(t("common.moreActions"));
    await saveScreenshot("menu");
    await pressControl(t("common.edit"));
    await saveScreenshot("form");
    await pressControl(t("activities.assignee"));
    await saveScreenshot("select");
    await pressControl("Giulia Conti");
    await pressControl(t("common.back"));
    await saveScreenshot("leave-form");
    await pressControl(t("common.discard"));
    await pressControl(t("activities.checklist.outcome", { item: "Nessun prodotto scaduto" }));
    await pressControl(t("values.status.failed"));
    await page.getByText(t("activities.checklist.progress", { checkedCount: 2, itemCount: 3 })).waitFor();
    await pressControl(t("activities.complete"));
    await saveScreenshot("confirm-completion");
    await pressControl(t("activities.complete"));
    await page.getByRole("button", { name: /^NC-/ }).waitFor();
    await saveScreenshot("completed");
  },

  async "core-loading"({ t, page, signIn, openDrawerEntry, saveScreenshot }) {
    await signIn(TEST_EMAIL_BY_ROLE.auditor);
    await page.route(/\/audit-events/, () => undefined);
    await openDrawerEntry(t("navigation.auditLog"));
    await saveScreenshot("audit-log", "loading");
  },

  async "core-history"({ t, signIn, openDrawerEntry, pressControl, setAirplaneMode, saveScreenshot }) {
    await signIn(TEST_EMAIL_BY_ROLE.operator);
    await saveScreenshot("operator-dashboard");
    await openDrawerEntry(t("navigation.activities"));
    await pressControl(t("activities.view.done"));
    await saveScreenshot("done");
    await pressControl(t("activities.history.title"));
    await saveScreenshot("year");
    await setAirplaneMode(true);
    await pressControl(t("activities.history.previousYear"));
    await saveScreenshot("offline");
  },
};
