import compress from "@fastify/compress";
import helmet from "@fastify/helmet";
import multipart from "@fastify/multipart";
import { MAX_JSON_BODY_BYTES } from "@ottempera/domain";
import Fastify, { LogController } from "fastify";
import { validatorCompiler, type ZodTypeProvider } from "fastify-type-provider-zod";

import type { Dependencies } from "../core/context";
import { registerAuthentication } from "./plugins/authentication";
import { registerErrorHandling, sendError } from "./plugins/errors";
import { registerOpenApi } from "./plugins/openApi";
import { registerRequestLog } from "./plugins/requestLog";
import { registerRoutes } from "./routes";
import type { ApiInstance } from "./types";

/** Builds the HTTP API. It neither listens nor starts jobs. */
export async function createServer(dependencies: Dependencies): Promise<ApiInstance> {
  const app = Fastify({
    logger: { level: dependencies.config.LOG_LEVEL },
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: dependencies.config.TRUST_PROXY,
    bodyLimit: MAX_JSON_BODY_BYTES,
    exposeHeadRoutes: false,
    frameworkErrors: sendError,
  }).withTypeProvider<ZodTypeProvider>();

  app.decorate("dependencies", dependencies);
  app.setValidatorCompiler(validatorCompiler);
  // Response schemas type the handlers and document the API; validating each response again would only cost time.
  app.setSerializerCompiler(() => JSON.stringify);

  // Upgrading insecure requests would break the set-password form of a server that is tried out over plain HTTP.
  await app.register(helmet, { contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } });
  await app.register(compress, { global: false });
  await app.register(multipart);
  app.addHook("onRequest", (_request, reply, done) => {
    reply.header("Cache-Control", "no-store");
    done();
  });

  registerErrorHandling(app);
  registerRequestLog(app);
  registerAuthentication(app);
  await registerOpenApi(app);
  registerRoutes(app);
  return app;
}
