import { screen, waitFor } from "@testing-library/react-native";

import { SAMPLE_JPEG_BYTES } from "../../dev/fakes/device/sampleFiles";
import { enterText, openAppAs, openDrawerEntry, pressControl } from "../support/app";
import { createCompany } from "../support/company";
import { fetchItems, postSurvey } from "../support/field";
import { createAsset } from "../support/records";
import { openSurveyForm } from "../support/surveyForm";

let company;
let asset;

beforeEach(async () => {
  company = await createCompany({ now: "2027-01-15T09:00:00Z" });
  asset = await createAsset(company, { code: "EXT-001" });
});

async function openAssetAs(member) {
  const phone = await openAppAs(company, member);
  await openDrawerEntry("Assets");
  await pressControl("EXT-001");
  return phone;
}

async function startSurvey() {
  await openSurveyForm("New survey");
  await pressControl("Fair");
}

async function addPhoto(phone, source, fileName) {
  phone.adapters.mediaPicker.queueFiles([{ fileName, bytes: SAMPLE_JPEG_BYTES }]);
  await pressControl(source);
  await screen.findByLabelText(`Open ${fileName}`);
}

async function waitForServerItems(path, expectedItems) {
  await waitFor(async () => expect(await fetchItems(company, path)).toMatchObject(expectedItems));
}

it("counts an offline survey with two photos as one change and sends it on reconnecting", async () => {
  const phone = await openAssetAs(company.operator);
  await phone.setAirplaneMode(true);
  await startSurvey();
  await addPhoto(phone, "Camera", "front.jpg");
  await addPhoto(phone, "Camera", "gauge.jpg");

  await pressControl("Save");
  expect(await screen.findByText("Offline — 1 changes pending")).toBeVisible();
  await phone.setAirplaneMode(false);

  await waitForServerItems("/surveys", [{ condition: "fair", lat: 45.4642, lon: 9.19 }]);
  await waitForServerItems(`/assets/${asset.id}/photos`, [{ mime: "image/jpeg" }, { mime: "image/jpeg" }]);
  await waitFor(() => expect(screen.queryByText(/changes pending/)).not.toBeOnTheScreen());
});

it("keeps the gallery and links to the settings when the camera is denied", async () => {
  const phone = await openAssetAs(company.operator);
  phone.adapters.mediaPicker.setCameraPermission(false);
  await startSurvey();

  await pressControl("Camera");
  await addPhoto(phone, "Gallery", "front.jpg");
  await pressControl("Open system settings");

  expect(screen.getByText(/^Camera access is off/)).toBeVisible();
  expect(phone.adapters.system.getSettingsOpenCount()).toBe(1);
});

it.each([
  ["permission_denied", /^Location access is off/],
  ["pending", /^Finding your location/],
])("saves a survey without coordinates when the location is %s", async (locationResult, expectedHint) => {
  const phone = await openAssetAs(company.operator);
  phone.adapters.location.setResult(locationResult);
  await startSurvey();
  await screen.findByText(expectedHint);

  await pressControl("Save");

  await waitForServerItems("/surveys", [{ condition: "fair", lat: null, lon: null }]);
});

it("restores the draft and its photos after the process dies behind the camera", async () => {
  const phone = await openAssetAs(company.operator);
  await startSurvey();
  await enterText("Notes", "Rust on the bracket");
  await addPhoto(phone, "Camera", "front.jpg");
  jest.spyOn(phone.adapters.mediaPicker, "takePhoto").mockReturnValue(new Promise(() => {}));
  await pressControl("Camera");
  phone.adapters.mediaPicker.setPendingPhotos([{ fileName: "gauge.jpg", bytes: SAMPLE_JPEG_BYTES }]);

  await phone.restartApp();
  await screen.findByLabelText("Open gauge.jpg");
  await pressControl("Save");

  await waitForServerItems("/surveys", [{ condition: "fair", notes: "Rust on the bracket" }]);
  await waitForServerItems(`/assets/${asset.id}/photos`, [{ mime: "image/jpeg" }, { mime: "image/jpeg" }]);
});

it("opens a superseded survey and its photo from the server", async () => {
  const fields = { condition: "fair", notes: "Faded label", takenAt: "2026-07-01T08:00:00Z", lat: 44.5, lon: 12.25 };
  const { body: survey } = await postSurvey(company.operator, asset, fields);
  await company.operator.uploadAttachment("survey", survey.id, { bytes: SAMPLE_JPEG_BYTES, fileName: "label.jpg" });
  await postSurvey(company.operator, asset, { condition: "good" });
  await openAssetAs(company.auditor);

  await pressControl("1 Jul 2026, 10:00");

  expect(await screen.findByText("44.500000, 12.250000")).toBeVisible();
  expect(await screen.findByLabelText("Open label.jpg")).toBeVisible();
});

it("offers an auditor no way to change an asset", async () => {
  await openAssetAs(company.auditor);
  await screen.findByText("No surveys yet.");

  await pressControl("More actions");

  expect(await screen.findByText("History")).toBeOnTheScreen();
  expect(screen.queryByText(/^(New survey|Edit|Archive)$/, { includeHiddenElements: true })).not.toBeOnTheScreen();
});
