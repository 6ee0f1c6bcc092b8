export const moduleErrorStatuses = {} as const;
