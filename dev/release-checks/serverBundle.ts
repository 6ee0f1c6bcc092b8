import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { assertReleaseSources } from "./bundleSources";

/** esbuild starts each bundled module with a `// path` comment. */
const SOURCE_PATH_PATTERN = /(?<=^\/\/ )\S+\.\w+$/gm;

/** `outputDirectory` holds the result of `npm run build`. */
export function checkServerBundle(outputDirectory: string): void {
  const sourcePaths = readdirSync(outputDirectory)
    .filter((fileName) => fileName.endsWith(".js"))
    .flatMap((fileName) => readFileSync(path.join(outputDirectory, fileName), "utf8").match(SOURCE_PATH_PATTERN) ?? []);
  assertReleaseSources("server", sourcePaths);
}
