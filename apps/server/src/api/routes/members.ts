import {
  createMemberSchema,
  idParamsSchema,
  memberSchema,
  reassignWorkSchema,
  updateMemberSchema,
  updatePreferencesSchema,
  versionedRequestSchema,
  versionQuerySchema,
} from "@ottempera/domain";

import { inviteMember, resendInvitation } from "../../services/members/creation";
import { updateMember, updateOwnPreferences } from "../../services/members/editing";
import { reassignWork } from "../../services/members/reassignment";
import type { ApiInstance } from "../types";
import { runWrite } from "../write";

const response = { 200: memberSchema };

export function registerMemberRoutes(app: ApiInstance): void {
  app.post(
    "/members",
    {
      config: { permission: "organization.write" },
      schema: { summary: "Invite a member by e-mail", body: createMemberSchema, response },
    },
    (request) => runWrite(request, (context) => inviteMember(context, request.body)),
  );

  app.patch(
    "/members/:id",
    {
      config: { permission: "approvalLimits.write" },
      schema: {
        summary: "Update a member; an officer can set only an admin's approval limit",
        params: idParamsSchema,
        body: updateMemberSchema,
        response,
      },
    },
    (request) => runWrite(request, (context) => updateMember(context, request.params.id, request.body)),
  );

  app.delete(
    "/members/:id",
    {
      config: { permission: "organization.write" },
      schema: { summary: "Deactivate a member", params: idParamsSchema, querystring: versionQuerySchema, response },
    },
    (request) =>
      runWrite(request, (context) =>
        updateMember(context, request.params.id, { version: request.query.version, active: false }),
      ),
  );

  app.post(
    "/members/:id/resend-invitation",
    {
      config: { permission: "organization.write" },
      schema: { summary: "Send an invitation again", params: idParamsSchema, body: versionedRequestSchema, response },
    },
    (request) => runWrite(request, (context) => resendInvitation(context, request.params.id, request.body.version)),
  );

  app.post(
    "/members/:id/reassign",
    {
      config: { permission: "work.reassign" },
      schema: {
        summary: "Reassign a member's current work",
        params: idParamsSchema,
        body: reassignWorkSchema,
        response,
      },
    },
    (request) => runWrite(request, (context) => reassignWork(context, request.params.id, request.body)),
  );

  app.put(
    "/preferences",
    {
      config: { permission: "preferences.write" },
      schema: { summary: "Set the caller's mail language and digest", body: updatePreferencesSchema, response },
    },
    (request) => runWrite(request, (context) => updateOwnPreferences(context, request.body)),
  );
}
