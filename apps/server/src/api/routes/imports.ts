import type { ApiInstance } from "../types";

export function registerImportRoutes(_app: ApiInstance): void {}
