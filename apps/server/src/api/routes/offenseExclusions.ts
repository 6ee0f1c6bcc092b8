import {
  createOffenseExclusionSchema,
  idParamsSchema,
  offenseExclusionSchema,
  versionQuerySchema,
} from "@ottempera/domain";

import { archiveOffenseExclusion, createOffenseExclusion } from "../../services/riskMap";
import type { ApiInstance } from "../types";
import { runWrite } from "../write";

const response = { 200: offenseExclusionSchema };

export function registerOffenseExclusionRoutes(app: ApiInstance): void {
  app.post(
    "/offense-exclusions",
    {
      config: { permission: "controls.write" },
      schema: { summary: "Exclude an offense family from the risk map", body: createOffenseExclusionSchema, response },
    },
    (request) => runWrite(request, (context) => createOffenseExclusion(context, request.body)),
  );

  app.delete(
    "/offense-exclusions/:id",
    {
      config: { permission: "controls.write" },
      schema: {
        summary: "Revoke an offense exclusion",
        params: idParamsSchema,
        querystring: versionQuerySchema,
        response,
      },
    },
    (request) =>
      runWrite(request, (context) => archiveOffenseExclusion(context, request.params.id, request.query.version)),
  );
}
