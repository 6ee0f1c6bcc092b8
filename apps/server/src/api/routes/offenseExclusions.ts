import type { ApiInstance } from "../types";

export function registerOffenseExclusionRoutes(_app: ApiInstance): void {}
