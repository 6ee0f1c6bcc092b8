import type { ApiInstance } from "../types";

export function registerObligationRoutes(_app: ApiInstance): void {}
