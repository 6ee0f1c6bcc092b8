import { constructionModule } from "./manifests/construction";
import { coreModule } from "./manifests/core";
import { environmentModule } from "./manifests/environment";
import { facilitiesModule } from "./manifests/facilities";
import { fireSafetyModule } from "./manifests/fireSafety";
import { healthSafetyModule } from "./manifests/healthSafety";
import { privacyModule } from "./manifests/privacy";
import { utilitiesModule } from "./manifests/utilities";
import type { ModuleManifest, Obligation } from "./schemas";
import { ApiError } from "../schemas";

export const CATALOG_COMPILED_ON = "2027-01-08";

/** In display order. */
export const MODULES: ModuleManifest[] = [
  coreModule,
  healthSafetyModule,
  fireSafetyModule,
  environmentModule,
  privacyModule,
  constructionModule,
  facilitiesModule,
  utilitiesModule,
];

export const OBLIGATIONS: Obligation[] = MODULES.flatMap((manifest) => manifest.obligations);

export function findModule(key: string): ModuleManifest | undefined {
  return MODULES.find((manifest) => manifest.key === key);
}

/** Accepts null, the `obligationKey` of a process that was not adopted from the catalog. */
export function findObligation(key: string | null): Obligation | undefined {
  return OBLIGATIONS.find((obligation) => obligation.key === key);
}

export function getObligation(obligationKey: string): Obligation {
  const obligation = findObligation(obligationKey);
  if (!obligation) {
    throw new ApiError("not_found", `obligationKey=${obligationKey} is not in the catalog`);
  }
  return obligation;
}
