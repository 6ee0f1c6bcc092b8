import type { nonConformities as english } from "../en/nonConformities";

export const nonConformities: typeof english = { errors: {} };
