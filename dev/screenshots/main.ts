// Drives the preview in Chromium and saves every screen. It fails on a console error or a route without a screenshot.
// Usage: npm run screenshots -- [scene name prefix…] [--variant <name>] [--preview-url <url>] [--output <directory>]
import { execSync } from "node:child_process";
import { parseArgs } from "node:util";

import { chromium } from "playwright-core";

import { startPreviewServer } from "./previewServer";
import { runScene, type SceneEnvironment, type SceneRun } from "./runScene";
import { scenes } from "./scenes";
import { VARIANTS } from "./variants";
import { seedDemoData } from "../demo/seed";
import { createInMemoryApi } from "../fakes/inMemoryApi";

const WORKER_COUNT = 2;
// The demo data depends on the date, so a fixed one gives every run the same screens.
const SCENE_TIME = "2027-03-18T09:00:00Z";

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

/** With `--variant`, that variant also runs the scenes that a full run leaves out. */
function listSceneRuns(): SceneRun[] {
  return VARIANTS.filter(({ name }) => name === (options.variant ?? name)).flatMap((variant) =>
    Object.entries(scenes)
      .filter(([name]) => scenePrefixes.length === 0 || scenePrefixes.some((prefix) => name.startsWith(prefix)))
      .filter(([name]) => options.variant !== undefined || (variant.sceneNames?.includes(name) ?? true))
      .map(([sceneName, scene]) => ({ variant, sceneName, scene })),
  );
}

async function runScenes(environment: SceneEnvironment): Promise<void> {
  const sceneRuns = listSceneRuns();
  if (sceneRuns.length === 0) {
    reportProblem(`No scene matches prefixes=${scenePrefixes.join(",")} and variant=${options.variant ?? ""}`);
  }
  const routeNames = new Set<string>();
  // The workers share one iterator, so each run goes to one of them.
  const pendingRuns = sceneRuns.values();

  async function runWorker(): Promise<void> {
    for (const sceneRun of pendingRuns) {
      const result = await runScene(environment, sceneRun);
      console.log(`${result.problems.length === 0 ? "ok" : "FAILED"} ${sceneRun.variant.name} ${sceneRun.sceneName}`);
      new Set(result.problems).forEach((problem) => reportProblem(problem));
      result.routeNames.forEach((routeName) => routeNames.add(routeName));
    }
  }

  await Promise.all(Array.from({ length: WORKER_COUNT }, runWorker));
  const missingRouteNames = [...routeNames].filter((routeName) => !environment.capturedRouteNames.has(routeName));
  if (scenePrefixes.length === 0 && missingRouteNames.length > 0) {
    reportProblem(`No scene captures these routes: ${missingRouteNames.join(", ")}`);
  }
}

const demoApi = await createInMemoryApi({ now: SCENE_TIME });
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
