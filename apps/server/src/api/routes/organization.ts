import type { ApiInstance } from "../types";

export function registerOrganizationRoutes(_app: ApiInstance): void {}
