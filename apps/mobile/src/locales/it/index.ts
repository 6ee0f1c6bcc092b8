import type { en } from "../en";
import { activities } from "./activities";
import { approvals } from "./approvals";
import { audit } from "./audit";
import { auth } from "./auth";
import { common } from "./common";
import { controls } from "./controls";
import { dashboard } from "./dashboard";
import { field } from "./field";
import { imports } from "./imports";
import { modules } from "./modules";
import { navigation } from "./navigation";
import { nonConformities } from "./nonConformities";
import { organization } from "./organization";
import { processes } from "./processes";
import { records } from "./records";
import { settings } from "./settings";
import { values } from "./values";

const errors = {
  ...common.errors,
  ...activities.errors,
  ...approvals.errors,
  ...controls.errors,
  ...field.errors,
  ...imports.errors,
  ...modules.errors,
  ...nonConformities.errors,
  ...organization.errors,
  ...processes.errors,
};

export const it: typeof en = {
  activities,
  approvals,
  audit,
  auth,
  common,
  controls,
  dashboard,
  field,
  imports,
  modules,
  navigation,
  nonConformities,
  organization,
  processes,
  records,
  settings,
  values,
  errors,
};
