export const modules = {
  errors: {
    interval_variant_invalid: "Choose the case that applies.",
    adoption_date_type_invalid: "This obligation needs its first due date.",
    adoption_subject_invalid: "Choose what this obligation applies to.",
    last_completion_in_future: "The last date cannot be in the future.",
    obligation_already_adopted: "This obligation is adopted. Archive its process before marking it as not applicable.",
    obligation_already_excluded: "This obligation is already marked as not applicable.",
  },
};
