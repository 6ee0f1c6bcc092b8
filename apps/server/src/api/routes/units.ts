import {
  createUnitBodySchema,
  idParamsSchema,
  unitSchema,
  updateUnitSchema,
  versionQuerySchema,
} from "@ottempera/domain";

import { archiveUnit, createUnit, updateUnit } from "../../services/units";
import type { ApiInstance } from "../types";
import { runWrite } from "../write";

const config = { permission: "organization.write" } as const;
const response = { 200: unitSchema };

export function registerUnitRoutes(app: ApiInstance): void {
  app.post(
    "/units",
    { config, schema: { summary: "Create a unit", body: createUnitBodySchema, response } },
    (request) => runWrite(request, (context) => createUnit(context, request.body)),
  );

  app.patch(
    "/units/:id",
    { config, schema: { summary: "Rename or move a unit", params: idParamsSchema, body: updateUnitSchema, response } },
    (request) => runWrite(request, (context) => updateUnit(context, request.params.id, request.body)),
  );

  app.delete(
    "/units/:id",
    {
      config,
      schema: { summary: "Archive an empty unit", params: idParamsSchema, querystring: versionQuerySchema, response },
    },
    (request) => runWrite(request, (context) => archiveUnit(context, request.params.id, request.query.version)),
  );
}
