import type { TextEncoding } from "@/bytes/text";
import type { Job } from "@/jobs/job";
import type { ConstituentTable, HarmonicModel, TideStation } from "@/tides/engine/station";
import { directionOf, knownName, levelUnit } from "@/tides/formats/fields";
import { HarmonicLines } from "@/tides/formats/lines";

/** Its position is NaN where no comment gives one. */
export interface TextStation extends TideStation {
  model: HarmonicModel;
  /** From the file's unit to metres or knots, which an index's corrections need too. */
  scale: number;
}

/** Reads harmonics.txt and HARMONIC, which share a layout. */
export function* readHarmonicText(bytes: Uint8Array, encoding: TextEncoding): Job<TextStation[]> {
  const lines = new HarmonicLines(bytes, encoding);
  const count = wholeNumber(lines, "the number of constituents", 1, 1000);
  const speedsDegPerHour = new Float64Array(count).map(() =>
    lines.number(lines.words("a constituent")[1], "a constituent's speed"),
  );
  const firstYear = wholeNumber(lines, "the first year", 100, 9999);
  const years = wholeNumber(lines, "the number of years", 1, 2000);
  const equilibriumDeg = yield* yearlyTable(lines, count, years, "an equilibrium argument");
  wholeNumber(lines, `the same number of years, ${years}`, years, years);
  const nodeFactors = yield* yearlyTable(lines, count, years, "a node factor");
  const table = { firstYear, years, speedsDegPerHour, equilibriumDeg, nodeFactors };

  const stations: TextStation[] = [];
  for (let station; (station = nextStation(lines, table, String(stations.length)));) {
    stations.push(station);
    yield lines.progress;
  }
  return stations;
}

function wholeNumber(lines: HarmonicLines, what: string, least: number, most: number): number {
  const [word] = lines.words(what);
  const value = Number(word);
  if (!Number.isInteger(value) || value < least || value > most) throw lines.fault(what, word);
  return value;
}

function* yearlyTable(
  lines: HarmonicLines,
  count: number,
  years: number,
  what: string,
): Job<Float64Array> {
  const cells = new Float64Array(count * years);
  for (let i = 0; i < count; i++) {
    readRow(lines, cells.subarray(i * years, (i + 1) * years), what);
    yield lines.progress;
  }
  const [end] = lines.words("*END*");
  if (end !== "*END*") throw lines.fault("*END*", end);
  return cells;
}

function readRow(lines: HarmonicLines, row: Float64Array, what: string): void {
  let words = lines.words(what).slice(1);
  for (let filled = 0; ; words = lines.words(what)) {
    if (filled + words.length > row.length) throw lines.fault(`no more than ${row.length} years`);
    for (const word of words) row[filled++] = lines.number(word, what);
    if (filled === row.length) return;
  }
}

function nextStation(
  lines: HarmonicLines,
  table: ConstituentTable,
  id: string,
): TextStation | null {
  const notes = new Map<string, string>();
  const name = lines.next((comment) => {
    const note = /^#\s*!?(\w+):\s*(\S.*)/.exec(comment);
    if (note) notes.set(note[1].toLowerCase(), note[2]);
  });
  if (name === null) return null;

  const [offset, zone] = lines.words(`the time zone of ${name.slice(0, 80)}`);
  const clock = /^([-+]?)(\d\d?):([0-5]?\d)$/.exec(offset);
  if (!clock) throw lines.fault("a zone offset such as -05:00", offset);
  const zoneMinutes = Number(`${clock[1]}1`) * (Number(clock[2]) * 60 + Number(clock[3]));
  const [level, unitName = ""] = lines.words("a datum offset");
  const unit = levelUnit(unitName);
  if (!unit) throw lines.fault("a unit of feet, meters, knots or knots^2", unitName);
  const { kind, scale, isSquared } = unit;
  const mean = lines.number(level, "a datum offset") * scale;

  const terms: number[] = [];
  for (let i = 0; i < table.speedsDegPerHour.length; i++) {
    const words = lines.words("a station's last constituents");
    const amplitude = lines.number(words[1], "an amplitude");
    const epoch = lines.number(words[2], "an epoch");
    if (amplitude !== 0) terms.push(i, amplitude * scale, epoch);
  }
  return {
    id,
    name,
    kind,
    scale,
    lat: Number(notes.get("latitude")),
    lon: Number(notes.get("longitude")),
    code: notes.get("station_id") ?? null,
    datum: kind === "height" ? knownName(notes.get("datum")) : null,
    timeZone: knownName(zone),
    floodDeg: directionOf(Number(notes.get("max_direction"))),
    ebbDeg: directionOf(Number(notes.get("min_direction"))),
    model: { type: "harmonic", table, zoneMinutes, mean, isSquared, terms },
  };
}
