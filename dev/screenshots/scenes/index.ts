import { controlScenes } from "./controls";
import { coreScenes } from "./core";
import { fieldScenes } from "./field";
import { importScenes } from "./imports";
import { moduleScenes } from "./modules";
import { organizationScenes } from "./organization";
import { processScenes } from "./processes";
import { settingsScenes } from "./settings";

export const scenes = {
  ...coreScenes,
  ...processScenes,
  ...organizationScenes,
  ...fieldScenes,
  ...moduleScenes,
  ...controlScenes,
  ...importScenes,
  ...settingsScenes,
};
