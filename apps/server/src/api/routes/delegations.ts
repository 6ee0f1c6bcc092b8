import { createDelegationSchema, delegationSchema, idParamsSchema, versionQuerySchema } from "@ottempera/domain";

import { createDelegation, revokeDelegation } from "../../services/delegations";
import type { ApiInstance } from "../types";
import { runWrite } from "../write";

const response = { 200: delegationSchema };

export function registerDelegationRoutes(app: ApiInstance): void {
  app.post(
    "/delegations",
    {
      config: { permission: "approvals.decide" },
      schema: { summary: "Delegate the caller's approvals for a date range", body: createDelegationSchema, response },
    },
    (request) => runWrite(request, (context) => createDelegation(context, request.body)),
  );

  app.delete(
    "/delegations/:id",
    {
      config: { permission: "approvals.decide" },
      schema: { summary: "Revoke a delegation", params: idParamsSchema, querystring: versionQuerySchema, response },
    },
    (request) => runWrite(request, (context) => revokeDelegation(context, request.params.id, request.query.version)),
  );
}
