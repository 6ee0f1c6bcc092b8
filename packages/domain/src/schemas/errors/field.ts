export const fieldErrorStatuses = {
  duplicate_asset_code: 422,
  site_has_assets: 422,
  site_has_activities: 422,
  asset_has_activities: 422,
  asset_not_in_round: 422,
} as const;
