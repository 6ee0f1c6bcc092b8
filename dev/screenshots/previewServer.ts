import { spawn } from "node:child_process";
import { createRequire } from "node:module";
import { join } from "node:path";

const PREVIEW_PORT = 8091;

/** Starts Metro for the preview in development mode, where React reports its warnings. */
export function startPreviewServer(): Promise<{ url: string; stopServer: () => void }> {
  const expoCliPath = createRequire(import.meta.url).resolve("expo/bin/cli");
  const metro = spawn(
    process.execPath,
    [expoCliPath, "start", "--web", "--localhost", "--port", String(PREVIEW_PORT)],
    {
      cwd: join(import.meta.dirname, "../preview"),
      env: { ...process.env, CI: "1", BROWSER: "none", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
      stdio: ["ignore", "pipe", "inherit"],
    },
  );
  return new Promise((resolve, reject) => {
    metro.once("exit", (exitCode) =>
      reject(new Error(`Metro exited with exitCode=${exitCode}; is port ${PREVIEW_PORT} free?`)),
    );
    metro.stdout.on("data", (output: Buffer) => {
      if (output.includes("Waiting on")) {
        resolve({ url: `http://localhost:${PREVIEW_PORT}`, stopServer: () => metro.kill() });
      }
    });
  });
}
