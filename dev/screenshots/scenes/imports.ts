import type { ImportEntityType } from "@ottempera/domain";

import { sites } from "../../../apps/server/src/models";
import { TEST_EMAIL_BY_ROLE } from "../../logins";
import type { Driver, Scene } from "../driver";

const ASSET_LINES = [
  "Inventario dei presidi antincendio",
  "Matricola;Tipologia;Stato;Piano;Locale;Fornitore",
  "000123;Estintore;Buono;Piano terra;Ingresso merci;Antincendio Esempio",
  "000124;Estintore;Da revisionare;Piano terra;Officina;Antincendio Esempio",
  "000125;Coperta antifiamma;Discreto;Primo piano;Mensa;",
  "000123;Estintore;Buono;Primo piano;Uffici;Antincendio Esempio",
  "8,00123E+12;Estintore;Buono;Cortile;;",
];

async function pickFile(
  { t, page, pressControl }: Driver,
  entityType: ImportEntityType,
  fileName: string,
  text: string,
): Promise<void> {
  await page.evaluate(
    (file) =>
      preview.adapters.mediaPicker.queueFiles([
        { fileName: file.fileName, bytes: new TextEncoder().encode(file.text) },
      ]),
    { fileName, text },
  );
  await pressControl(t(`imports.importTitle.${entityType}`));
}

export const importScenes: Record<string, Scene> = {
  async "imports-assets"(driver) {
    const { t, page, signIn, openDrawerEntry, pressControl, enterText, saveScreenshot } = driver;
    await signIn(TEST_EMAIL_BY_ROLE.admin);
    await openDrawerEntry(t("navigation.dataTransfer"));
    await saveScreenshot("lists");
    await pickFile(driver, "assets", "Inventario.xlsx", "PK\u0003\u0004");
    await page.getByText(t("imports.failure.read")).waitFor();
    await saveScreenshot("workbook");
    await pressControl(t("imports.failure.chooseAnotherFile"));

    await pickFile(driver, "assets", "Inventario antincendio.csv", ASSET_LINES.join("\r\n"));
    await page.getByText(t("imports.mapping.requiredFields")).waitFor();
    await saveScreenshot("mapping");
    await pressControl(t("imports.mapping.missing"));
    await saveScreenshot("field-actions");
    await pressControl(t("imports.mapping.typeFixedValue"));
    await enterText(t("imports.mapping.fixedValue"), "Deposito di Cesena");
    await pressControl(t("common.save"));
    await pressControl(t("imports.fields.position"));
    await pressControl(t("imports.mapping.chooseColumns"));
    await pressControl("Piano");
    await pressControl("Locale");
    await saveScreenshot("joined-columns");
    await pressControl(t("common.done"));

    await pressControl(t("imports.mapping.showPreview"));
    await page.getByText(t("imports.preview.sampleRows")).waitFor();
    await saveScreenshot("preview");
    await page.getByRole("switch").last().click();
    await pressControl(t("imports.import"));
    await page.getByText(t("imports.result.finished")).waitFor();
    await saveScreenshot("result");
  },

  async "imports-progress"(driver) {
    const { t, page, signIn, openDrawerEntry, saveScreenshot } = driver;
    await signIn(TEST_EMAIL_BY_ROLE.officer);
    await openDrawerEntry(t("navigation.dataTransfer"));
    const lines = Array.from({ length: 30_000 }, (_, index) => `E${index};Estintore;Deposito`);
    await pickFile(driver, "assets", "Beni.csv", ["Codice;Categoria;Sede", ...lines].join("\n"));
    await page
      .getByText(t("imports.progress.checking"))
      .or(page.getByText(t("imports.mapping.requiredFields")))
      .waitFor();
    await saveScreenshot("checking");
  },

  async "imports-auditor"({ t, server, signIn, openDrawerEntry, pressControl, saveScreenshot }) {
    await signIn(TEST_EMAIL_BY_ROLE.auditor);
    await openDrawerEntry(t("navigation.dataTransfer"));
    await saveScreenshot("exports");
    await openDrawerEntry(t("navigation.sites"));
    await pressControl(String(server.database.select().from(sites).get()?.name));
    await pressControl(t("imports.reports.title"));
    await saveScreenshot("site-reports");
  },
};
