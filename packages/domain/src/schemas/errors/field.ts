export const fieldErrorStatuses = {} as const;
