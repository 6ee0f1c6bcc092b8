import type { ApiInstance } from "../types";

export function registerAuditEventRoutes(_app: ApiInstance): void {}
