import { organizationSchema, updateOrganizationSchema } from "@ottempera/domain";

import { updateOrganization } from "../../services/organization/editing";
import type { ApiInstance } from "../types";
import { runWrite } from "../write";

export function registerOrganizationRoutes(app: ApiInstance): void {
  app.patch(
    "/organization",
    {
      config: { permission: "organization.write" },
      schema: {
        summary: "Update the organization",
        body: updateOrganizationSchema,
        response: { 200: organizationSchema },
      },
    },
    (request) => runWrite(request, (context) => updateOrganization(context, request.body)),
  );
}
