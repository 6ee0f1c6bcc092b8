import type { ApiInstance } from "../apps/server/src/api/types";

const PREVIEW_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

/** Lets the browser preview call the API. A phone needs no CORS, so the production server has none. */
export function allowPreviewOrigins(app: ApiInstance): void {
  app.options("*", { config: { permission: "public" }, schema: { hide: true } }, (_request, reply) =>
    reply.status(204).send(),
  );
  // On send, so that a refusal by an earlier hook carries the headers too.
  app.addHook("onSend", async ({ headers: { origin = "" } }, reply) => {
    if (PREVIEW_ORIGIN_PATTERN.test(origin)) {
      reply.headers({
        "Access-Control-Allow-Origin": origin,
        "Access-Control-Allow-Methods": "*",
        "Access-Control-Allow-Headers": "Authorization, *",
      });
    }
  });
}
