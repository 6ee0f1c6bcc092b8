import { evidenceExportSchema, getEvidenceFileName } from "@ottempera/domain";

import { createArchiveStream } from "../../services/evidence/archive";
import { createExportContext } from "../../services/evidence/exportContext";
import { recordEvidenceExport } from "../../services/evidence/recording";
import { sendDownload } from "../download";
import type { ApiInstance } from "../types";
import { runWrite } from "../write";

export function registerEvidenceExportRoutes(app: ApiInstance): void {
  app.get(
    "/evidence-export",
    {
      config: { permission: "auditLog.read" },
      // Fastify answers HEAD by running the handler, which would audit and generate an archive that nobody receives.
      exposeHeadRoute: false,
      schema: { summary: "Download the evidence of a period as a ZIP archive", querystring: evidenceExportSchema },
    },
    async (request, reply) => {
      const fileName = getEvidenceFileName(request.query);
      const manifest = await runWrite(request, (context) => recordEvidenceExport(context, request.query, fileName));
      const context = createExportContext(request.readContext, request.query);
      return sendDownload(
        reply,
        fileName,
        "application/zip",
        createArchiveStream(context, manifest, app.dependencies.fileStorage),
      );
    },
  );
}
