export const organizationErrorStatuses = {
  duplicate_member: 422,
  unit_too_deep: 422,
  core_module_required: 422,
} as const;
