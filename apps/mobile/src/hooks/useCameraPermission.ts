import { useEffect, useRef, useState } from "react";
import { AppState } from "react-native";

import { useAdapters } from "./useRuntime";

interface CameraPermission {
  /** Null until the system has answered. */
  isGranted: boolean | null;
  openSettings: () => Promise<void>;
}

/** Asks for the camera on mount, and again on the return from the system settings. */
export function useCameraPermission(): CameraPermission {
  const { camera, system } = useAdapters();
  const [isGranted, setIsGranted] = useState<boolean | null>(null);
  const isInSettingsRef = useRef(false);

  useEffect(() => {
    void camera.requestPermission().then(setIsGranted);
    // Android's permission prompt also pauses the app, so asking on every return to the foreground would loop.
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active" && isInSettingsRef.current) {
        isInSettingsRef.current = false;
        void camera.requestPermission().then(setIsGranted);
      }
    });
    return () => subscription.remove();
  }, [camera]);

  return {
    isGranted,
    openSettings() {
      isInSettingsRef.current = true;
      return system.openSettings();
    },
  };
}
