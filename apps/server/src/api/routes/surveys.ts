import type { ApiInstance } from "../types";

export function registerSurveyRoutes(_app: ApiInstance): void {}
