// Drives the rendered app as a user does: by the labels and text on the screen.
import { act, fireEvent, render, screen, waitFor, within } from "@testing-library/react-native";

import { createHardware } from "./device";
import { App } from "../../apps/mobile/src/App";
import { createFakeCamera } from "../../dev/fakes/device/camera";
import { FakeDatePicker } from "../../dev/fakes/device/DatePicker";
import { TEST_PASSWORD } from "../../dev/logins";

/** Returns the queries of the top dialog if one is open, as nothing behind it can be reached. */
function getReachableArea() {
  const dialog = screen.queryAllByTestId("modal-layer").at(-1);
  return dialog ? within(dialog) : screen;
}

/** Waits for the control with this label, or else this text, and presses it. Of several matches it takes the last. */
export async function pressControl(name) {
  const control = await waitFor(
    () => getReachableArea().queryAllByLabelText(name).at(-1) ?? getReachableArea().getAllByText(name).at(-1),
  );
  await act(async () => void fireEvent.press(control));
}

export async function enterText(label, text) {
  const input = await waitFor(() => getReachableArea().getByLabelText(label));
  await act(async () => fireEvent.changeText(input, text));
}

/** Testing Library does not give Android's switch the role, so it is found by its native component. */
export async function setSwitch(label, isOn) {
  const control = await waitFor(() => {
    const nativeSwitch = screen.getAllByLabelText(label).find((element) => element.type.endsWith("Switch"));
    expect(nativeSwitch).toBeDefined();
    return nativeSwitch;
  });
  await act(async () => void fireEvent(control, "valueChange", isOn));
}

export async function selectOption(fieldLabel, optionLabel) {
  await pressControl(fieldLabel);
  await pressControl(optionLabel);
}

export async function selectDate(fieldLabel, date) {
  await pressControl(fieldLabel);
  await enterText("Date (YYYY-MM-DD)", date);
}

/** A closed drawer is hidden from queries, so an assertion that an entry is absent must use this list. */
export function listDrawerEntries() {
  return screen.getAllByRole("menuitem", { includeHiddenElements: true }).map((item) => item.props.accessibilityLabel);
}

export async function openDrawerEntry(name) {
  const entry = await screen.findByRole("menuitem", { name, includeHiddenElements: true });
  await act(async () => void fireEvent.press(entry));
}

export async function signIn({ email }, password = TEST_PASSWORD) {
  await enterText("E-mail", email);
  await enterText("Password", password);
  await pressControl("Sign in");
}

/** Renders the app on a new phone, at the Sign-in screen. */
export async function launchApp(company, hardwareOptions) {
  const hardware = createHardware(company, hardwareOptions);
  const adapters = { ...hardware.adapters, camera: createFakeCamera(), DatePicker: FakeDatePicker };

  async function renderApp() {
    render(<App adapters={adapters} />);
    await act(async () => {});
  }

  await renderApp();
  return {
    adapters,
    transport: hardware.transport,
    setAirplaneMode: (isOn) => act(async () => hardware.setAirplaneMode(isOn)),
    /** Starts a sync, as a change of network does. */
    triggerSync: () => act(async () => adapters.network.setConnected(true)),
    async restartApp() {
      screen.unmount();
      await renderApp();
    },
  };
}

/** Renders the app and signs in as `member`, up to the Dashboard. */
export async function openAppAs(company, member) {
  const phone = await launchApp(company);
  await signIn(member);
  await screen.findByText(/^Last synced/);
  return phone;
}
