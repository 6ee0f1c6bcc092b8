import type { ApiInstance } from "../types";

export function registerModelVersionRoutes(_app: ApiInstance): void {}
