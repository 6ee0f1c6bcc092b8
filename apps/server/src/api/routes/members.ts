import type { ApiInstance } from "../types";

export function registerMemberRoutes(_app: ApiInstance): void {}
