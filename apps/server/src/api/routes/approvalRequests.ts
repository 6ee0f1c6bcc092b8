import type { ApiInstance } from "../types";

export function registerApprovalRequestRoutes(_app: ApiInstance): void {}
