export const moduleErrorStatuses = {
  interval_variant_invalid: 422,
  adoption_date_type_invalid: 422,
  adoption_subject_invalid: 422,
  last_completion_in_future: 422,
  obligation_already_adopted: 422,
  obligation_already_excluded: 422,
} as const;
