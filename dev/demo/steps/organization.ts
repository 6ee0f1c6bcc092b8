import type { DemoStep } from "../demo";

export const organizationSteps: DemoStep[] = [];
