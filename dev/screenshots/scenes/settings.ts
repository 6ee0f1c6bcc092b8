import { eq, sql } from "drizzle-orm";

import { activities } from "../../../apps/server/src/models";
import { TEST_EMAIL_BY_ROLE } from "../../logins";
import type { Driver, Scene } from "../driver";

async function openFirstAidActivity({ t, openDrawerEntry, enterText, pressControl }: Driver): Promise<void> {
  await openDrawerEntry(t("navigation.activities"));
  await enterText(t("common.search"), "cassetta");
  await pressControl("cassetta di primo soccorso");
}

export const settingsScenes: Record<string, Scene> = {
  async "settings-preferences"({ t, signIn, openDrawerEntry, pressControl, saveScreenshot }) {
    await signIn(TEST_EMAIL_BY_ROLE.operator);
    await openDrawerEntry(t("navigation.settings"));
    await saveScreenshot("settings");
    await pressControl(t("settings.appearance.theme"));
    await saveScreenshot("theme");
    await pressControl(t("common.close"));
    await pressControl(t("settings.pending.title"));
    await saveScreenshot("nothing-pending");
    await pressControl(t("common.back"));
    await pressControl(t("settings.password.title"));
    await pressControl(t("common.save"));
    await saveScreenshot("password");
  },

  async "settings-attention"(driver) {
    const { t, page, server, signIn, openDrawerEntry, pressControl, enterText, setAirplaneMode, saveScreenshot } =
      driver;
    await page.evaluate(() => {
      preview.adapters.notifications.setPermissionResponse("denied");
      return preview.adapters.notifications.requestPermission("");
    });
    await signIn(TEST_EMAIL_BY_ROLE.officer);
    await setAirplaneMode(true);
    await openFirstAidActivity(driver);
    await pressControl("Contenuto completo");
    await pressControl(t("common.files.camera"));
    await page.getByRole("button", { name: /\.jpg$/ }).waitFor();
    await pressControl(t("common.moreActions"));
    await pressControl(t("common.edit"));
    await enterText(t("activities.title"), "Controllo delle cassette di primo soccorso di reparto");
    await pressControl(t("common.save"));
    await page.getByTestId("screen-ActivityForm").waitFor({ state: "detached" });
    await openDrawerEntry(t("navigation.settings"));
    await saveScreenshot("offline");
    await pressControl(t("settings.pending.title"));
    await saveScreenshot("waiting");

    // Meanwhile someone else edits the activity, and a proxy starts to refuse large uploads.
    server.database
      .update(activities)
      .set({
        title: "Verifica dei presidi di primo soccorso",
        subjectName: "Reparto stampaggio",
        version: sql`${activities.version} + 1`,
      })
      .where(eq(activities.status, "open"))
      .run();
    await page.route("**/attachments", (route) =>
      route.fulfill({ status: 413, headers: { "access-control-allow-origin": "*" } }),
    );
    await page.clock.setSystemTime(Date.now() + 60_000);
    await setAirplaneMode(false);
    await page
      .getByRole("button", { name: t("errors.attachment_too_large") })
      .first()
      .waitFor();
    await saveScreenshot("rejected");
    await pressControl(t("errors.version_conflict"));
    await page.getByRole("alert").waitFor({ state: "detached" });
    await saveScreenshot("conflict");
    await pressControl(t("common.discard"));
    await saveScreenshot("discard");
    await pressControl(t("common.cancel"));
    await pressControl(t("common.back"));
    await pressControl(t("settings.pending.status.held"));
    await saveScreenshot("held-edit");
    await pressControl(t("common.back"));
    await pressControl(t("errors.attachment_too_large"));
    await saveScreenshot("rejected-photo");
  },
};
