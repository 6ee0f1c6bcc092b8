import {
  createModelAcknowledgementSchema,
  createModelVersionSchema,
  idParamsSchema,
  modelAcknowledgementSchema,
  modelVersionSchema,
  updateModelVersionSchema,
  versionInForceQuerySchema,
  versionQuerySchema,
} from "@ottempera/domain";

import {
  acknowledgeModelVersion,
  archiveModelVersion,
  createModelVersion,
  getVersionInForce,
  updateModelVersion,
} from "../../services/model/versions";
import type { ApiInstance } from "../types";
import { runWrite } from "../write";

const response = { 200: modelVersionSchema };

export function registerModelVersionRoutes(app: ApiInstance): void {
  app.get(
    "/model-versions/in-force",
    {
      config: { permission: "records.read" },
      schema: { summary: "Get the model version in force on a date", querystring: versionInForceQuerySchema, response },
    },
    (request) => getVersionInForce(request.readContext, request.query.date),
  );

  app.post(
    "/model-versions",
    {
      config: { permission: "controls.write" },
      schema: { summary: "Record a model version", body: createModelVersionSchema, response },
    },
    (request) => runWrite(request, (context) => createModelVersion(context, request.body)),
  );

  app.patch(
    "/model-versions/:id",
    {
      config: { permission: "controls.write" },
      schema: {
        summary: "Correct an unacknowledged model version",
        params: idParamsSchema,
        body: updateModelVersionSchema,
        response,
      },
    },
    (request) => runWrite(request, (context) => updateModelVersion(context, request.params.id, request.body)),
  );

  app.delete(
    "/model-versions/:id",
    {
      config: { permission: "controls.write" },
      schema: {
        summary: "Archive an unacknowledged model version",
        params: idParamsSchema,
        querystring: versionQuerySchema,
        response,
      },
    },
    (request) => runWrite(request, (context) => archiveModelVersion(context, request.params.id, request.query.version)),
  );

  app.post(
    "/model-acknowledgements",
    {
      config: { permission: "model.acknowledge" },
      schema: {
        summary: "Acknowledge a model version",
        body: createModelAcknowledgementSchema,
        response: { 200: modelAcknowledgementSchema },
      },
    },
    (request) => runWrite(request, (context) => acknowledgeModelVersion(context, request.body)),
  );
}
