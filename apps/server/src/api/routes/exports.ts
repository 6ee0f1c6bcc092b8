import type { ApiInstance } from "../types";

export function registerExportRoutes(_app: ApiInstance): void {}
