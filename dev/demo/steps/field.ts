import { HISTORY_DAYS, type DemoStep } from "../demo";
import { createSitesAndAssets } from "../sites";

export const fieldSteps: DemoStep[] = [{ daysAgo: HISTORY_DAYS, run: createSitesAndAssets }];
