import type { Scene } from "../driver";

export const organizationScenes: Record<string, Scene> = {};
