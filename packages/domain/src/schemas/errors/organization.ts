export const organizationErrorStatuses = {} as const;
