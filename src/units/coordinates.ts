import { CoordinateFormat } from "coordinate-format";
import { type Bbox, bboxWidthDeg } from "@/geo/bbox";
import { type GeoPoint, wrap180 } from "@/geo/position";
import { DASH, isKnown, type Reading } from "@/units/missing";
import type { UnitPreferences } from "@/units/preferences";

type Notation = UnitPreferences["position"];

const NOTATIONS = {
  degrees: { writer: new CoordinateFormat("degrees", { precision: 5 }), stepsPerDeg: 100_000 },
  minutes: { writer: new CoordinateFormat("minutes", { precision: 3 }), stepsPerDeg: 60_000 },
  seconds: { writer: new CoordinateFormat("seconds", { precision: 1 }), stepsPerDeg: 36_000 },
};

function formatAngle(deg: number, axis: "latitude" | "longitude", notation: Notation): string {
  const { writer, stepsPerDeg } = NOTATIONS[notation];
  // The library rounds only the last part, which gives 60.000′. So round the whole angle first,
  // and stay a little above the step, where no floor can fall short of it.
  const steps = Math.round(Math.abs(deg) * stepsPerDeg);
  const rounded = (Math.sign(deg) * (steps === 0 ? 0 : steps + 0.01)) / stepsPerDeg;
  // Minutes and seconds keep two digits, so that a moving position does not jitter.
  return writer[axis](rounded).replace(/ (?=\d(\.\d+)?[′″])/g, " 0");
}

export function formatLatitude(lat: Reading, notation: Notation = "minutes"): string {
  return isKnown(lat) ? formatAngle(lat, "latitude", notation) : DASH;
}

export function formatLongitude(lon: Reading, notation: Notation = "minutes"): string {
  return isKnown(lon) ? formatAngle(wrap180(lon), "longitude", notation) : DASH;
}

export function formatPosition(
  at: GeoPoint | null | undefined,
  notation: Notation = "minutes",
): string {
  if (!isKnown(at?.lat) || !isKnown(at.lon)) return DASH;
  return `${formatLatitude(at.lat, notation)}, ${formatLongitude(at.lon, notation)}`;
}

function formatEdge(deg: number, positive: string, negative: string): string {
  const size = Number(Math.abs(deg).toFixed(2));
  return `${size}°${size === 0 || size === 180 ? "" : deg > 0 ? positive : negative}`;
}

/** The edges of a box, south to north and west to east: "40°N–52.5°N, 15°W–2°E". */
export function formatArea(box: Bbox | null | undefined): string {
  if (!box?.every(isKnown)) return DASH;
  const [south, west, north, east] = box;
  const latitudes = [south, north].map((lat) => formatEdge(lat, "N", "S")).join("–");
  const longitudes = [west, east].map((lon) => formatEdge(wrap180(lon), "E", "W")).join("–");
  return `${latitudes}, ${bboxWidthDeg(box) >= 360 ? "all longitudes" : longitudes}`;
}
