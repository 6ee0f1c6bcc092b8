import type { Scene } from "../driver";

export const processScenes: Record<string, Scene> = {};
