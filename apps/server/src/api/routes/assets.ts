import type { ApiInstance } from "../types";

export function registerAssetRoutes(_app: ApiInstance): void {}
