import type { Feature } from "@/account/tiers";
import type { Depth } from "@/boat/depth";
import { type GeoPoint, wrap180 } from "@/geo/position";
import type { DerivedValues } from "@/instruments/derive";
import type { Readings } from "@/position/feed";
import type { Formatters } from "@/units/format";
import { DASH, isKnown, type Reading } from "@/units/missing";

export interface TileInputs {
  /** Null unless the fix is fresh. */
  position: GeoPoint | null;
  nowMs: number;
  readings: Partial<Readings>;
  derived: DerivedValues;
  depth: Depth | null;
  format: Formatters;
}

/** What a tile shows: a figure of one or two lines, its unit, and a note that qualifies it. */
export interface TileFace {
  figure: string;
  unit?: string;
  note?: string;
}

interface TileKind {
  label: string;
  name: string;
  feature: Feature;
  face(inputs: TileInputs): TileFace;
}

/** Parts "6.4 kn" into figure and unit. */
function measured(text: string, note?: string): TileFace {
  if (text === DASH) return { figure: DASH };
  const [figure, ...unit] = text.split(" ");
  return { figure, unit: unit.join(" "), note };
}

function direction({ bearing }: Formatters, deg: Reading, note?: string): TileFace {
  return isKnown(deg) ? { figure: bearing(deg), unit: "T", note } : { figure: DASH };
}

function sided(deg: Reading, note?: string): TileFace {
  if (!isKnown(deg)) return { figure: DASH };
  const size = Math.round(Math.abs(wrap180(deg)));
  const side = wrap180(deg) < 0 ? "port" : "stbd";
  return { figure: `${size}°`, unit: size % 180 ? side : undefined, note };
}

const apparentNote = ({ heelCorrected }: DerivedValues) =>
  heelCorrected ? "Heel corrected" : undefined;
const trueNote = (derived: DerivedValues) =>
  derived.windFromBoat ? "From the boat" : apparentNote(derived);

const KINDS = {
  sog: {
    label: "SOG",
    name: "Speed over ground",
    feature: "basicInstruments",
    face: ({ format, readings }) => measured(format.speed(readings.sogKn)),
  },
  cog: {
    label: "COG",
    name: "Course over ground",
    feature: "basicInstruments",
    face: ({ format, readings }) => direction(format, readings.cogDeg),
  },
  position: {
    label: "Position",
    name: "Latitude and longitude",
    feature: "basicInstruments",
    face: ({ format, position }) => ({
      figure: position
        ? `${format.latitude(position.lat)}\n${format.longitude(position.lon)}`
        : DASH,
    }),
  },
  time: {
    label: "Time",
    name: "This device's clock",
    feature: "basicInstruments",
    face: ({ format, nowMs }) => measured(format.time(nowMs)),
  },
  hdg: {
    label: "HDG",
    name: "Heading",
    feature: "instruments",
    // With no position and no variation, a compass can still give its magnetic heading.
    face: ({ format, readings: { headingTrueDeg, headingMagneticDeg } }) =>
      isKnown(headingTrueDeg) || !isKnown(headingMagneticDeg)
        ? direction(format, headingTrueDeg)
        : { figure: format.bearing(headingMagneticDeg), unit: "M", note: "Magnetic" },
  },
  stw: {
    label: "STW",
    name: "Speed through water",
    feature: "instruments",
    face: ({ format, readings }) => measured(format.speed(readings.stwKn)),
  },
  ctw: {
    label: "CTW",
    name: "Course through water",
    feature: "instruments",
    face: ({ format, derived }) => direction(format, derived.ctwDeg, "Without leeway"),
  },
  awa: {
    label: "AWA",
    name: "Apparent wind angle",
    feature: "instruments",
    face: ({ derived }) => sided(derived.awaDeg, apparentNote(derived)),
  },
  aws: {
    label: "AWS",
    name: "Apparent wind speed",
    feature: "instruments",
    face: ({ format, derived }) =>
      measured(format.windSpeed(derived.awsKn, 1), apparentNote(derived)),
  },
  twa: {
    label: "TWA",
    name: "True wind angle",
    feature: "instruments",
    face: ({ derived }) => sided(derived.twaDeg, trueNote(derived)),
  },
  tws: {
    label: "TWS",
    name: "True wind speed",
    feature: "instruments",
    face: ({ format, derived }) => measured(format.windSpeed(derived.twsKn, 1), trueNote(derived)),
  },
  twd: {
    label: "TWD",
    name: "True wind direction",
    feature: "instruments",
    face: ({ format, derived }) =>
      direction(
        format,
        derived.twdDeg,
        trueNote({ ...derived, windFromBoat: derived.windFromBoat || !isKnown(derived.ctwDeg) }),
      ),
  },
  depth: {
    label: "Depth",
    name: "From the sounder",
    feature: "instruments",
    face: ({ format, depth }) => measured(format.depth(depth?.metres), `Below ${depth?.below}`),
  },
  vmg: {
    label: "VMG",
    name: "Velocity made good",
    feature: "instruments",
    face: ({ format, derived: { vmgKn = NaN } }) =>
      measured(format.speed(Math.abs(vmgKn)), vmgKn < 0 ? "Downwind" : "Upwind"),
  },
  cs: {
    label: "CS",
    name: "Current speed",
    feature: "instruments",
    face: ({ format, derived }) => measured(format.speed(derived.currentKn)),
  },
  cd: {
    label: "CD",
    name: "Current direction",
    feature: "instruments",
    face: ({ format, derived }) => direction(format, derived.currentDeg, "Setting toward"),
  },
  pressure: {
    label: "Pressure",
    name: "From the barometer",
    feature: "instruments",
    face: ({ format, readings }) => measured(format.pressure(readings.pressureHpa)),
  },
  heel: {
    label: "Heel",
    name: "Angle from upright",
    feature: "instruments",
    face: ({ readings }) => sided(readings.heelDeg),
  },
  waterTemperature: {
    label: "Water",
    name: "Water temperature",
    feature: "instruments",
    face: ({ format, readings }) => measured(format.temperature(readings.waterTemperatureC, 1)),
  },
} satisfies Record<string, TileKind>;

export type TileType = keyof typeof KINDS;
export const TILES: Record<TileType, TileKind> = KINDS;
export const TILE_TYPES = Object.keys(TILES) as TileType[];
