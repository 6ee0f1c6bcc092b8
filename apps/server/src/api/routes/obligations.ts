import {
  adoptObligationSchema,
  createObligationExclusionSchema,
  idParamsSchema,
  keyParamsSchema,
  obligationExclusionSchema,
  processSchema,
  versionQuerySchema,
} from "@ottempera/domain";

import { adoptObligation } from "../../services/obligations/adoption";
import { archiveObligationExclusion, createObligationExclusion } from "../../services/obligations/exclusions";
import type { ApiInstance } from "../types";
import { runWrite } from "../write";

export function registerObligationRoutes(app: ApiInstance): void {
  app.post(
    "/obligations/:key/adopt",
    {
      config: { permission: "processes.write" },
      schema: {
        summary: "Adopt a catalog obligation, or extend it to more subjects",
        params: keyParamsSchema,
        body: adoptObligationSchema,
        response: { 200: processSchema },
      },
    },
    (request) => runWrite(request, (context) => adoptObligation(context, request.params.key, request.body)),
  );

  app.post(
    "/obligation-exclusions",
    {
      config: { permission: "processes.write" },
      schema: {
        summary: "Mark a catalog obligation as not applicable",
        body: createObligationExclusionSchema,
        response: { 200: obligationExclusionSchema },
      },
    },
    (request) => runWrite(request, (context) => createObligationExclusion(context, request.body)),
  );

  app.delete(
    "/obligation-exclusions/:id",
    {
      config: { permission: "processes.write" },
      schema: {
        summary: "Archive an obligation exclusion",
        params: idParamsSchema,
        querystring: versionQuerySchema,
        response: { 200: obligationExclusionSchema },
      },
    },
    (request) =>
      runWrite(request, (context) => archiveObligationExclusion(context, request.params.id, request.query.version)),
  );
}
