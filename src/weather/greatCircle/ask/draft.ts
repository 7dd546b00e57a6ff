import { proxy } from "valtio/vanilla";

import type { ForecastParam } from "@/api/forecasts";
import { clamp } from "@/geo/clamp";
import type { GeoPoint } from "@/geo/position";
import { rounded, viaFromText } from "@/weather/greatCircle/ask/track";

export const HALF_WIDTH_NM = { min: 10, max: 1500 };
export const SPEED_KN = { min: 0, max: 100 };
export const BUDGET_KB = { min: 1, max: 100_000 };

/** The request sheet's form, kept across restarts. A number is null while its field is wrong. */
export interface CorridorDraft {
  via: readonly GeoPoint[];
  halfWidthNm: number | null;
  followsBoat: boolean;
  keepsStart: boolean;
  /** A time that has passed means now. */
  departureMs: number;
  /** Null takes the polar's. */
  speedsKn: { slowest: number | null; fastest: number | null } | null;
  model: string;
  /** The model for where and when the first has nothing. Null picks one, and "" is none. */
  beyond: string | null;
  resolution: number;
  step: number;
  days: number;
  params: readonly ForecastParam[];
  outerPressure: boolean;
  fitsBudget: boolean;
  budgetKb: number | null;
}

export const corridorDraft = proxy<CorridorDraft>({
  via: [],
  halfWidthNm: 150,
  followsBoat: true,
  keepsStart: true,
  departureMs: 0,
  speedsKn: null,
  model: "",
  beyond: null,
  resolution: 0.5,
  step: 6,
  days: 10,
  params: ["wind"],
  outerPressure: false,
  fitsBudget: false,
  budgetKb: 30,
});

/** The corridor and its pins are on the chart only while the sheet is on top. */
export const corridorEditing = proxy({ isOpen: false });

export function changeDraft(change: Partial<CorridorDraft>): void {
  Object.assign(corridorDraft, change);
}

/** Replaces `count` points from an index on. */
export function spliceVia(index: number, count: number, ...points: GeoPoint[]): void {
  const via = [...corridorDraft.via];
  via.splice(index, count, ...points.map(rounded));
  corridorDraft.via = via;
}

/** A link's track and width, or null if either cannot be read. */
export function draftFromLink(viaText: string, widthText?: string): Partial<CorridorDraft> | null {
  const via = viaFromText(viaText);
  if (!via || !widthText) return via && { via };
  const { min, max } = HALF_WIDTH_NM;
  const nm = Number(widthText);
  return nm > 0 ? { via, halfWidthNm: clamp(Math.round(nm), min, max) } : null;
}
