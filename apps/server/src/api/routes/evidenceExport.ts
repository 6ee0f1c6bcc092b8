import type { ApiInstance } from "../types";

export function registerEvidenceExportRoutes(_app: ApiInstance): void {}
