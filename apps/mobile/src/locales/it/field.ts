import type { field as english } from "../en/field";

export const field: typeof english = { errors: {} };
