import { screen, waitFor } from "@testing-library/react-native";

import { openAppAs, openDrawerEntry, pressControl, selectOption, setSwitch } from "../support/app";
import { createCompany } from "../support/company";
import { listStoredRecords, readSample } from "../support/imports";
import { createAsset, createSite } from "../support/records";

let company;

beforeEach(async () => {
  company = await createCompany();
});

async function pickAssetFile(bytes) {
  const phone = await openAppAs(company, company.officer);
  await openDrawerEntry("Import and export");
  phone.adapters.mediaPicker.queueFiles([{ fileName: "assets.csv", bytes }]);
  await pressControl("Import assets");
}

async function readSharedText({ adapters }) {
  await waitFor(() => expect(adapters.system.sharedFiles).toHaveLength(1));
  return Buffer.from(adapters.downloads.readBytes(adapters.system.sharedFiles[0].uri)).toString();
}

it("imports a file with errors only once the user skips those rows", async () => {
  await pickAssetFile(readSample("assets"));
  await pressControl("Show preview");
  await screen.findByText("Row 5 · Matricola");

  await pressControl("Import");
  expect(await screen.findByRole("alert")).toHaveTextContent(/Correct the rows with errors/);
  await setSwitch("Skip the row with errors", true);
  await pressControl("Import");

  await screen.findByLabelText("Created: 3");
  expect(await listStoredRecords(company, "assets")).toHaveLength(3);
});

it("imports with joined columns, a fixed site and a matched value", async () => {
  const site = await createSite(company);
  await pickAssetFile(Buffer.from("Codice;Tipo;Stato;Piano;Locale\nA1;Estintore;Rotto;Terra;Mensa"));

  await selectOption("Site", "Choose one value for every row");
  await pressControl("North plant");
  await selectOption("Position", "Choose or join columns");
  await pressControl("Locale");
  await pressControl("Piano");
  await pressControl("Done");
  await pressControl("Show preview");
  await selectOption("Condition: choose what it means", "Poor");
  await pressControl("Show preview");
  await screen.findByLabelText("To create: 1");
  await pressControl("Import");

  await screen.findByText("The import is complete.");
  expect(await listStoredRecords(company, "assets")).toMatchObject([
    { siteId: site.id, position: "Mensa Terra", condition: "poor" },
  ]);
});

it("asks before leaving a changed mapping", async () => {
  await pickAssetFile(readSample("assets"));
  await selectOption("Position", "Do not import this field");

  await pressControl("Back");

  expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
});

it("tells the user to save a workbook as CSV", async () => {
  await pickAssetFile(Buffer.from("504b0304", "hex"));

  expect(await screen.findByText(/save it as CSV/)).toBeOnTheScreen();
});

it("gives an auditor the exports and no import", async () => {
  const phone = await openAppAs(company, company.auditor);
  await openDrawerEntry("Import and export");

  await pressControl("Export people");

  expect(await readSharedText(phone)).toContain("Test auditor,auditor@example.com,Supervisory body");
  expect(screen.queryByText("Import sites")).toBeNull();
});

it.each(["Share labels (PDF)", "Share register (PDF)"])("shares a site's PDF from %s", async (buttonLabel) => {
  await createAsset(company);
  const phone = await openAppAs(company, company.officer);
  await openDrawerEntry("Sites");
  await pressControl("North plant");
  await pressControl("Labels and register");

  await pressControl(buttonLabel);

  expect(await readSharedText(phone)).toMatch(/^%PDF-/);
});
