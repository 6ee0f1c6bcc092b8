import type { modules as english } from "../en/modules";

export const modules: typeof english = {
  errors: {
    interval_variant_invalid: "Scegli il caso applicabile.",
    adoption_date_type_invalid: "Per questo adempimento serve la prima scadenza.",
    adoption_subject_invalid: "Scegli a chi o a che cosa si applica l'adempimento.",
    last_completion_in_future: "L'ultima esecuzione non può essere nel futuro.",
    obligation_already_adopted:
      "L'adempimento è adottato. Archivia il suo processo prima di segnarlo come non applicabile.",
    obligation_already_excluded: "L'adempimento è già segnato come non applicabile.",
  },
};
