import type { ApiInstance } from "../types";

export function registerDelegationRoutes(_app: ApiInstance): void {}
