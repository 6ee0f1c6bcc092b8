export const controlErrorStatuses = {} as const;
