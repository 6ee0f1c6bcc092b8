import { createPageSchema, listSupervisoryEventsSchema, supervisoryEventSchema } from "@ottempera/domain";

import { listSupervisoryEvents } from "../../services/supervisory/feed";
import type { ApiInstance } from "../types";

export function registerSupervisoryEventRoutes(app: ApiInstance): void {
  app.get(
    "/supervisory-events",
    {
      config: { permission: "auditLog.read" },
      schema: {
        summary: "List the events reported to the supervisory body, newest first",
        querystring: listSupervisoryEventsSchema,
        response: { 200: createPageSchema(supervisoryEventSchema) },
      },
    },
    (request) => listSupervisoryEvents(request.readContext, request.query),
  );
}
