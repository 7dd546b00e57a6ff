import type { Job } from "@/jobs/job";
import type { TideStation } from "@/tides/engine/station";
import { correction, directionOf, isPosition, type OnSkipped } from "@/tides/formats/fields";
import { HarmonicLines } from "@/tides/formats/lines";
import type { TextStation } from "@/tides/formats/text";

const ENTRY = /^([TCtc])\S*\s+(\S+)\s+(\S+)\s+[-+]?\d+:\d+\s+(.+)/;
/** After the six corrections: a number, two directions or perhaps a zone, and a file's number. */
const OFFSETS = {
  "&": /^&\s*((?:\S+\s+){6})\S+\s+()()(?:[^\d\s]\S*\s+)?\d+\s+(.+)/,
  "^": /^\^\s*((?:\S+\s+){6})\S+\s+(\S+)\s+(\S+)\s+\d+\s+(.+)/,
};
const MOST_STREAM_MINUTES = 1000;

const keyOf = (name: string) => name.toLowerCase().replace(/\s+/g, " ");

/** Places HARMONIC's stations by HARMONIC.IDX, and adds its subordinate stations. */
export function* readStationIndex(
  bytes: Uint8Array,
  references: TextStation[],
  onSkipped: OnSkipped,
): Job<TideStation[]> {
  const byName = new Map(references.map((station) => [keyOf(station.name), station]));
  const lines = new HarmonicLines(bytes);
  const stations: TideStation[] = [];
  let [count, isInList] = [0, false];
  for (let line = lines.next(), after; line !== null; line = after) {
    after = lines.next();
    if (line.startsWith("XREF")) isInList = true;
    else if (line.startsWith("*END*")) isInList = false;
    else if (!isInList && !/^[I&^]/.test(line)) {
      const entry = ENTRY.exec(line);
      const station = entry ? stationOf(entry, after ?? "", byName) : "its line is unreadable";
      if (typeof station === "string") onSkipped(entry?.[4] ?? line.slice(0, 80), station);
      else stations.push({ ...station, id: String(count) });
      if (++count % 64 === 0) yield lines.progress;
    }
  }
  return stations;
}

/** The station, or why it cannot be used. */
function stationOf(
  entry: string[],
  second: string,
  byName: Map<string, TextStation>,
): TideStation | string {
  const [, type, lon, lat, name] = entry;
  const place = { name, lat: Number(lat), lon: Number(lon) };
  if (!isPosition(place.lat, place.lon)) return "its position is impossible";
  const isReference = type === "T" || type === "C";
  const isStream = second[0] === "^";
  const offsets = isReference ? null : OFFSETS[isStream ? "^" : "&"].exec(second);
  if (!isReference && !offsets) return "its corrections are unreadable";
  const reference = byName.get(keyOf(offsets?.[4] ?? name));
  if (!reference) return "its constants are not in HARMONIC";
  if (reference.kind !== (/t/i.test(type) ? "height" : "current"))
    return "its type does not suit its constants";
  if (!offsets) return { ...reference, ...place };

  const numbers = offsets[1].trim().split(/\s+/).map(Number);
  if (!numbers.every(Number.isFinite)) return "its corrections are unreadable";
  const [max, min] = [0, 3].map((i) =>
    correction(numbers[i], numbers[i + 1], numbers[i + 2] * reference.scale),
  );
  const [floodDeg, ebbDeg] = [2, 3].map((i) => (isStream ? directionOf(Number(offsets[i])) : null));
  const longest = Math.max(Math.abs(max.minutes), Math.abs(min.minutes));
  if (isStream && (longest > MOST_STREAM_MINUTES || floodDeg === null || ebbDeg === null))
    return "the index gives no usable times or directions";
  if (longest > 2 * 24 * 60) return "its corrections are impossible";
  const slacks = { floodBeginsMinutes: null, ebbBeginsMinutes: null };
  return {
    ...reference,
    ...place,
    code: null,
    floodDeg,
    ebbDeg,
    model: { type: "offset", reference: reference.model, max, min, ...slacks },
  };
}
