import { act, waitFor } from "@testing-library/react-native";

/** Holds a label in front of the camera, which reports it five times. */
export async function scanLabel({ adapters: { camera } }, data) {
  await waitFor(() => expect(camera.isMounted()).toBe(true));
  for (let callbackCount = 0; callbackCount < 5; callbackCount += 1) {
    await act(async () => camera.emitBarcode({ type: "code128", data }));
  }
}
