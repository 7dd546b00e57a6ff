import { wrap180, wrap360 } from "@/geo/position";
import type { Readings } from "@/position/feed";
import { decimal, direction, easterly, magnitude, sided, within } from "@/position/nmea/fields";
import { isMeasured } from "@/position/nmea/positions";
import { KNOTS_PER_MPS, METRES_PER_NM } from "@/units/measures";
import { METRES_PER_FOOT } from "@/units/preferences";

/** Takes a value, or null for a field that was empty or unreadable. */
export type Report = (name: keyof Readings, value: number | null) => void;

const KNOTS_PER_KMH = 1000 / METRES_PER_NM;
const KNOTS_PER: Record<string, number | undefined> = {
  N: 1,
  M: KNOTS_PER_MPS,
  K: KNOTS_PER_KMH,
  S: 1609.344 / METRES_PER_NM,
};
const HPA_PER_BAR = 1000;
const HPA_PER_INCH = 33.8639;

const HEEL_NAME = /^(?:heel|roll)/i;
const BAROMETER_NAME = /baro|atmo|^air|^press|^\d*$/i;
const SEA_NAME = /^(?:env_)?(?:water|sea)|^wthi/i;

const airPressure = (field: string, scale: number) => within(decimal(field, scale), 800, 1100);
const seaTemperature = (field: string) => within(decimal(field), -5, 50);

/** Reports the instrument values in a sentence. Other sentences report nothing. */
export function readInstruments(type: string, f: readonly string[], report: Report): void {
  switch (type) {
    case "VTG":
      return readCourse(f, report);
    case "HDG":
      return readCompass(f, report);
    case "HDM":
      return report("headingMagneticDeg", direction(f[1]));
    case "HDT":
      return report("headingTrueDeg", direction(f[1]));
    case "VHW":
      report("headingTrueDeg", direction(f[1]));
      report("headingMagneticDeg", direction(f[3]));
      return report("stwKn", decimal(f[5]) ?? decimal(f[7], KNOTS_PER_KMH));
    case "MWV":
      return readWind(f, report);
    case "VWR":
      report("awaDeg", sided(within(decimal(f[1]), 0, 180), f[2], "RL"));
      return report("awsKn", windKn(f, 3) ?? magnitude(f[7], KNOTS_PER_KMH));
    case "MWD":
      report("twdDeg", direction(f[1]));
      return report("twsKn", windKn(f, 5));
    case "DPT":
      report("depthOffsetM", decimal(f[2]));
      return report("depthBelowTransducerM", magnitude(f[1]));
    case "DBT":
      return report(
        "depthBelowTransducerM",
        magnitude(f[3]) ?? magnitude(f[1], METRES_PER_FOOT) ?? magnitude(f[5], 6 * METRES_PER_FOOT),
      );
    case "MDA":
      report("pressureHpa", airPressure(f[3], HPA_PER_BAR) ?? airPressure(f[1], HPA_PER_INCH));
      report("waterTemperatureC", seaTemperature(f[7]));
      report("twdDeg", direction(f[13]));
      return report("twsKn", windKn(f, 17));
    case "MTW":
      return report("waterTemperatureC", f[2] === "C" ? seaTemperature(f[1]) : null);
    case "XDR":
      return readTransducers(f, report);
  }
}

/** A speed in knots, with the same in metres a second two fields on. */
function windKn(f: readonly string[], at: number): number | null {
  return magnitude(f[at]) ?? magnitude(f[at + 2], KNOTS_PER_MPS);
}

function readCourse(f: readonly string[], report: Report) {
  if (!isMeasured(f[9])) return;
  // The oldest form has four values and no unit letters.
  const [knots, kmh] = f.length === 5 ? [f[3], f[4]] : [f[5], f[7]];
  report("cogDeg", direction(f[1]));
  report("sogKn", magnitude(knots) ?? magnitude(kmh, KNOTS_PER_KMH));
}

function readCompass(f: readonly string[], report: Report) {
  report("variationDeg", easterly(f[4], f[5]));
  const sensorDeg = direction(f[1]);
  if (sensorDeg === null) return;
  report("headingMagneticDeg", wrap360(sensorDeg + (easterly(f[2], f[3]) ?? 0)));
}

function readWind(f: readonly string[], report: Report) {
  if (f[5] === "V" || (f[2] !== "R" && f[2] !== "T")) return;
  const apparent = f[2] === "R";
  const angleDeg = within(decimal(f[1]), -180, 360);
  const scale = KNOTS_PER[f[4]];
  if (angleDeg !== null) report(apparent ? "awaDeg" : "twaDeg", wrap180(angleDeg));
  if (scale) report(apparent ? "awsKn" : "twsKn", magnitude(f[3], scale));
}

/** Groups are kind, value, unit and name. Some plotters add fields, so every offset is tried. */
function readTransducers(f: readonly string[], report: Report) {
  for (let at = 1; at + 3 < f.length; at++) {
    const kind = f[at];
    const unit = f[at + 2];
    const name = f[at + 3];
    if (kind === "A" && unit === "D" && HEEL_NAME.test(name)) {
      report("heelDeg", within(decimal(f[at + 1]), -180, 180));
    } else if (kind === "P" && (unit === "B" || unit === "P") && BAROMETER_NAME.test(name)) {
      report("pressureHpa", airPressure(f[at + 1], unit === "B" ? HPA_PER_BAR : 0.01));
    } else if (kind === "C" && unit === "C" && SEA_NAME.test(name)) {
      report("waterTemperatureC", seaTemperature(f[at + 1]));
    }
  }
}
