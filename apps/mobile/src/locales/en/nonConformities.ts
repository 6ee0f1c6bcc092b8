export const nonConformities = { errors: {} };
