export const organization = {
  errors: {
    duplicate_member: "{{email}} is already in the organisation.",
    unit_too_deep: "Units can be nested at most {{maxDepth}} levels deep.",
    core_module_required: "The core module cannot be turned off.",
  },
};
