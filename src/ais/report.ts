import type { GeoPoint } from "@/geo/position";

type StationKind = "vessel" | "base" | "aid";

/** What one message says. A field that it does not carry is absent; "not available" is null. */
export interface StationReport {
  /** Nine digits. */
  mmsi: string;
  kind?: StationKind;
  at?: GeoPoint;
  sogKn?: number | null;
  cogDeg?: number | null;
  headingDeg?: number | null;
  /** The navigational status, 0 to 15. */
  status?: number;
  name?: string;
  callSign?: string;
  destination?: string;
  /** The latest safety broadcast. */
  text?: string;
}

/** A message's fields under gpsd's names and in its scaled units, before any check. */
export type MessageFields = Record<string, unknown>;

const MOVING_TYPES = [1, 2, 3, 9, 18, 19, 27];
const KIND_OF_TYPE: Record<number, StationKind> = { 4: "base", 21: "aid" };
const READ_TYPES = [...MOVING_TYPES, 4, 5, 14, 21, 24];
/** The speed that means "not available", where it is not 102.3 knots. */
const NO_SPEED_KN: Record<number, number> = { 9: 1023, 27: 63 };
const FASTEST_KN = 102.2;

const below = (value: unknown, limit: number) =>
  typeof value === "number" && value >= 0 && value < limit ? value : null;

const isAngle = (value: unknown, limit: number): value is number =>
  typeof value === "number" && Math.abs(value) <= limit;

/** "@" ends a text, and whatever follows it is padding. */
const wordsOf = (value: unknown) => (typeof value === "string" ? value.split("@")[0].trim() : "");

/** Checks a message's fields. Null for a type that describes no station. */
export function reportOf(fields: MessageFields): StationReport | null {
  const { type, lat, lon } = fields;
  const mmsi = below(fields.mmsi, 2 ** 30);
  if (mmsi === null || typeof type !== "number" || !READ_TYPES.includes(type)) return null;
  const report: StationReport = { mmsi: String(mmsi).padStart(9, "0") };
  if (type in KIND_OF_TYPE) report.kind = KIND_OF_TYPE[type];
  if (isAngle(lat, 90) && isAngle(lon, 180)) report.at = { lat, lon };
  if (MOVING_TYPES.includes(type)) {
    const speed = fields.speed === "fast" ? FASTEST_KN : fields.speed;
    report.kind = "vessel";
    report.sogKn = below(speed, NO_SPEED_KN[type] ?? 102.25);
    report.cogDeg = below(fields.course, 360);
    report.headingDeg = below(fields.heading, 360);
    const status = below(fields.status, 16);
    if (status !== null) report.status = status;
  }
  const name = wordsOf(fields.shipname ?? fields.name);
  const callSign = wordsOf(fields.callsign);
  const destination = wordsOf(fields.destination);
  const text = wordsOf(fields.text);
  if (name) report.name = name;
  if (callSign) report.callSign = callSign;
  if (destination) report.destination = destination;
  if (text) report.text = text;
  return report;
}
