import type { Scene } from "../driver";

export const fieldScenes: Record<string, Scene> = {};
