import type { ApiInstance } from "../types";

export function registerSiteRoutes(_app: ApiInstance): void {}
