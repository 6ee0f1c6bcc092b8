// Verifies the permissions and the contents of a release. Run `npm run build` first.
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { checkAndroidManifest } from "./androidManifest";
import { checkIosUsageDescriptions } from "./iosUsageDescriptions";
import { checkMobileBundles } from "./mobileBundles";
import { generateNativeProjects } from "./nativeProjects";
import { SERVER_OUTPUT_DIRECTORY } from "./paths";
import { checkServerBundle } from "./serverBundle";

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), "ottempera-release-"));
try {
  const projectDirectory = generateNativeProjects(temporaryDirectory);
  await checkAndroidManifest(projectDirectory);
  console.log("Passed: Android manifest");
  checkIosUsageDescriptions(projectDirectory);
  console.log("Passed: iOS usage descriptions");
  checkServerBundle(SERVER_OUTPUT_DIRECTORY);
  console.log("Passed: server bundle");
  checkMobileBundles(path.join(temporaryDirectory, "export"));
  console.log("Passed: Android and iOS bundles");
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
