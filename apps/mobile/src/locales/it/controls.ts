import type { controls as english } from "../en/controls";

export const controls: typeof english = {
  errors: {
    offense_family_mapped:
      "Ci sono processi collegati a questa famiglia di reati (art. 6, c. 2, lett. a). Scollegali o archiviali prima di escluderla.",
    duplicate_offense_exclusion: "Questa famiglia di reati è già esclusa.",
    model_version_acknowledged:
      "Questa versione ha già delle prese visione e non si può più modificare. Aggiungi una nuova versione.",
    model_version_not_adopted: "La presa visione è possibile dalla data della delibera.",
    model_document_required: "La presa visione è possibile quando è allegato il PDF del Modello.",
    duplicate_acknowledgement: "Hai già preso visione di questa versione.",
  },
};
