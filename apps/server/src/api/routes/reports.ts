import type { ApiInstance } from "../types";

export function registerReportRoutes(_app: ApiInstance): void {}
