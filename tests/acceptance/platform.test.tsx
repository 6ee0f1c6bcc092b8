import { act, screen, waitFor } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform } from "react-native";

import { enterText, listDrawerEntries, openAppAs, openDrawerEntry, pressControl, selectOption } from "../support/app";
import { updateMemberAsAdmin } from "../support/approvals";
import { createCompany } from "../support/company";
import { fetchItems } from "../support/field";
import { buildChecklistItem, createActivity, createSite } from "../support/records";

let company;
let phone;

beforeEach(async () => {
  company = await createCompany();
  await createSite(company);
  await createActivity(company, { title: "Fire drill", checklistItems: [buildChecklistItem({ text: "Alarm heard" })] });
  phone = await openAppAs(company, company.officer);
});

async function editTitle() {
  await pressControl("Fire drill");
  await selectOption("More actions", "Edit");
  await enterText("Title", "Half-typed title");
}

async function typeCancellationReason() {
  await pressControl("Fire drill");
  await selectOption("More actions", "Cancel activity");
  await enterText("Reason for cancelling", "Plant closed");
}

it("hides the splash screen once it has a screen to show", () => {
  expect(phone.adapters.system.display.isSplashScreenVisible).toBe(false);
});

it("applies the chosen theme to the system's keyboard and pickers", async () => {
  await openDrawerEntry("Settings");

  await selectOption("Theme", "Dark");

  await waitFor(() => expect(phone.adapters.system.display.theme).toBe("dark"));
});

it("labels a switch with the prop that the native control reads", async () => {
  await openDrawerEntry("Settings");

  expect(await screen.findByLabelText("E-mail digest")).toHaveProp("accessibilityLabel", "E-mail digest");
});

it("hides the screen behind a sheet from screen readers", async () => {
  await typeCancellationReason();

  expect(screen.getByLabelText("Alarm heard", { includeHiddenElements: true })).not.toBeVisible();
});

it("keeps a sheet's text when the user declines to discard it", async () => {
  await typeCancellationReason();

  await selectOption("Close", "Cancel");

  expect(await screen.findByDisplayValue("Plant closed")).toBeOnTheScreen();
});

it("keeps a form's edits when the user declines to leave it by the drawer", async () => {
  await editTitle();

  await openDrawerEntry("Sites");
  await pressControl("Cancel");

  expect(await screen.findByDisplayValue("Half-typed title")).toBeVisible();
});

it("opens the drawer entry once a form's edits are discarded", async () => {
  await editTitle();

  await openDrawerEntry("Sites");
  await pressControl("Discard");

  expect(await screen.findByTestId("screen-SiteList")).toBeVisible();
});

it("stops reopening an interrupted form whose record is no longer available", async () => {
  await editTitle();
  await updateMemberAsAdmin(company, company.officer, { role: "operator" });
  await phone.triggerSync();
  await waitFor(() => expect(listDrawerEntries()).not.toContain("Audit log"));
  await phone.restartApp();
  await screen.findByText("This could not be loaded");
  await pressControl("Back");

  await phone.restartApp();

  expect(await screen.findByText("No activities yet")).toBeVisible();
});

it("blocks the screen until picked photos are stored", async () => {
  phone.adapters.mediaPicker.pickPhotos = () => new Promise(() => undefined);
  await pressControl("Fire drill");

  await pressControl("Gallery");

  expect(screen.getByLabelText("Complete", { includeHiddenElements: true })).not.toBeVisible();
});

describe("after a screen crashes", () => {
  beforeEach(async () => {
    // React logs each error that a boundary catches.
    const errorLog = jest.spyOn(console, "error").mockImplementation(() => undefined);
    await phone.setAirplaneMode(true);
    await pressControl("Fire drill");
    await pressControl("Alarm heard");
    await pressControl("Back");
    phone.adapters.camera.BarcodeView = () => {
      throw new Error("BarcodeView failed to render");
    };
    await pressControl("Scan an asset");
    await screen.findByText("Something went wrong");
    errorLog.mockRestore();
  });

  it("still sends the outbox", async () => {
    await phone.setAirplaneMode(false);

    await waitFor(async () =>
      expect(await fetchItems(company, "/activities")).toMatchObject([{ status: "in_progress" }]),
    );
  });

  it("returns to the app with the change still pending", async () => {
    await pressControl("Try again");

    expect(await screen.findByText("Offline — 1 changes pending")).toBeVisible();
  });
});

if (Platform.OS === "android") {
  describe("the back button", () => {
    const pressBackButton = () => act(async () => DeviceEventEmitter.emit("hardwareBackPress"));

    it("returns from a drawer entry to the Dashboard", async () => {
      await openDrawerEntry("Sites");

      await pressBackButton();

      expect(await screen.findByTestId("screen-Dashboard")).toBeVisible();
    });

    it("asks before it leaves a form with edits", async () => {
      await editTitle();

      await pressBackButton();

      expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
    });

    it("closes a dialog and not the sheet below it", async () => {
      await typeCancellationReason();
      await pressBackButton();
      await screen.findByText("Discard your changes?");

      await pressBackButton();

      expect(await screen.findByDisplayValue("Plant closed")).toBeOnTheScreen();
    });
  });
}
