export const modules = { errors: {} };
