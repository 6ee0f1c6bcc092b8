import { getCalendarDate, importEntityTypeSchema, listExportQuerySchema } from "@ottempera/domain";
import { z } from "zod";

import { CSV_CONTENT_TYPE } from "../../core/csv";
import { runTransaction } from "../../core/transaction";
import { appendFileEvent } from "../../services/audit/fileEvents";
import { exportList } from "../../services/imports/listExport";
import { sendDownload } from "../download";
import type { ApiInstance } from "../types";

export function registerExportRoutes(app: ApiInstance): void {
  app.get(
    "/exports/:entityType",
    {
      config: { permission: "exports.run" },
      schema: {
        summary: "Export a list as a CSV file that the importer reads back",
        params: z.object({ entityType: importEntityTypeSchema }),
        querystring: listExportQuerySchema,
      },
    },
    async ({ readContext, params: { entityType }, query }, reply) => {
      const fileName = `${entityType}-${getCalendarDate(readContext.now, readContext.organization.timeZone)}.csv`;
      await runTransaction(app.dependencies, (transaction) =>
        appendFileEvent({ ...readContext, ...transaction }, "export", fileName, {}),
      );
      const content = exportList(readContext, entityType, query.language ?? readContext.member.language);
      return sendDownload(reply, fileName, CSV_CONTENT_TYPE, content);
    },
  );
}
