import {
  assetSchema,
  attachmentSchema,
  createAssetSchema,
  createPageSchema,
  idParamsSchema,
  pageQuerySchema,
  updateAssetSchema,
  versionQuerySchema,
} from "@ottempera/domain";

import { getRecord } from "../../core/recordQueries";
import { archiveAsset, createAsset, updateAsset } from "../../services/assets";
import { listAssetPhotos } from "../../services/surveys/photos";
import type { ApiInstance } from "../types";
import { runWrite } from "../write";

const response = { 200: assetSchema };

export function registerAssetRoutes(app: ApiInstance): void {
  app.get(
    "/assets/:id",
    {
      config: { permission: "records.read" },
      schema: { summary: "Get an asset", params: idParamsSchema, response },
    },
    (request) => getRecord(request.readContext, "assets", request.params.id),
  );

  app.get(
    "/assets/:id/photos",
    {
      config: { permission: "records.read" },
      schema: {
        summary: "List the attachments of an asset's surveys, latest first",
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(attachmentSchema) },
      },
    },
    (request) => listAssetPhotos(request.readContext, request.params.id, request.query),
  );

  app.post(
    "/assets",
    {
      config: { permission: "sites.write" },
      schema: { summary: "Create an asset", body: createAssetSchema, response },
    },
    (request) => runWrite(request, (context) => createAsset(context, request.body)),
  );

  app.patch(
    "/assets/:id",
    {
      config: { permission: "sites.write" },
      schema: { summary: "Update an asset", params: idParamsSchema, body: updateAssetSchema, response },
    },
    (request) => runWrite(request, (context) => updateAsset(context, request.params.id, request.body)),
  );

  app.delete(
    "/assets/:id",
    {
      config: { permission: "sites.write" },
      schema: { summary: "Archive an asset", params: idParamsSchema, querystring: versionQuerySchema, response },
    },
    (request) => runWrite(request, (context) => archiveAsset(context, request.params.id, request.query.version)),
  );
}
