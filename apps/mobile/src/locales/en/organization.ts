export const organization = {
  errors: {
    own_approval_limit: "Nobody sets their own approval limit. Ask another administrator or a compliance officer.",
    duplicate_member: "{{email}} is already in the organisation.",
    last_admin: "{{name}} is the only administrator who can sign in. Another administrator must set a password first.",
    invitation_accepted: "{{name}} has already accepted the invitation.",
    successor_is_same_member: "Choose someone other than {{name}}.",
    unit_too_deep: "Units can be nested at most {{maxDepth}} levels deep.",
    unit_cycle: "A unit cannot move below itself.",
    unit_is_root: "The top unit cannot be deleted.",
    unit_has_children: "The unit still holds {{count}} units. Move them first.",
    unit_has_children_one: "The unit still holds 1 unit. Move it first.",
    unit_has_members: "The unit still holds {{count}} people, counting any who are deactivated. Move them first.",
    unit_has_members_one: "The unit still holds 1 person, active or deactivated. Move them first.",
    unit_has_sites: "The unit still holds {{count}} sites. Move them first.",
    unit_has_sites_one: "The unit still holds 1 site. Move it first.",
    core_module_required: "The core module cannot be turned off.",
  },
};
