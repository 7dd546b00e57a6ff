import { InputError } from "@/bytes/errors";
import type { ByteSource } from "@/bytes/source";
import { fileText } from "@/bytes/text";
import { awaited, type Job, stage } from "@/jobs/job";
import type { TideStation } from "@/tides/engine/station";
import { isPosition, latin1, type OnSkipped } from "@/tides/formats/fields";
import { HarmonicLines } from "@/tides/formats/lines";
import { readStationIndex } from "@/tides/formats/stationIndex";
import { readTcd } from "@/tides/formats/tcd";
import { readHarmonicText } from "@/tides/formats/text";

/** "[", "#", the "X" of XREF, and byte order marks. */
const OPENINGS = [0x5b, 0x23, 0x58, 0xef, 0xfe, 0xff];
const MOST_BYTES = 64 * 1024 * 1024;
/** Enough for `harmonicFormat` to see past the pages of comments that open a text file. */
const HARMONIC_HEAD_BYTES = 64 * 1024;

function checkHarmonicSize(bytes: number): void {
  if (bytes > MOST_BYTES) throw new InputError("The harmonic file is over the limit of 64 MB.");
}

/** What a file is, from its first bytes. `text` is harmonics.txt or HARMONIC. */
function harmonicFormat(head: Uint8Array): "tcd" | "text" | "index" | null {
  if (latin1.decode(head.subarray(0, 9)) === "[VERSION]") return "tcd";
  const lines = new HarmonicLines(head.subarray(0, HARMONIC_HEAD_BYTES));
  const first = lines.next() ?? "";
  if (/^(XREF\b|[TCItc]\w*:\w*:\w*:?\s)/.test(first)) return "index";
  return /^\d+$/.test(first) && /^\S+\s+\d+\.\d+$/.test(lines.next() ?? "") ? "text" : null;
}

/** By a file's first kilobyte, which in a text file may all be comments. */
export function startsLikeHarmonics(head: Uint8Array): boolean {
  // The first bytes rule out most other files before any text is made.
  if (
    !OPENINGS.includes(head[0]) &&
    !head.subarray(1, 5).some((byte) => byte === 10 || byte === 13)
  )
    return false;
  if (harmonicFormat(head)) return true;
  const text = fileText(head);
  return /^(#.*[\r\n]+)*#.*(xtide|harmonics? (file|data)|number of constituents)/i.test(text);
}

/** What to tell of text whose names show that it is in the other encoding. A .tcd has only one. */
export function garbledNote(head: Uint8Array, stations: readonly { name: string }[]) {
  const isGarbled = stations.some(({ name }) => /\ufffd|Ã[\xa0-\xbf]/.test(name));
  return isGarbled && harmonicFormat(head) !== "tcd"
    ? "Some letters in its stations' names are lost, since it is not in its format's encoding. " +
        "Save it as UTF-8 with a byte order mark to keep them."
    : undefined;
}

/** Reads one set of stations: a .tcd, a harmonics.txt, or HARMONIC with its index in any order. */
export function* readHarmonics(
  files: readonly { name: string; source: ByteSource }[],
  onSkipped: OnSkipped = () => {},
): Job<TideStation[]> {
  const found: Partial<Record<"tcd" | "text" | "index", Uint8Array>> = {};
  for (const { name, source } of files) {
    checkHarmonicSize(source.size);
    const bytes = yield* awaited(source.read(0, source.size));
    const format = harmonicFormat(bytes);
    if (!format) throw new InputError(`${name} is not a .tcd, harmonics.txt or HARMONIC file.`);
    found[format] = bytes;
  }
  const { tcd, text, index } = found;
  if (files.length > (text && index ? 2 : 1))
    throw new InputError("Import one harmonic file at a time, or HARMONIC with HARMONIC.IDX.");

  let firstFault = "";
  const skip: OnSkipped = (name, cause) => {
    firstFault ||= ` ${name} was left out because ${cause}.`;
    onSkipped(name, cause);
  };
  let stations: TideStation[];
  if (tcd) stations = yield* readTcd(tcd, skip);
  else if (!text) throw new InputError("HARMONIC.IDX is only an index. Import it with HARMONIC.");
  else {
    // OpenCPN keeps HARMONIC and its index in UTF-8, and XTide keeps harmonics.txt in Latin-1.
    const encoding = index ? "utf-8" : "latin1";
    const references = yield* stage(0, index ? 0.8 : 1, readHarmonicText(text, encoding));
    stations = index
      ? yield* stage(0.8, 1, readStationIndex(index, references, skip))
      : placed(references, skip);
  }
  if (stations.length === 0)
    throw new InputError(`The harmonic file holds no usable station.${firstFault}`);
  return stations;
}

function placed(stations: TideStation[], onSkipped: OnSkipped): TideStation[] {
  if (stations.length > 0 && stations.every(({ lat }) => Number.isNaN(lat)))
    throw new InputError("The stations have no positions. Import HARMONIC with HARMONIC.IDX.");
  return stations.filter(({ name, lat, lon }) => {
    if (!isPosition(lat, lon)) onSkipped(name, "it has no usable position");
    return isPosition(lat, lon);
  });
}
