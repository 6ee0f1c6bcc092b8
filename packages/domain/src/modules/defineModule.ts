import type { ModuleManifest, Obligation } from "./schemas";

const OBLIGATION_DEFAULTS = {
  intervalMonths: null,
  fixedDate: null,
  anchorDay: null,
  filingLeadMonths: null,
  nextStatutoryDueDate: null,
  intervalVariants: [],
  assetCategory: null,
  note: null,
} satisfies Partial<Obligation>;

type OptionalField = keyof typeof OBLIGATION_DEFAULTS | "offenseKeys";
type ObligationDefinition = Omit<Obligation, OptionalField | "moduleKey"> & Partial<Pick<Obligation, OptionalField>>;

interface ModuleDefinition extends Omit<ModuleManifest, "obligations"> {
  obligations: ObligationDefinition[];
}

/** Completes each obligation with its defaults, its `moduleKey` and, unless it has its own, the module's `offenseKeys`. */
export function defineModule(definition: ModuleDefinition): ModuleManifest {
  return {
    ...definition,
    obligations: definition.obligations.map((obligation) => ({
      ...OBLIGATION_DEFAULTS,
      moduleKey: definition.key,
      offenseKeys: definition.offenseKeys,
      ...obligation,
    })),
  };
}
