import { IncomingMessage, ServerResponse } from "node:http";
import { Socket } from "node:net";

import helmet, { type HelmetOptions } from "helmet";

import type { ApiInstance } from "../types";

const HELMET_OPTIONS: HelmetOptions = {
  // The only page is the set-password form, which has an inline style and no script.
  contentSecurityPolicy: {
    useDefaults: false,
    directives: { defaultSrc: "'none'", baseUri: "'none'", formAction: "'self'", styleSrc: "'unsafe-inline'" },
  },
  xFrameOptions: { action: "deny" },
  // These concern scripts, links, Flash and Internet Explorer.
  originAgentCluster: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
};

/** Helmet's headers are the same for every response, so it runs once, on a response that is never sent. */
export function registerSecurityHeaders(app: ApiInstance): void {
  const setHelmetHeaders = helmet(HELMET_OPTIONS);
  const response = new ServerResponse(new IncomingMessage(new Socket()));
  setHelmetHeaders(response.req, response, () => undefined);
  const headers = { ...response.getHeaders(), "cache-control": "no-store" };

  app.addHook("onRequest", (_request, reply, done) => {
    reply.headers(headers);
    done();
  });
}
