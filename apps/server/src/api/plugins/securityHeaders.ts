import { IncomingMessage, ServerResponse } from "node:http";
import { Socket } from "node:net";

import helmet from "helmet";

import type { ApiInstance } from "../types";

/** Helmet's headers are the same for every response, so it runs once, on a response that is never sent. */
export function registerSecurityHeaders(app: ApiInstance): void {
  // Upgrading insecure requests would break the set-password form of a server that is tried out over plain HTTP.
  const setHelmetHeaders = helmet({ contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } });
  const response = new ServerResponse(new IncomingMessage(new Socket()));
  setHelmetHeaders(response.req, response, () => undefined);
  const headers = { ...response.getHeaders(), "cache-control": "no-store" };

  app.addHook("onRequest", (_request, reply, done) => {
    reply.headers(headers);
    done();
  });
}
