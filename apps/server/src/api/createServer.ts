import compress from "@fastify/compress";
import multipart from "@fastify/multipart";
import { MAX_JSON_BODY_BYTES } from "@ottempera/domain";
import Fastify, { LogController } from "fastify";
import { validatorCompiler, type ZodTypeProvider } from "fastify-type-provider-zod";

import type { Dependencies } from "../core/context";
import { registerAuthentication } from "./plugins/authentication";
import { registerErrorHandling, sendError } from "./plugins/errors";
import { registerOpenApi } from "./plugins/openApi";
import { registerRequestLog } from "./plugins/requestLog";
import { registerSecurityHeaders } from "./plugins/securityHeaders";
import { registerRoutes } from "./routes";
import type { ApiInstance } from "./types";

// Longer than the largest import takes to answer.
const SOCKET_INACTIVITY_TIMEOUT_MS = 5 * 60_000;
// Enough to receive the largest attachment at 70 kbit/s.
const REQUEST_TIMEOUT_MS = 30 * 60_000;

/** Earlier entries of X-Forwarded-For come from the client, which could vary them to evade the sign-in limit. */
function isNearestProxy(_address: string, hopIndex: number): boolean {
  return hopIndex === 0;
}

/** Builds the HTTP API. It neither listens nor starts jobs. */
export async function createServer(dependencies: Dependencies): Promise<ApiInstance> {
  const { LOG_LEVEL, TRUST_PROXY } = dependencies.config;
  const app = Fastify({
    logger: { level: LOG_LEVEL },
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: TRUST_PROXY === true ? isNearestProxy : TRUST_PROXY,
    connectionTimeout: SOCKET_INACTIVITY_TIMEOUT_MS,
    requestTimeout: REQUEST_TIMEOUT_MS,
    bodyLimit: MAX_JSON_BODY_BYTES,
    exposeHeadRoutes: false,
    frameworkErrors: sendError,
  }).withTypeProvider<ZodTypeProvider>();

  app.decorate("dependencies", dependencies);
  // Many HTTP clients send a JSON Content-Type with an empty DELETE, which the JSON parser would refuse.
  app.addHttpMethod("DELETE", { hasBody: false, overrideExisting: true });
  app.setValidatorCompiler(validatorCompiler);
  // Response schemas type the handlers and document the API; validating each response again would only cost time.
  app.setSerializerCompiler(() => JSON.stringify);

  await app.register(compress, { global: false });
  await app.register(multipart);

  registerSecurityHeaders(app);
  registerErrorHandling(app);
  registerRequestLog(app);
  registerAuthentication(app);
  await registerOpenApi(app);
  registerRoutes(app);
  return app;
}
