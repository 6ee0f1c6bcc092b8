import { z } from "zod";

import type { ApiInstance } from "../types";

export function registerHealthRoutes(app: ApiInstance): void {
  app.get(
    "/health",
    {
      config: { permission: "public" },
      schema: { summary: "Check that the server is running", response: { 200: z.object({ status: z.literal("ok") }) } },
    },
    () => ({ status: "ok" as const }),
  );
}
