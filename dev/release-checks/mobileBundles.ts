import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { assertReleaseSources } from "./bundleSources";
import { runExpo } from "./expoCli";
import { MOBILE_DIRECTORY } from "./paths";

const PLATFORMS = ["android", "ios"];

function readSourcePaths(sourceMapPath: string): string[] {
  const sourceMap = JSON.parse(readFileSync(sourceMapPath, "utf8")) as { sources: string[] };
  return sourceMap.sources;
}

export function checkMobileBundles(outputDirectory: string): void {
  const platformArgs = PLATFORMS.flatMap((platform) => ["--platform", platform]);
  runExpo(
    "cli",
    ["export", ...platformArgs, "--source-maps", "--no-bytecode", "--output-dir", outputDirectory],
    MOBILE_DIRECTORY,
  );

  for (const platform of PLATFORMS) {
    const bundleDirectory = path.join(outputDirectory, "_expo/static/js", platform);
    const sourcePaths = readdirSync(bundleDirectory)
      .filter((fileName) => fileName.endsWith(".map"))
      .flatMap((fileName) => readSourcePaths(path.join(bundleDirectory, fileName)));
    assertReleaseSources(platform, sourcePaths);
  }
}
