import { siteSchema, createSiteSchema, idParamsSchema, updateSiteSchema, versionQuerySchema } from "@ottempera/domain";

import { getRecord } from "../../core/recordQueries";
import { archiveSite, createSite, updateSite } from "../../services/sites";
import type { ApiInstance } from "../types";
import { runWrite } from "../write";

const response = { 200: siteSchema };

export function registerSiteRoutes(app: ApiInstance): void {
  app.get(
    "/sites/:id",
    {
      config: { permission: "records.read" },
      schema: { summary: "Get a site", params: idParamsSchema, response },
    },
    (request) => getRecord(request.readContext, "sites", request.params.id),
  );

  app.post(
    "/sites",
    {
      config: { permission: "sites.write" },
      schema: { summary: "Create a site", body: createSiteSchema, response },
    },
    (request) => runWrite(request, (context) => createSite(context, request.body)),
  );

  app.patch(
    "/sites/:id",
    {
      config: { permission: "sites.write" },
      schema: { summary: "Update a site", params: idParamsSchema, body: updateSiteSchema, response },
    },
    (request) => runWrite(request, (context) => updateSite(context, request.params.id, request.body)),
  );

  app.delete(
    "/sites/:id",
    {
      config: { permission: "sites.write" },
      schema: { summary: "Archive a site", params: idParamsSchema, querystring: versionQuerySchema, response },
    },
    (request) => runWrite(request, (context) => archiveSite(context, request.params.id, request.query.version)),
  );
}
