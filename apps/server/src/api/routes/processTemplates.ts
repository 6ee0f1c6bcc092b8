import {
  createProcessTemplateSchema,
  idParamsSchema,
  processTemplateSchema,
  updateProcessTemplateSchema,
  versionQuerySchema,
} from "@ottempera/domain";

import { archiveProcessTemplate, createProcessTemplate, updateProcessTemplate } from "../../services/processTemplates";
import type { ApiInstance } from "../types";
import { runWrite } from "../write";

const response = { 200: processTemplateSchema };

export function registerProcessTemplateRoutes(app: ApiInstance): void {
  app.post(
    "/process-templates",
    {
      config: { permission: "organization.write" },
      schema: { summary: "Create a process template", body: createProcessTemplateSchema, response },
    },
    (request) => runWrite(request, (context) => createProcessTemplate(context, request.body)),
  );

  app.patch(
    "/process-templates/:id",
    {
      config: { permission: "organization.write" },
      schema: {
        summary: "Update a process template",
        params: idParamsSchema,
        body: updateProcessTemplateSchema,
        response,
      },
    },
    (request) => runWrite(request, (context) => updateProcessTemplate(context, request.params.id, request.body)),
  );

  app.delete(
    "/process-templates/:id",
    {
      config: { permission: "organization.write" },
      schema: {
        summary: "Archive a process template",
        params: idParamsSchema,
        querystring: versionQuerySchema,
        response,
      },
    },
    (request) =>
      runWrite(request, (context) => archiveProcessTemplate(context, request.params.id, request.query.version)),
  );
}
