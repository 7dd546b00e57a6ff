export type Detent = "small" | "half" | "full";

export type DetentHeights = Record<Detent, number>;

/** From this window width on, sheets are a side panel. */
export const PANEL_FROM_WIDTH = 700;
export const PANEL_WIDTH = 380;
/** How much of the window a sheet covers at half height. */
export const HALF_SHARE = 0.52;

/** How far ahead a flick is projected. */
const FLICK_S = 0.15;

export function detentHeights(
  windowHeight: number,
  insets: { top: number; bottom: number },
): DetentHeights {
  const full = windowHeight - insets.top - 12;
  const small = Math.min(full, 236 + insets.bottom);
  return { small, half: Math.max(small, Math.round(windowHeight * HALF_SHARE)), full };
}

/** Where a sheet let go at this height comes to rest. The speed is positive upward. */
export function restingDetent(
  heights: DetentHeights,
  height: number,
  speed: number,
): Detent | "closed" {
  const aim = height + speed * FLICK_S;
  if (aim < heights.small * 0.6) return "closed";
  if (aim < (heights.small + heights.half) / 2) return "small";
  return aim < (heights.half + heights.full) / 2 ? "half" : "full";
}
