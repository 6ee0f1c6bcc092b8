import type { DemoStep } from "../demo";

export const processSteps: DemoStep[] = [];
