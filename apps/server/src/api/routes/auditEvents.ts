import {
  AUDIT_EXPORT_FILE_NAMES,
  auditEventSchema,
  auditVerificationSchema,
  createPageSchema,
  exportAuditEventsSchema,
  listAuditEventsSchema,
} from "@ottempera/domain";

import { iterateAuditEvents, verifyChain } from "../../core/auditVerification";
import { CSV_CONTENT_TYPE } from "../../core/csv";
import { runTransaction } from "../../core/transaction";
import { createAuditCsvStream, recordAuditExport } from "../../services/audit/csvExport";
import { listAuditEvents } from "../../services/audit/listing";
import { sendDownload } from "../download";
import type { ApiInstance } from "../types";

const config = { permission: "auditLog.read" } as const;

export function registerAuditEventRoutes(app: ApiInstance): void {
  app.get(
    "/audit-events",
    {
      config,
      schema: {
        summary: "List audit events, newest first",
        querystring: listAuditEventsSchema,
        response: { 200: createPageSchema(auditEventSchema) },
      },
    },
    (request) => listAuditEvents(request.readContext, request.query),
  );

  app.get(
    "/audit-events/export",
    { config, schema: { summary: "Export audit events as CSV", querystring: exportAuditEventsSchema } },
    async ({ readContext, query }, reply) => {
      const { language = readContext.member.language, ...filter } = query;
      const fileName = AUDIT_EXPORT_FILE_NAMES[language];
      await runTransaction(app.dependencies, (transaction) =>
        recordAuditExport({ ...readContext, ...transaction }, filter, fileName),
      );
      return sendDownload(reply, fileName, CSV_CONTENT_TYPE, createAuditCsvStream(readContext, filter, language));
    },
  );

  app.get(
    "/audit-events/verification",
    { config, schema: { summary: "Verify the audit chain", response: { 200: auditVerificationSchema } } },
    ({ readContext }) => verifyChain(iterateAuditEvents(readContext.database, readContext.organization.id)),
  );
}
