import { cpSync, symlinkSync } from "node:fs";
import path from "node:path";

import { runExpo } from "./expoCli";
import { MOBILE_DIRECTORY, ROOT_DIRECTORY } from "./paths";

const PREBUILD_INPUTS = ["app.config.ts", "assets", "package.json"];

/** Returns a copy of the app with generated `android` and `ios` projects; prebuild rewrites its package.json. */
export function generateNativeProjects(temporaryDirectory: string): string {
  const projectDirectory = path.join(temporaryDirectory, "mobile");
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(MOBILE_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(path.join(ROOT_DIRECTORY, "node_modules"), path.join(temporaryDirectory, "node_modules"), "junction");
  symlinkSync(path.join(MOBILE_DIRECTORY, "node_modules"), path.join(projectDirectory, "node_modules"), "junction");
  runExpo("cli", ["prebuild", "--no-install"], projectDirectory);
  return projectDirectory;
}
