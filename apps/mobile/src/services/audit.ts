import {
  AUDIT_EXPORT_FILE_NAMES,
  type AuditEvent,
  type AuditFilter,
  type AuditVerification,
  type Language,
  type Page,
} from "@ottempera/domain";

import type { ServerContext } from "./context";
import { shareDownload } from "./downloads";

export function fetchAuditEvents(
  { api }: ServerContext,
  filter: AuditFilter,
  cursor?: string,
): Promise<Page<AuditEvent>> {
  return api.sendRequest({ method: "GET", path: "/audit-events", query: { ...filter, cursor } });
}

export function exportAuditEvents(context: ServerContext, filter: AuditFilter, language: Language): Promise<void> {
  return shareDownload(context, {
    path: "/audit-events/export",
    query: { ...filter, language },
    fileName: AUDIT_EXPORT_FILE_NAMES[language],
    mime: "text/csv",
  });
}

export function verifyAuditChain({ api }: ServerContext): Promise<AuditVerification> {
  return api.sendRequest({ method: "GET", path: "/audit-events/verification" });
}
