// Drives the preview in Chromium and saves every screen. It fails on a console error or a route without a screenshot.
// Usage: npm run screenshots -- [scene name prefix…] [--variant <name>] [--preview-url <url>] [--output <directory>]
import { execSync } from "node:child_process";
import { parseArgs } from "node:util";

import { chromium } from "playwright-core";

import { startPreviewServer } from "./previewServer";
import { runScene, type SceneEnvironment } from "./runScene";
import { scenes } from "./scenes";
import { VARIANTS } from "./variants";
import { seedDemoData } from "../demo/seed";
import { createInMemoryApi } from "../fakes/inMemoryApi";

const { values: options, positionals: scenePrefixes } = parseArgs({
  allowPositionals: true,
  options: {
    variant: { type: "string" },
    "preview-url": { type: "string" },
    output: { type: "string", default: "screenshots" },
  },
});

function findChromiumPath(): string {
  return (
    process.env.CHROMIUM_PATH ??
    execSync("command -v chromium || command -v chromium-browser", { encoding: "utf8" }).trim()
  );
}

function reportProblem(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

async function runScenes(environment: SceneEnvironment): Promise<void> {
  const selectedScenes = Object.entries(scenes).filter(
    ([name]) => scenePrefixes.length === 0 || scenePrefixes.some((prefix) => name.startsWith(prefix)),
  );
  const routeNames = new Set<string>();
  for (const variant of VARIANTS.filter(({ name }) => name === (options.variant ?? name))) {
    for (const [sceneName, scene] of selectedScenes) {
      const result = await runScene(environment, variant, sceneName, scene);
      console.log(`${result.problems.length === 0 ? "ok" : "FAILED"} ${variant.name} ${sceneName}`);
      new Set(result.problems).forEach((problem) => reportProblem(problem));
      result.routeNames.forEach((routeName) => routeNames.add(routeName));
    }
  }
  const missingRouteNames = [...routeNames].filter((routeName) => !environment.capturedRouteNames.has(routeName));
  if (scenePrefixes.length === 0 && missingRouteNames.length > 0) {
    reportProblem(`No scene captures these routes: ${missingRouteNames.join(", ")}`);
  }
}

const demoApi = await createInMemoryApi({ now: new Date() });
await seedDemoData(demoApi);
const browser = await chromium.launch({ executablePath: findChromiumPath() });
const previewServer = options["preview-url"]
  ? { url: options["preview-url"], stopServer: null }
  : await startPreviewServer();
try {
  await runScenes({
    browser,
    demoApi,
    previewUrl: previewServer.url,
    outputDirectory: options.output,
    capturedRouteNames: new Set(),
  });
} finally {
  previewServer.stopServer?.();
  await browser.close();
}
