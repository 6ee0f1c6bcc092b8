import {
  approvalActionSchema,
  approvalReassignmentSchema,
  approvalRequestSchema,
  idParamsSchema,
} from "@ottempera/domain";

import { getRecord } from "../../core/recordQueries";
import { approveRequest, rejectRequest } from "../../services/approvals/decision";
import { reassignRequest } from "../../services/approvals/reassignment";
import { auditRefusedApproval } from "../../services/approvals/refusals";
import { withdrawRequest } from "../../services/approvals/withdrawal";
import type { ApiInstance } from "../types";
import { runWrite } from "../write";

const response = { 200: approvalRequestSchema };

export function registerApprovalRequestRoutes(app: ApiInstance): void {
  app.get(
    "/approval-requests/:id",
    {
      config: { permission: "approvals.read" },
      schema: { summary: "Get an approval request", params: idParamsSchema, response },
    },
    (request) => getRecord(request.readContext, "approvalRequests", request.params.id),
  );

  app.post(
    "/approval-requests/:id/approve",
    {
      config: { permission: "approvals.decide" },
      schema: { summary: "Approve a request", params: idParamsSchema, body: approvalActionSchema, response },
    },
    async (request) => {
      try {
        return await runWrite(request, (context) => approveRequest(context, request.params.id, request.body));
      } catch (error) {
        await auditRefusedApproval(app.dependencies, request.readContext, request.params.id, error);
        throw error;
      }
    },
  );

  app.post(
    "/approval-requests/:id/reject",
    {
      config: { permission: "approvals.decide" },
      schema: {
        summary: "Reject a request with a comment",
        params: idParamsSchema,
        body: approvalActionSchema,
        response,
      },
    },
    (request) => runWrite(request, (context) => rejectRequest(context, request.params.id, request.body)),
  );

  app.post(
    "/approval-requests/:id/withdraw",
    {
      config: { permission: "processes.writeOwn" },
      schema: {
        summary: "Withdraw the caller's own request",
        params: idParamsSchema,
        body: approvalActionSchema,
        response,
      },
    },
    (request) => runWrite(request, (context) => withdrawRequest(context, request.params.id, request.body)),
  );

  app.post(
    "/approval-requests/:id/reassign",
    {
      config: { permission: "work.reassign" },
      schema: {
        summary: "Reassign a pending request",
        params: idParamsSchema,
        body: approvalReassignmentSchema,
        response,
      },
    },
    (request) => runWrite(request, (context) => reassignRequest(context, request.params.id, request.body)),
  );
}
