export const controls = {
  errors: {
    offense_family_mapped:
      "Processes are linked to this offence family (art. 6(2)(a)). Unlink or archive them before excluding it.",
    duplicate_offense_exclusion: "This offence family is already excluded.",
    model_version_acknowledged: "People have acknowledged this version, so it can no longer change. Add a new version.",
    model_version_not_adopted: "This version can be acknowledged from its resolution date.",
    model_document_required: "This version can be acknowledged once its PDF is attached.",
    duplicate_acknowledgement: "You have already acknowledged this version.",
  },
};
