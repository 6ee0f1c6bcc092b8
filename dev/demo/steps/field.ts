import type { DemoStep } from "../demo";

export const fieldSteps: DemoStep[] = [];
