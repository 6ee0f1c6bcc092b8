import type { ApiInstance } from "../types";

export function registerSupervisoryEventRoutes(_app: ApiInstance): void {}
