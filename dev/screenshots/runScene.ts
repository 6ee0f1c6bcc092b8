import { rmSync } from "node:fs";
import { join } from "node:path";

import type { Browser } from "playwright-core";

import { allowPreviewOrigins } from "../cors";
import { createDriver, type Scene } from "./driver";
import type { Variant } from "./variants";
import { createInMemoryApi, type InMemoryApi } from "../fakes/inMemoryApi";

/** The first request waits for Metro to build the bundle. */
const PAGE_LOAD_TIMEOUT_MS = 600_000;
/** It bounds a failing step; a passing one returns as soon as its condition holds. */
const STEP_TIMEOUT_MS = 60_000;

export interface SceneEnvironment {
  browser: Browser;
  previewUrl: string;
  demoApi: InMemoryApi;
  outputDirectory: string;
  capturedRouteNames: Set<string>;
}

export interface SceneRun {
  variant: Variant;
  sceneName: string;
  scene: Scene;
}

async function startDemoCopy({ database, fileStorage, clock }: InMemoryApi): Promise<InMemoryApi> {
  const server = await createInMemoryApi({ now: clock.getCurrentTime(), databaseSource: database.$client.serialize() });
  fileStorage.contentByKey.forEach((content, storageKey) => server.fileStorage.contentByKey.set(storageKey, content));
  allowPreviewOrigins(server.app);
  await server.app.listen({ host: "127.0.0.1", port: 0 });
  return server;
}

/** Runs `scene` on a new device and its own copy of the demo data. Returns its problems and the app's route names. */
export async function runScene(
  environment: SceneEnvironment,
  { variant, sceneName, scene }: SceneRun,
): Promise<{ problems: string[]; routeNames: string[] }> {
  const { browser, previewUrl, demoApi, capturedRouteNames } = environment;
  const { language, colorScheme, viewport, fontScale = 1 } = variant;
  const outputDirectory = join(environment.outputDirectory, variant.name);
  const failurePath = join(outputDirectory, `${sceneName}-failure.png`);
  const server = await startDemoCopy(demoApi);
  const page = await browser.newPage({ colorScheme, viewport, reducedMotion: "reduce" });
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  const problems: string[] = [];
  page.on("pageerror", (error) => problems.push(error.message));
  page.on("console", (message) => {
    // Chromium logs every refused or unreachable API request, which scenes cause on purpose.
    if (message.type() === "error" && !message.location().url.startsWith(server.app.listeningOrigin)) {
      problems.push(message.text());
    }
  });
  // Without Metro's sockets, an edit to the source cannot reload the page in the middle of a scene.
  await page.routeWebSocket(/./, () => undefined);
  rmSync(failurePath, { force: true });

  try {
    const parameters = new URLSearchParams({
      server: server.app.listeningOrigin,
      language,
      fontScale: String(fontScale),
      now: server.clock.getCurrentTime().toISOString(),
    });
    await page.goto(`${previewUrl}/?${parameters}`, { timeout: PAGE_LOAD_TIMEOUT_MS });
    const routeNames = await page.evaluate(() => preview.routeNames);
    await scene(
      createDriver({ page, server, language, outputDirectory, fileNamePrefix: sceneName, capturedRouteNames }),
    );
    return { problems, routeNames };
  } catch (error) {
    await page.screenshot({ path: failurePath });
    return { problems: [...problems, `${(error as Error).message}\nSee ${failurePath}`], routeNames: [] };
  } finally {
    await page.close();
    await server.app.close();
  }
}
