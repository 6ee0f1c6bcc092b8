import type { ApiInstance } from "../types";

export function registerModuleRoutes(_app: ApiInstance): void {}
