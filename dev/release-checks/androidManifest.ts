// Covers the manifests of the app and its npm packages. Those of Maven dependencies merge only in a Gradle build.
import assert from "node:assert/strict";
import { existsSync } from "node:fs";
import path from "node:path";

import configPlugins from "expo/config-plugins";

import { runExpo } from "./expoCli";
import { MOBILE_DIRECTORY } from "./paths";

const EXPECTED_PERMISSIONS = [
  "android.permission.ACCESS_COARSE_LOCATION",
  "android.permission.ACCESS_FINE_LOCATION",
  "android.permission.ACCESS_NETWORK_STATE",
  "android.permission.ACCESS_WIFI_STATE",
  "android.permission.CAMERA",
  "android.permission.INTERNET",
  "android.permission.POST_NOTIFICATIONS",
  "android.permission.RECEIVE_BOOT_COMPLETED",
  "android.permission.VIBRATE",
];

const MANIFEST_PATH = "src/main/AndroidManifest.xml";

const { getMainApplicationOrThrow, readAndroidManifestAsync } = configPlugins.AndroidConfig.Manifest;

interface ExpoModules {
  modules: { projects: { sourceDir: string }[] }[];
}

interface ReactNativeModules {
  dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
}

function runAutolinking(command: string): unknown {
  return JSON.parse(runExpo("autolinking", [command, "--platform", "android", "--json"], MOBILE_DIRECTORY));
}

function listLibraryManifestPaths(): string[] {
  const { modules } = runAutolinking("resolve") as ExpoModules;
  const { dependencies } = runAutolinking("react-native-config") as ReactNativeModules;
  const projects = [
    ...modules.flatMap((expoModule) => expoModule.projects),
    ...Object.values(dependencies).map((dependency) => dependency.platforms.android),
  ];
  return projects.map((project) => path.join(project.sourceDir, MANIFEST_PATH)).filter(existsSync);
}

export async function checkAndroidManifest(projectDirectory: string): Promise<void> {
  const appManifest = await readAndroidManifestAsync(path.join(projectDirectory, "android/app", MANIFEST_PATH));
  const libraryManifests = await Promise.all(listLibraryManifestPaths().map(readAndroidManifestAsync));

  const permissions = new Set(
    [appManifest, ...libraryManifests]
      .flatMap(({ manifest }) => manifest["uses-permission"] ?? [])
      .map((element) => element.$["android:name"]),
  );
  for (const element of appManifest.manifest["uses-permission"] ?? []) {
    if (element.$["tools:node"] === "remove") {
      permissions.delete(element.$["android:name"]);
    }
  }

  assert.deepEqual(
    {
      permissions: [...permissions].sort(),
      allowBackup: getMainApplicationOrThrow(appManifest).$["android:allowBackup"],
    },
    { permissions: EXPECTED_PERMISSIONS, allowBackup: "false" },
  );
}
