import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from "expo-location";

import type { LocationAdapter } from "../location";

export const location: LocationAdapter = {
  async getCoordinates() {
    const permission = await requestForegroundPermissionsAsync();
    if (!permission.granted) {
      return "permission_denied";
    }
    try {
      // Android's settings dialog would otherwise open for every asset of a round.
      const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.High, mayShowUserSettingsDialog: false });
      return { lat: coords.latitude, lon: coords.longitude };
    } catch {
      // The request rejects when location services are off or the provider has no position.
      return "unavailable";
    }
  },
};
