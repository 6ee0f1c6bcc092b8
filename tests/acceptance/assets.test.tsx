import { screen, waitFor } from "@testing-library/react-native";

import { enterText, openAppAs, openDrawerEntry, pressControl, selectOption } from "../support/app";
import { createCompany } from "../support/company";
import { createAsset, createSite } from "../support/records";
import { scanLabel } from "../support/scanner";

let company;

beforeEach(async () => {
  company = await createCompany();
  await createAsset(company, { code: "EXT-001", name: "Hall extinguisher" });
});

async function openScanner() {
  const phone = await openAppAs(company, company.operator);
  await pressControl("Scan an asset");
  return phone;
}

async function waitForServerRecord(collection, expectedFields) {
  await waitFor(async () =>
    expect((await company.officer.pullChanges()).records[collection]).toContainEqual(
      expect.objectContaining(expectedFields),
    ),
  );
}

describe("the scanner", () => {
  it("opens the asset offline and unmounts the camera", async () => {
    const phone = await openScanner();
    await phone.setAirplaneMode(true);

    await scanLabel(phone, "ext-001");

    expect(await screen.findByText("Hall extinguisher")).toBeVisible();
    expect(phone.adapters.camera.isMounted()).toBe(false);
  });

  it("navigates once for each visit although a label fires five callbacks", async () => {
    const phone = await openScanner();
    const playHaptic = jest.spyOn(phone.adapters.system, "playHaptic");

    for (const expectedReadCount of [1, 2]) {
      await scanLabel(phone, "EXT-001");
      await screen.findByText("No surveys yet.");
      await pressControl("Back");

      expect(await screen.findByLabelText("Type the code")).toBeVisible();
      expect(playHaptic).toHaveBeenCalledTimes(expectedReadCount);
    }
  });

  it("offers the choice when several sites have the code", async () => {
    const depot = await createSite(company, { name: "Depot" });
    await createAsset(company, { siteId: depot.id, code: "EXT-001", name: "Dock extinguisher" });

    await scanLabel(await openScanner(), "EXT-001");
    await pressControl("Depot");

    expect(await screen.findByText("Dock extinguisher")).toBeVisible();
  });

  it("creates an asset from an unknown code, in a category of the user's own", async () => {
    await scanLabel(await openScanner(), "00042");

    await pressControl("Create this asset");
    await selectOption("Category", "Another category…");
    await enterText("Category", "Pallet rack");
    await pressControl("Save");

    await waitForServerRecord("assets", { code: "00042", category: "Pallet rack" });
  });

  it("keeps manual entry and shows the settings hint when the camera is denied", async () => {
    const phone = await openAppAs(company, company.operator);
    phone.adapters.camera.setPermission(false);
    await pressControl("Scan an asset");
    await screen.findByLabelText("Open system settings");

    await pressControl("Type the code");
    await enterText("Code", "ext-001");
    await pressControl("Find asset");

    expect(await screen.findByText("Hall extinguisher")).toBeVisible();
  });
});

it("refuses a scanned duplicate code and keeps the rest of the form", async () => {
  const phone = await openAppAs(company, company.operator);
  await openDrawerEntry("Assets");
  await pressControl("New asset");
  await enterText("Name", "Spare");
  await selectOption("Category", "Fire extinguisher");
  await pressControl("Scan the code");
  await scanLabel(phone, "ext-001");

  await pressControl("Save");

  expect(await screen.findByRole("alert")).toHaveTextContent(/Another asset at this site has the code EXT-001\./);
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Spare");
});

it("creates a site at the phone's location", async () => {
  await openAppAs(company, company.operator);
  await openDrawerEntry("Sites");
  await pressControl("New site");

  await enterText("Name", "Depot");
  await pressControl("Use my location");
  await pressControl("Save");

  await waitForServerRecord("sites", { name: "Depot", lat: 45.4642, lon: 9.19 });
});
