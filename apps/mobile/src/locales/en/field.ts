export const field = { errors: {} };
