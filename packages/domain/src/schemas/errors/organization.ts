export const organizationErrorStatuses = {
  own_approval_limit: 403,
  duplicate_member: 422,
  last_admin: 422,
  invitation_accepted: 422,
  successor_is_same_member: 422,
  unit_too_deep: 422,
  unit_cycle: 422,
  unit_is_root: 422,
  unit_has_children: 422,
  unit_has_members: 422,
  unit_has_sites: 422,
  core_module_required: 422,
} as const;
