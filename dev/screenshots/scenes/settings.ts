import type { Scene } from "../driver";

export const settingsScenes: Record<string, Scene> = {};
