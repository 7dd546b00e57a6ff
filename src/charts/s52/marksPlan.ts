import type { ChartStyle } from "@/charts/chart";
import { aidSymbols } from "@/charts/s52/aids/aidSymbols";
import { numberOf } from "@/charts/s52/aids/attributes";
import { type LightSectors, lightSectors } from "@/charts/s52/aids/sectors";
import {
  dangerSymbols,
  isAlwaysDry,
  isDanger,
  isObstacle,
  ISOLATED_DANGER,
  liesInSafeWater,
  worstDepthM,
} from "@/charts/s52/dangers";
import {
  edgesOf,
  extentOf,
  innerSpot,
  type Spot,
  spotAt,
  spotsAlong,
  type WorldRect,
} from "@/charts/s52/marksAnchors";
import { pointSymbol } from "@/charts/s52/points";
import type { ChartSymbol } from "@/charts/s52/symbol";
import { aidCaptions, type Caption, captions, depthText } from "@/charts/s52/text";
import type { Cell, Feature } from "@/charts/s57/cell";

/** What one feature puts on the screen, whatever the view. */
export interface FeatureMark {
  feature: Feature;
  role: "aid" | "light" | "danger" | "other";
  /** Higher is drawn on top. */
  priority: number;
  /** Of a danger. Where they crowd, the one with the least is drawn. */
  depthM?: number;
  symbols: ChartSymbol[];
  sectors: LightSectors | null;
  captions: Caption[];
  /** The point itself, the middle of a line, or a place inside an area. */
  anchor: Spot;
  /** Null for a point. */
  extent: WorldRect | null;
  /** SCAMIN does not hide it. */
  atEveryScale: boolean;
}

function placeOf({ geometry }: Feature): Pick<FeatureMark, "anchor" | "extent"> | null {
  if (geometry.kind === "point")
    return { anchor: spotAt(geometry.lon, geometry.lat), extent: null };
  const edges = edgesOf(geometry);
  if (edges.length === 0) return null;
  const extent = extentOf(edges);
  const anchor = geometry.kind === "area" ? innerSpot(edges, extent) : spotsAlong(edges)[0];
  return { anchor, extent };
}

type Look = Pick<FeatureMark, "role" | "priority" | "symbols" | "captions"> & Partial<FeatureMark>;

function lookOf(feature: Feature, cell: Cell, style: ChartStyle): Look | null {
  if (isDanger(feature)) {
    // Above other points and below the aids that mark it, with the shoalest on top.
    const depthM = worstDepthM(feature);
    const priority = 7.5 - Math.atan(depthM) / 4;
    return {
      role: "danger",
      priority,
      depthM,
      symbols: dangerSymbols(feature, style),
      captions: [],
    };
  }
  const symbols = aidSymbols(feature, cell);
  if (symbols && feature.class === "LIGHTS") {
    if (!style.lights) return null;
    const sectors = lightSectors(feature, cell);
    const texts = sectors?.arc ? [] : aidCaptions(feature, style).filter(({ text }) => text);
    return { role: "light", priority: 8.5, symbols, sectors, captions: texts };
  }
  if (symbols) return { role: "aid", priority: 9, symbols, captions: aidCaptions(feature, style) };
  const point = pointSymbol(feature);
  const texts = captions(feature, style);
  if (!point && texts.length === 0) return null;
  const priority = Math.min(6.5, point?.priority ?? 0);
  return { role: "other", priority, symbols: point ? [point.symbol] : [], captions: texts };
}

/** `safeWaterM` is the least depth of the areas that are shaded as safe. */
export function planMark(
  feature: Feature,
  cell: Cell,
  style: ChartStyle,
  safeWaterM: number,
): FeatureMark | null {
  const look = lookOf(feature, cell, style);
  const place = look && placeOf(feature);
  if (!look || !place) return null;
  // An obstacle's line or area is painted, and its mark is only a name or a clearance.
  const atEveryScale = !place.extent && isObstacle(feature);
  const mark = { feature, sectors: null, atEveryScale, ...look, ...place };
  if (look.role !== "danger") return mark;
  if (!liesInSafeWater(feature, cell, place.anchor, style.safetyDepthM, safeWaterM)) return mark;
  if (isAlwaysDry(feature)) return { ...mark, priority: 8, atEveryScale: true };
  const depthM = numberOf(feature, "VALSOU");
  const texts = (depthM === null ? [] : [depthText(depthM, style)]).map((text): Caption => ({
    text,
    rank: 10,
    size: 10,
    token: "SNDG2",
    weight: "bold",
  }));
  return { ...mark, priority: 8, atEveryScale: true, symbols: [ISOLATED_DANGER], captions: texts };
}
