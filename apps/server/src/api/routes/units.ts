import type { ApiInstance } from "../types";

export function registerUnitRoutes(_app: ApiInstance): void {}
