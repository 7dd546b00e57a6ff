export const NMEA_LINE_LIMIT = 1024;

/** "recovered" is a sentence with a right checksum, found inside a damaged line. */
export type Verdict = "valid" | "recovered" | "badChecksum" | "noChecksum" | "other";

export interface Sentence {
  /** Without its timestamp and tag block. */
  text: string;
  verdict: Verdict;
  /** The address (such as "$GPRMC") and then, for a type that we read, the data. Null if it is not to be believed. */
  fields: string[] | null;
}

/** The types that we read, and the fewest fields, with the address, that a whole sentence of each has. */
const WHOLE_LENGTH: Record<string, number | undefined> = {
  RMC: 12, GGA: 15, GLL: 7, VTG: 9, ZDA: 7, HDG: 6, HDM: 3, HDT: 3, VHW: 9, MWV: 6,
  VWR: 9, MWD: 9, DPT: 3, DBT: 7, MDA: 21, MTW: 3, XDR: 5, VDM: 7, VDO: 7,
}; // prettier-ignore

/** A byte order mark, as Latin-1 shows it, a logger's timestamp, and tag blocks. */
const PREFIX =
  /^(?:\xef\xbb\xbf)?(?:[[(]?(?:(?:[\d./-]{8,10}[T ,;\t])?\d\d?:\d\d:\d\d|\d{10})[^$!*\\]{0,40}(?=[$!\\]))?(?:\\[^\\]*\\)*/;
const EMBEDDED = /[$!][A-Z0-9]{5},[^$!*]*\*[0-9A-Fa-f]{2}/g;
const UNDAMAGED = /^[$!][A-Z0-9]{5},[^$!\\\0-\x1f\x7f-\uffff]*$/;
const COMMA = 44;
const HEX_DIGITS = "0123456789ABCDEF";

/** Three letters as one number, which is quicker to look up than a slice of text. */
const codeAt = (text: string, at: number) =>
  (text.charCodeAt(at) << 16) | (text.charCodeAt(at + 1) << 8) | text.charCodeAt(at + 2);

const KNOWN_TYPES = new Map(Object.keys(WHOLE_LENGTH).map((type) => [codeAt(type, 0), type]));

/** The two letters that name the sender, as a number. */
export const talkerOf = (fields: readonly string[]) => codeAt(fields[0], 1) >> 8;

/** Empty for a maker's own sentence: Garmin's PGRMC is no RMC. */
export function typeOf(fields: readonly string[]): string {
  const address = fields[0];
  if (address[1] === "P" || address.length !== 6) return "";
  return KNOWN_TYPES.get(codeAt(address, 3)) ?? address.slice(3);
}

/** Judges each line of one feed, and hands on the sentences in it. */
export function sentenceReader(take: (sentence: Sentence) => void): (line: string) => void {
  const checksummingTalkers = new Set<number>();

  /** False, with nothing taken, if the checksum is wrong. */
  function takeChecked(text: string, star: number, verdict: Verdict): boolean {
    const split: string[] = [];
    const sum = splitFields(text, star, split);
    if (!isHexDigit(text[star + 1], sum >> 4) || !isHexDigit(text[star + 2], sum & 15))
      return false;
    const fields = runsTogether(text, star) ? null : split;
    if (fields) checksummingTalkers.add(talkerOf(fields));
    take({ text, verdict, fields });
    return true;
  }

  function uncheckedFields(text: string): string[] | null {
    if (!UNDAMAGED.test(text)) return null;
    const fields: string[] = [];
    splitFields(text, text.length, fields);
    const whole = fields.length >= (WHOLE_LENGTH[typeOf(fields)] ?? Infinity);
    return whole && !checksummingTalkers.has(talkerOf(fields)) ? fields : null;
  }

  function recover(rest: string) {
    for (const text of rest.match(EMBEDDED) ?? []) takeChecked(text, text.length - 3, "recovered");
  }

  return (line) => {
    const text = opensSentence(line) ? line : line.replace(PREFIX, "");
    const star = text.indexOf("*");
    if (!opensSentence(text)) {
      take({ text, verdict: "other", fields: null });
      recover(text);
    } else if (star < 0) {
      take({ text, verdict: "noChecksum", fields: uncheckedFields(text) });
    } else if (takeChecked(text, star, "valid")) {
      if (text.length > star + 3) recover(text.slice(star + 3));
    } else {
      take({ text, verdict: "badChecksum", fields: null });
      recover(text);
    }
  };
}

/** Two sentences run together match their checksum by chance once in 256 times. */
function runsTogether(text: string, star: number): boolean {
  const second = text.indexOf("$", 1);
  return second > 0 && second < star;
}

/**
 * Fills `fields` and gives the checksum, in one pass: much quicker than `split` on V8. A third of a
 * boat's sentences are of types that nothing reads, and their data is left out.
 */
function splitFields(text: string, end: number, fields: string[]): number {
  const isRead = KNOWN_TYPES.has(codeAt(text, 3));
  let start = 0;
  let sum = 0;
  for (let at = 1; at < end; at++) {
    const code = text.charCodeAt(at);
    sum ^= code;
    if (code !== COMMA || (start > 0 && !isRead)) continue;
    fields.push(at === start ? "" : at === start + 1 ? text[start] : text.slice(start, at));
    start = at + 1;
  }
  if (start === 0 || isRead) fields.push(text.slice(start, end));
  return sum;
}

function opensSentence(text: string): boolean {
  return text[0] === "$" || text[0] === "!";
}

function isHexDigit(letter: string | undefined, value: number): boolean {
  return (
    letter !== undefined &&
    (letter === HEX_DIGITS[value] || letter.toUpperCase() === HEX_DIGITS[value])
  );
}
