import type { organization as english } from "../en/organization";

export const organization: typeof english = {
  errors: {
    duplicate_member: "{{email}} fa già parte dell'organizzazione.",
    unit_too_deep: "Le unità possono avere al massimo {{maxDepth}} livelli.",
    core_module_required: "Il modulo di base non si può disattivare.",
  },
};
