import type { DemoStep } from "../demo";

export const controlSteps: DemoStep[] = [];
