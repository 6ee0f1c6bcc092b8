import {
  closeNonConformitySchema,
  createNonConformitySchema,
  idParamsSchema,
  nonConformitySchema,
  patchNonConformitySchema,
} from "@ottempera/domain";

import { createNonConformity } from "../../services/nonConformities/opening";
import { closeNonConformity, getNonConformity, patchNonConformity } from "../../services/nonConformities/resolution";
import type { ApiInstance } from "../types";
import { runWrite } from "../write";

const response = { 200: nonConformitySchema };

export function registerNonConformityRoutes(app: ApiInstance): void {
  app.get(
    "/non-conformities/:id",
    {
      config: { permission: "records.read" },
      schema: { summary: "Get a non-conformity", params: idParamsSchema, response },
    },
    (request) => getNonConformity(request.readContext, request.params.id),
  );

  app.post(
    "/non-conformities",
    {
      config: { permission: "nonConformities.open" },
      schema: { summary: "Open a non-conformity", body: createNonConformitySchema, response },
    },
    (request) => runWrite(request, (context) => createNonConformity(context, request.body)),
  );

  app.patch(
    "/non-conformities/:id",
    {
      config: { permission: "nonConformities.open" },
      schema: {
        summary: "Update a non-conformity or record its corrective action",
        params: idParamsSchema,
        body: patchNonConformitySchema,
        response,
      },
    },
    (request) => runWrite(request, (context) => patchNonConformity(context, request.params.id, request.body)),
  );

  app.post(
    "/non-conformities/:id/close",
    {
      config: { permission: "nonConformities.write" },
      schema: { summary: "Close a non-conformity", params: idParamsSchema, body: closeNonConformitySchema, response },
    },
    (request) => runWrite(request, (context) => closeNonConformity(context, request.params.id, request.body)),
  );
}
