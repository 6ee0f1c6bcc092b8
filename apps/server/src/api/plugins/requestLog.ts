import type { ApiInstance } from "../types";

/**
 * Logs refused and failed requests at `info`, and the rest at `debug`. An entry names the route pattern and never the
 * URL, headers or body, which can hold a token or a password.
 */
export function registerRequestLog(app: ApiInstance): void {
  app.addHook("onResponse", (request, reply, done) => {
    const level = reply.statusCode >= 400 ? "info" : "debug";
    if (level === "debug" && request.log.level !== "debug") {
      return done();
    }
    const entry = {
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      clientAddress: request.ip,
      durationMs: Math.round(reply.elapsedTime),
    };
    request.log[level](entry, "request completed");
    done();
  });
}
