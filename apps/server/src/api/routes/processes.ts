import {
  createProcessSchema,
  idParamsSchema,
  patchProcessSchema,
  processSchema,
  versionedRequestSchema,
  versionQuerySchema,
} from "@ottempera/domain";

import { getRecord } from "../../core/recordQueries";
import { submitProcess } from "../../services/approvals/submission";
import { archiveProcess } from "../../services/processes/archiving";
import { createProcess } from "../../services/processes/creation";
import { patchProcess } from "../../services/processes/patch";
import type { ApiInstance } from "../types";
import { runWrite } from "../write";

const response = { 200: processSchema };

export function registerProcessRoutes(app: ApiInstance): void {
  app.get(
    "/processes/:id",
    {
      config: { permission: "records.read" },
      schema: { summary: "Get a process", params: idParamsSchema, response },
    },
    (request) => getRecord(request.readContext, "processes", request.params.id),
  );

  app.post(
    "/processes",
    {
      config: { permission: "processes.writeOwn" },
      schema: { summary: "Create a process", body: createProcessSchema, response },
    },
    (request) => runWrite(request, (context) => createProcess(context, request.body)),
  );

  app.patch(
    "/processes/:id",
    {
      config: { permission: "processes.writeOwn" },
      schema: { summary: "Update a process", params: idParamsSchema, body: patchProcessSchema, response },
    },
    (request) => runWrite(request, (context) => patchProcess(context, request.params.id, request.body)),
  );

  app.delete(
    "/processes/:id",
    {
      config: { permission: "processes.writeOwn" },
      schema: {
        summary: "Archive a process and cancel its future activities",
        params: idParamsSchema,
        querystring: versionQuerySchema,
        response,
      },
    },
    (request) => runWrite(request, (context) => archiveProcess(context, request.params.id, request.query.version)),
  );

  app.post(
    "/processes/:id/submit",
    {
      config: { permission: "processes.writeOwn" },
      schema: {
        summary: "Submit a draft process for approval",
        params: idParamsSchema,
        body: versionedRequestSchema,
        response,
      },
    },
    (request) => runWrite(request, (context) => submitProcess(context, request.params.id, request.body.version)),
  );
}
