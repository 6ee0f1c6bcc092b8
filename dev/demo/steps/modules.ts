import type { DemoStep } from "../demo";

export const moduleSteps: DemoStep[] = [];
