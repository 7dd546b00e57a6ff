export const NMEA_LINE_LIMIT = 1024;

/** "recovered" is a sentence with a right checksum, found inside a damaged line. */
export type Verdict = "valid" | "recovered" | "badChecksum" | "noChecksum" | "other";

export interface Sentence {
  /** Without its tag block. */
  text: string;
  verdict: Verdict;
  /** The address (such as "$GPRMC") and then the data. Null if it is not to be believed. */
  fields: string[] | null;
}

/** The fewest fields, with the address, that a whole sentence of each type has. */
const WHOLE_LENGTH: Record<string, number | undefined> = {
  RMC: 12, GGA: 15, GLL: 7, VTG: 9, ZDA: 7, HDG: 6, HDM: 3, HDT: 3, VHW: 9, MWV: 6,
  VWR: 9, MWD: 9, DPT: 3, DBT: 7, MDA: 21, MTW: 3, XDR: 5, VDM: 7, VDO: 7,
}; // prettier-ignore

/** A byte order mark, as Latin-1 shows it, or a tag block. */
const PREFIX = /^(?:\xef\xbb\xbf)?(?:\\[^\\]*\\)*/;
const EMBEDDED = /[$!][A-Z0-9]{5},[^$!*]*\*[0-9A-Fa-f]{2}/g;
const UNDAMAGED = /^[$!][A-Z0-9]{5},[^$!\\\0-\x1f\x7f-\xff]*$/; // eslint-disable-line no-control-regex
const HEX_PAIR = /^[0-9A-Fa-f]{2}$/;

export const talkerOf = (fields: readonly string[]) => fields[0].slice(1, 3);

/** Empty for a maker's own sentence: Garmin's PGRMC is no RMC. */
export const typeOf = (fields: readonly string[]) =>
  fields[0][1] === "P" ? "" : fields[0].slice(3);

/** Judges each line of one feed, and hands on the sentences in it. */
export function sentenceReader(take: (sentence: Sentence) => void): (line: string) => void {
  const checksummingTalkers = new Set<string>();

  function takeChecked(text: string, star: number, verdict: Verdict) {
    const body = text.slice(0, star);
    // Two sentences run together match their checksum by chance once in 256 times.
    const fields = body.includes("$", 1) ? null : body.split(",");
    if (fields) checksummingTalkers.add(talkerOf(fields));
    take({ text, verdict, fields });
  }

  function uncheckedFields(text: string): string[] | null {
    if (!UNDAMAGED.test(text)) return null;
    const fields = text.split(",");
    const whole = fields.length >= (WHOLE_LENGTH[typeOf(fields)] ?? Infinity);
    return whole && !checksummingTalkers.has(talkerOf(fields)) ? fields : null;
  }

  function recover(rest: string) {
    for (const text of rest.match(EMBEDDED) ?? []) {
      const star = text.length - 3;
      if (checksumMatches(text, star)) takeChecked(text, star, "recovered");
    }
  }

  return (line) => {
    const text = opensSentence(line) ? line : line.replace(PREFIX, "");
    const star = text.indexOf("*");
    if (!opensSentence(text)) {
      take({ text, verdict: "other", fields: null });
      recover(text);
    } else if (star < 0) {
      take({ text, verdict: "noChecksum", fields: uncheckedFields(text) });
    } else if (checksumMatches(text, star)) {
      takeChecked(text, star, "valid");
      if (text.length > star + 3) recover(text.slice(star + 3));
    } else {
      take({ text, verdict: "badChecksum", fields: null });
      recover(text);
    }
  };
}

function opensSentence(text: string): boolean {
  return text[0] === "$" || text[0] === "!";
}

function checksumMatches(text: string, star: number): boolean {
  let sum = 0;
  for (let i = 1; i < star; i++) sum ^= text.charCodeAt(i);
  const digits = text.slice(star + 1, star + 3);
  return HEX_PAIR.test(digits) && parseInt(digits, 16) === sum;
}
