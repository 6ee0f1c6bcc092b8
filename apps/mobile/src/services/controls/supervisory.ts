import {
  getEvidenceFileName,
  type EvidenceExportQuery,
  type Page,
  type SupervisoryEvent,
  type SupervisoryKind,
} from "@ottempera/domain";

import type { ServerContext } from "../context";
import { shareDownload } from "../downloads";

export function fetchSupervisoryEvents(
  { api }: ServerContext,
  query: { kind?: SupervisoryKind; cursor?: string },
): Promise<Page<SupervisoryEvent>> {
  return api.sendRequest({ method: "GET", path: "/supervisory-events", query });
}

export function shareEvidenceExport(context: ServerContext, query: EvidenceExportQuery): Promise<void> {
  return shareDownload(context, {
    path: "/evidence-export",
    query,
    fileName: getEvidenceFileName(query),
    mime: "application/zip",
  });
}
