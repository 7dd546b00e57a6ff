import type { FeedDecoder, FeedSink, Fix } from "@/position/feed";
import { clockMs, easterly, midnightMs } from "@/position/nmea/fields";
import { FixCounter } from "@/position/nmea/fixCounter";
import { readInstruments, type Report } from "@/position/nmea/instruments";
import { lineSplitter } from "@/position/nmea/lines";
import { POSITION_TYPES, readFix } from "@/position/nmea/positions";
import { NMEA_LINE_LIMIT, sentenceReader, talkerOf, typeOf } from "@/position/nmea/sentences";
import { DAY_MS } from "@/units/measures";

/** How long a value from one sentence may complete the fix of another. */
const BORROW_FOR_MS = 3000;

/** Decodes one NMEA 0183 feed. */
export function nmeaDecoder(sink: FeedSink): FeedDecoder {
  const split = lineSplitter(NMEA_LINE_LIMIT);
  const counter = new FixCounter((fix) => sink.fix(fix));
  const lent = new Map<string | number, { value: number; atMs: number }>();
  let nowMs = 0;

  function lend(name: string | number, value: number | null) {
    if (value !== null) lent.set(name, { value, atMs: nowMs });
  }

  function borrow(name: string | number): number | null {
    const held = lent.get(name);
    return held && nowMs - held.atMs <= BORROW_FOR_MS ? held.value : null;
  }

  const report: Report = (name, value) => {
    if (value !== null) sink.reading(name, value);
  };

  const reportAndLend: Report = (name, value) => {
    report(name, value);
    lend(name, value);
  };

  /** Speed and course come from VTG, accuracy from the same talker's GGA, the date from ZDA. */
  function complete(fix: Fix, talker: number) {
    lend(talker, fix.accuracyM);
    fix.accuracyM ??= borrow(talker);
    fix.sogKn ??= borrow("sogKn");
    fix.cogDeg ??= borrow("cogDeg");
    const nearMs = borrow("timeMs");
    if (nearMs === null || fix.timeOfDayMs === null) return;
    fix.timeMs ??= Math.round((nearMs - fix.timeOfDayMs) / DAY_MS) * DAY_MS + fix.timeOfDayMs;
  }

  function takePosition(type: string, rank: number, fields: string[]) {
    const fix = readFix(type, fields);
    if (!fix) return;
    const { sogKn, cogDeg } = fix;
    complete(fix, talkerOf(fields));
    if (!counter.offer(fields[0], rank, fix, nowMs) || type !== "RMC") return;
    report("sogKn", sogKn);
    report("cogDeg", cogDeg);
    // Receivers that do not know the variation send zero.
    report("variationDeg", easterly(fields[10], fields[11]) || null);
  }

  function takeDate(fields: string[]) {
    const dayMs = midnightMs(fields[2], fields[3], fields[4]);
    const timeOfDayMs = clockMs(fields[1]);
    if (dayMs !== null && timeOfDayMs !== null) lend("timeMs", dayMs + timeOfDayMs);
  }

  const read = sentenceReader(({ text, fields }) => {
    sink.line(text, fields !== null);
    if (!fields || fields.length === 1) return;
    const type = typeOf(fields);
    const rank = POSITION_TYPES.indexOf(type);
    if (rank >= 0) takePosition(type, rank, fields);
    else if (type === "VDM" || type === "VDO") sink.ais(fields);
    else if (type === "ZDA") takeDate(fields);
    else readInstruments(type, fields, type === "VTG" ? reportAndLend : report);
  });

  return {
    push(bytes, arrivedMs) {
      nowMs = arrivedMs;
      for (const line of split(bytes)) read(line);
    },
  };
}
