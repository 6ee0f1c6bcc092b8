import type { Scene } from "../driver";

export const importScenes: Record<string, Scene> = {};
