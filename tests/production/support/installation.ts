// The built server, run as separate processes on a temporary data directory and a loopback port.
import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { copyFileSync, mkdirSync, symlinkSync } from "node:fs";
import { join, resolve } from "node:path";
import { promisify } from "node:util";

import { onTestFinished, vi } from "vitest";

import { startSmtpServer } from "../../support/smtpServer";
import { createTemporaryDirectory } from "../../support/temporaryDirectory";

export function waitUntil(checkCondition) {
  return vi.waitUntil(checkCondition, { timeout: 60_000, interval: 10 });
}

/** Runs the build script into a copy of the repository's layout, in which packages and migrations resolve. */
async function buildServer(rootDirectory) {
  const outputDirectory = join(rootDirectory, "apps/server/dist");
  mkdirSync(outputDirectory, { recursive: true });
  copyFileSync("apps/server/package.json", join(rootDirectory, "apps/server/package.json"));
  for (const path of ["node_modules", "apps/server/node_modules", "apps/server/migrations"]) {
    symlinkSync(resolve(path), join(rootDirectory, path));
  }
  await promisify(execFile)("npm", ["run", "build", "--", `--outdir=${outputDirectory}`], { cwd: "apps/server" });
  return outputDirectory;
}

/** `output` grows with stdout and stderr. `exitCode` is a promise. */
function startProcess([command, ...commandArguments], environment) {
  const child = spawn(command, commandArguments, { env: environment });
  const handle = {
    output: "",
    exitCode: once(child, "close").then(([exitCode]) => exitCode),
    hasExited: () => child.exitCode !== null,
    stopProcess(signal) {
      child.kill(signal);
      return handle.exitCode;
    },
  };
  [child.stdout, child.stderr].forEach((stream) => stream.on("data", (chunk) => (handle.output += chunk)));
  onTestFinished(() => handle.stopProcess("SIGKILL"));
  return handle;
}

/** Implements Fastify's `inject` over HTTP, so that the clients of tests/support reach the built server. */
async function sendHttpRequest(origin, { method, url, payload, headers }) {
  const isJson = payload !== undefined && !Buffer.isBuffer(payload);
  const response = await fetch(`${origin}${url}`, {
    method,
    headers: isJson ? { ...headers, "content-type": "application/json" } : headers,
    body: isJson ? JSON.stringify(payload) : payload,
  });
  const rawPayload = Buffer.from(await response.arrayBuffer());
  const body = rawPayload.toString();
  return {
    statusCode: response.status,
    headers: Object.fromEntries(response.headers),
    rawPayload,
    body,
    json: () => JSON.parse(body),
  };
}

export async function createInstallation() {
  const rootDirectory = createTemporaryDirectory();
  const outputDirectory = await buildServer(rootDirectory);
  const smtp = await startSmtpServer();

  const installation = {
    rootDirectory,
    smtp,
    environment: {
      DATA_DIRECTORY: join(rootDirectory, "data"),
      PORT: "0",
      PUBLIC_URL: "https://ottempera.example.com",
      SMTP_URL: smtp.url,
      MAIL_FROM: "ottempera@example.com",
    },
    origin: undefined,
    serverProcess: undefined,
    app: { inject: (request) => sendHttpRequest(installation.origin, request) },

    spawnServer: (commandPrefix = []) =>
      startProcess([...commandPrefix, process.execPath, join(outputDirectory, "main.js")], installation.environment),

    async startServer(commandPrefix) {
      const serverProcess = installation.spawnServer(commandPrefix);
      installation.serverProcess = serverProcess;
      installation.origin = await waitUntil(() => {
        if (serverProcess.hasExited()) {
          throw new Error(`The server exited at start:\n${serverProcess.output}`);
        }
        return serverProcess.output.match(/listening at (http:\/\/127\.0\.0\.1:\d+)"/)?.[1];
      });
    },

    stopServer: (signal = "SIGTERM") => installation.serverProcess.stopProcess(signal),

    async runCli(...commandArguments) {
      const cli = startProcess(
        [process.execPath, join(outputDirectory, "cli.js"), ...commandArguments],
        installation.environment,
      );
      return { exitCode: await cli.exitCode, output: cli.output };
    },
  };
  return installation;
}
