import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import path from "node:path";

const EXPECTED_KEYS = [
  "NSCameraUsageDescription",
  "NSLocationWhenInUseUsageDescription",
  "NSPhotoLibraryUsageDescription",
];

const FILE_PATHS = ["Info.plist", "Supporting/en.lproj/InfoPlist.strings", "Supporting/it.lproj/InfoPlist.strings"];

export function checkIosUsageDescriptions(projectDirectory: string): void {
  for (const filePath of FILE_PATHS) {
    const content = readFileSync(path.join(projectDirectory, "ios/Ottempera", filePath), "utf8");
    const keys = content.match(/\w+UsageDescription\w*/g)?.sort();
    assert.deepEqual({ filePath, keys }, { filePath, keys: EXPECTED_KEYS });
  }
}
