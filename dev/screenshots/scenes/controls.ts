import type { Scene } from "../driver";

export const controlScenes: Record<string, Scene> = {};
