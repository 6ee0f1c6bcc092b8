import type { organization as english } from "../en/organization";

export const organization: typeof english = {
  errors: {
    own_approval_limit:
      "Nessuno può impostare il proprio limite di spesa. Chiedi a un altro amministratore o a un responsabile compliance.",
    duplicate_member: "{{email}} fa già parte dell'organizzazione.",
    last_admin:
      "{{name}} è l'unico amministratore che può accedere. Serve prima un altro amministratore che abbia impostato la password.",
    invitation_accepted: "{{name}} ha già accettato l'invito.",
    successor_is_same_member: "Scegli una persona diversa da {{name}}.",
    unit_too_deep: "Le unità possono avere al massimo {{maxDepth}} livelli.",
    unit_cycle: "Un'unità non può essere spostata sotto sé stessa.",
    unit_is_root: "L'unità principale non si può eliminare.",
    unit_has_children: "L'unità contiene ancora {{count}} unità. Prima spostale.",
    unit_has_children_one: "L'unità contiene ancora 1 unità. Prima spostala.",
    unit_has_members: "L'unità contiene ancora {{count}} persone, comprese quelle disattivate. Prima spostale.",
    unit_has_members_one: "L'unità contiene ancora 1 persona, attiva o disattivata. Prima spostala.",
    unit_has_sites: "L'unità contiene ancora {{count}} sedi. Prima spostale.",
    unit_has_sites_one: "L'unità contiene ancora 1 sede. Prima spostala.",
    core_module_required: "Il modulo di base non si può disattivare.",
  },
};
