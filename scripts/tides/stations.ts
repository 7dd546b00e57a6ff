import { near, type Station, stations, stationsById } from "@neaps/tide-database";

import { wrap180 } from "@/geo/position";
import type { StationFile } from "@/server/tides/bundled";
import { correction, directionOf } from "@/tides/formats/fields";

import { rounded, yearlyTable } from "./table";

const DATUMS: Record<string, string> = {
  LAT: "Lowest Astronomical Tide",
  LLWLT: "Lower Low Water, Large Tide",
  MLLW: "Mean Lower Low Water",
  MLWS: "Mean Low Water Springs",
  MSL: "Mean Sea Level",
  NLLW: "Nearly Lowest Low Water",
  TLT: "Theoretical Lowest Tide",
};
/** TICON's phases for these differ from NOAA's at the same gauges, or NOAA has none to compare. */
const UNSURE = new Set("M1 SGM S3 T3 R3 MA2 MB2 3L2 3N2 2MK5 2MO5".split(" "));
/** Anchorage alone has these, and the library's arguments for them are not NOAA's. */
const UNSURE_AT_NOAA = new Set("MP1 MLN2S2 MKL2S2 ML4 MSK5 3KM5 4MLS8 3ML8 4MSL12".split(" "));
const MOST_UNSURE_M = 0.1;
/** A gauge with less is on a lake, up a river or in a sea that the weather rules. */
const LEAST_TIDE_M = 0.05;

/** About 20 minutes. */
const MOST_APART_DEG = 10;

const isNoaa = ({ id }: Station) => id.startsWith("noaa/");

function sizeOf(station: Station, counts: (name: string) => boolean): number {
  const waves = station.harmonic_constituents.filter(({ name }) => counts(name));
  return Math.hypot(...waves.map(({ amplitude }) => amplitude));
}

const m2Of = (station: Station) => station.harmonic_constituents.find(({ name }) => name === "M2");

/** A record kept in the wrong time zone shows as a phase that no gauge beside it shares. */
function isContradicted(station: Station): boolean {
  const others = near({ ...station, maxDistance: 3, includeAll: true }).flatMap(([other]) =>
    other.id !== station.id && other.type === "reference" && other.kind === "tide"
      ? (m2Of(other) ?? [])
      : [],
  );
  const { phase } = m2Of(station)!;
  return (
    others.length > 0 && others.every((m2) => Math.abs(wrap180(m2.phase - phase)) > MOST_APART_DEG)
  );
}

function isWanted(station: Station): boolean {
  if (!station.license.commercial_use) return false;
  if (isNoaa(station)) return true;
  return (
    station.source.name === "TICON-4" &&
    // NOAA's own stations cover these waters, on the charts' datum.
    station.country_code !== "US" &&
    station.disclaimers === "No obvious issues" &&
    sizeOf(station, (name) => UNSURE.has(name)) <= MOST_UNSURE_M &&
    sizeOf(station, (name) => name === "M2" || name === "K1") >= LEAST_TIDE_M &&
    !isContradicted(station)
  );
}

/** NaN where the station lacks a datum. */
function meanOf({ kind, current, datums, chart_datum = "" }: Station): number {
  if (kind === "current") return current?.mean_flow ?? 0;
  return chart_datum in DATUMS ? datums.MSL - datums[chart_datum] : NaN;
}

const clocks = new Map<string, string>();

/** The zone's time at one moment, which tells whether two zones keep the same clock. */
function clockOf({ timezone: timeZone }: Station): string {
  if (!clocks.has(timeZone))
    clocks.set(timeZone, new Date(Date.UTC(2026, 0)).toLocaleString("en", { timeZone }));
  return clocks.get(timeZone)!;
}

function correctionsOf({ offsets, current }: Station) {
  if (offsets) {
    const { time, height } = offsets;
    const [max, min] = (["high", "low"] as const).map((side) => {
      const by = rounded(height[side], 3);
      return height.type === "ratio"
        ? correction(time[side], by, 0)
        : correction(time[side], 1, by);
    });
    return { max, min, floodBeginsMinutes: null, ebbBeginsMinutes: null };
  }
  const { flood_time, ebb_time, flood_speed_ratio, ebb_speed_ratio, ...slacks } = current!.offsets!;
  if (flood_time == null || ebb_time == null || !flood_speed_ratio || !ebb_speed_ratio) return null;
  return {
    max: correction(flood_time, rounded(flood_speed_ratio, 3), 0),
    min: correction(ebb_time, rounded(ebb_speed_ratio, 3), 0),
    floodBeginsMinutes: slacks.slack_before_flood ?? null,
    ebbBeginsMinutes: slacks.slack_before_ebb ?? null,
  };
}

function factsOf(station: Station, reference: Station) {
  const { name, context, context_derived, region, country, current } = station;
  const isHeight = station.kind === "tide";
  const datum = DATUMS[reference.chart_datum ?? ""];
  const places = [name, context_derived ? null : context, isNoaa(station) ? region : country];
  return {
    id: station.id.replace(/\W/g, "-").slice(0, 64),
    name: [...new Set(places.filter(Boolean))].join(", "),
    lat: rounded(station.latitude, 5),
    lon: rounded(station.longitude, 5),
    kind: isHeight ? ("height" as const) : ("current" as const),
    code: isNoaa(station) ? station.source.id : null,
    datum: !isHeight ? null : isNoaa(station) ? datum : `${datum}, estimated from the gauge`,
    timeZone: station.timezone,
    floodDeg: directionOf(current?.flood_direction ?? NaN),
    ebbDeg: directionOf(current?.ebb_direction ?? NaN),
  };
}

/** The database's stations that may be served and can be predicted. */
export function stationFile(): StationFile {
  const names: string[] = [];
  const references: StationFile["references"] = [];
  const places = new Map<Station, number>();
  const placeOf = (station: Station) => {
    if (!places.has(station)) {
      const terms = station.harmonic_constituents.flatMap(({ name, amplitude, phase }) => {
        if (amplitude === 0 || (isNoaa(station) ? UNSURE_AT_NOAA : UNSURE).has(name)) return [];
        if (!names.includes(name)) names.push(name);
        return [names.indexOf(name), rounded(amplitude, 4), rounded(phase, 1)];
      });
      places.set(station, references.push({ mean: rounded(meanOf(station), 3), terms }) - 1);
    }
    return places.get(station)!;
  };

  const kept = stations.filter(isWanted).flatMap((station): StationFile["stations"] => {
    // A meter's other depths are there only for the stations that follow them.
    if (station.id.includes("@") && stationsById.has(station.id.split("@")[0])) return [];
    const offsets = station.offsets ?? station.current?.offsets;
    const base =
      station.type === "reference" ? station : stationsById.get(offsets?.reference ?? "");
    if (base?.type !== "reference" || !isWanted(base)) return [];
    if (Number.isNaN(meanOf(base)) || sizeOf(base, () => true) === 0) return [];
    const facts = factsOf(station, base);
    if (base === station) return [{ ...facts, model: placeOf(base) }];
    const corrections = correctionsOf(station);
    // Across a zone's edge, some of NOAA's corrections include the change of clock and some do not.
    if (!corrections || clockOf(station) !== clockOf(base)) return [];
    return [{ ...facts, model: { type: "offset", reference: placeOf(base), ...corrections } }];
  });
  return { table: yearlyTable(names), references, stations: kept };
}
