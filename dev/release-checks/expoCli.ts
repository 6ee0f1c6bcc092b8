import { execFileSync } from "node:child_process";
import { createRequire } from "node:module";
import path from "node:path";

import { MOBILE_DIRECTORY } from "./paths";

const mobileRequire = createRequire(path.join(MOBILE_DIRECTORY, "package.json"));

/** Runs an executable of the expo package offline and returns its standard output. */
export function runExpo(executable: "cli" | "autolinking", args: string[], projectDirectory: string): string {
  return execFileSync(process.execPath, [mobileRequire.resolve(`expo/bin/${executable}`), ...args], {
    cwd: projectDirectory,
    encoding: "utf8",
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
}
