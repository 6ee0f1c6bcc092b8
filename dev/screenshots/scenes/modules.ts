import type { Scene } from "../driver";

export const moduleScenes: Record<string, Scene> = {};
