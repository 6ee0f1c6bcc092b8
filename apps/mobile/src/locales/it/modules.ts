import type { modules as english } from "../en/modules";

export const modules: typeof english = { errors: {} };
