import type { ApiInstance } from "../types";

export function registerNonConformityRoutes(_app: ApiInstance): void {}
