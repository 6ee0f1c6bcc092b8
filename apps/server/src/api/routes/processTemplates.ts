import type { ApiInstance } from "../types";

export function registerProcessTemplateRoutes(_app: ApiInstance): void {}
