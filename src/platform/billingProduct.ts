/** The non-consumable product's id in both stores. */
export const FULL_TIER_PRODUCT = "org.fairlead.app.full";
