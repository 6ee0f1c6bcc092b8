import { fireEvent, screen } from "@testing-library/react-native";

/** The wait starts in the same tick as the press, so the GPS fix cannot arrive outside a wait or an `act`. */
export async function openSurveyForm(buttonLabel) {
  fireEvent.press(await screen.findByLabelText(buttonLabel));
  await screen.findByLabelText("Notes");
}
