import { assetLabelsQuerySchema, idParamsSchema, inspectionRegisterQuerySchema } from "@ottempera/domain";

import { PDF_CONTENT_TYPE } from "../../core/pdfStream";
import { getRecord } from "../../core/recordQueries";
import { runTransaction } from "../../core/transaction";
import { appendFileEvent } from "../../services/audit/fileEvents";
import { createAssetLabels } from "../../services/reports/assetLabels";
import { createInspectionRegister } from "../../services/reports/inspectionRegister";
import { sendDownload } from "../download";
import type { ApiInstance } from "../types";

export function registerReportRoutes(app: ApiInstance): void {
  app.get(
    "/sites/:id/labels",
    {
      config: { permission: "records.read" },
      schema: {
        summary: "Get A4 sheets of QR labels for a site's assets",
        params: idParamsSchema,
        querystring: assetLabelsQuerySchema,
      },
    },
    ({ readContext, params, query }, reply) => {
      const site = getRecord(readContext, "sites", params.id);
      return sendDownload(
        reply,
        `labels-${site.name}.pdf`,
        PDF_CONTENT_TYPE,
        createAssetLabels(readContext, site, query),
      );
    },
  );

  app.get(
    "/sites/:id/inspection-register",
    {
      // The register shows everyone's activities and non-conformities, which are outside an operator's scope.
      config: { permission: "records.readAll" },
      schema: {
        summary: "Get a site's inspection register for a period",
        params: idParamsSchema,
        querystring: inspectionRegisterQuerySchema,
      },
    },
    async ({ readContext, params, query }, reply) => {
      const site = getRecord(readContext, "sites", params.id);
      const content = createInspectionRegister(readContext, site, query);
      const fileName = `register-${site.name}-${query.from}-${query.to}.pdf`;
      await runTransaction(app.dependencies, (transaction) =>
        appendFileEvent({ ...readContext, ...transaction }, "export", fileName, {}),
      );
      return sendDownload(reply, fileName, PDF_CONTENT_TYPE, content);
    },
  );
}
