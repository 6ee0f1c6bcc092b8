export const controls = { errors: {} };
