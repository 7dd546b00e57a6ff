import { wrap180, wrap360 } from "@/geo/position";
import type { FeedDecoder, FeedSink, Fix, Readings } from "@/position/feed";
import { within } from "@/position/nmea/fields";
import { FixCounter } from "@/position/nmea/fixCounter";
import { lineSplitter } from "@/position/nmea/lines";
import { sentenceReader, typeOf } from "@/position/nmea/sentences";
import { DAY_MS, KNOTS_PER_MPS } from "@/units/measures";

/** Makes gpsd report, with its sentences too, and without holding a class B name for its other half. */
export const GPSD_WATCH =
  '?WATCH={"enable":true,"json":true,"nmea":true,"scaled":true,"split24":true};\n';

/** A report of every satellite in view runs to several kilobytes. */
const LINE_LIMIT = 16_384;
/** gpsd reports a fix again for each sentence, and they round it differently: about 2 m. */
const SAME_PLACE_DEG = 2e-5;
/** gpsd gives no time until it learns the date, and on some feeds it never does. */
const AWAIT_TIME_MS = 3000;
const DEAD_RECKONED = 5;
const SIMULATED = 8;
/** gpsd rounds the position of this AIS type to 0.1°, which is miles. Its payload starts with K. */
const LONG_RANGE = 27;

type GpsdReport = Record<string, unknown>;

/** Decodes gpsd's JSON reports. */
export function gpsdDecoder(sink: FeedSink): FeedDecoder {
  const split = lineSplitter(LINE_LIMIT);
  const counter = new FixCounter((fix) => sink.fix(fix), SAME_PLACE_DEG);
  let firstPositionMs: number | undefined;
  let passesSentences = false;

  function report(name: keyof Readings, value: number | null, convert = (same: number) => same) {
    if (value !== null) sink.reading(name, convert(value));
  }

  function takePosition(tpv: GpsdReport, nowMs: number) {
    const fix = fixOf(tpv);
    if (!fix) return;
    firstPositionMs ??= nowMs;
    const timed = fix.timeMs !== null;
    if (!timed && nowMs - firstPositionMs < AWAIT_TIME_MS) return;
    const device = typeof tpv.device === "string" ? tpv.device : "";
    if (!counter.offer(`${timed} ${device}`, timed ? 0 : 1, fix, nowMs)) return;
    report("sogKn", fix.sogKn);
    report("cogDeg", fix.cogDeg);
  }

  function take(message: GpsdReport, nowMs: number) {
    if (message.class === "AIS") {
      if (message.type !== LONG_RANGE || !passesSentences) sink.ais(message);
    } else if (message.class === "TPV") {
      takePosition(message, nowMs);
      report("awaDeg", numberIn(message.wangler, -180, 360), wrap180);
      report("awsKn", knots(message.wspeedr));
      report("waterTemperatureC", numberIn(message.wtemp, -5, 50));
    } else if (message.class === "ATT") {
      report("headingTrueDeg", numberIn(message.heading, 0, 360), wrap360);
      report("headingMagneticDeg", numberIn(message.mheading, 0, 360), wrap360);
      report("heelDeg", numberIn(message.roll, -180, 180));
    }
  }

  // No report marks our own ship. Its VDO sentence does, and gpsd passes that on first.
  const readSentence = sentenceReader(({ text, fields }) => {
    sink.line(text, fields !== null);
    if (!fields) return;
    passesSentences = true;
    const type = typeOf(fields);
    if (type === "VDO" || (type === "VDM" && fields[1] === "1" && fields[5]?.[0] === "K"))
      sink.ais(fields);
  });

  return {
    push(bytes, nowMs) {
      for (const line of split(bytes)) {
        if (line[0] !== "{") {
          readSentence(line);
          continue;
        }
        const message = parseReport(line);
        sink.line(line, message !== null);
        if (message) take(message, nowMs);
      }
    },
  };
}

function parseReport(line: string): GpsdReport | null {
  try {
    const message = JSON.parse(line);
    return typeof message?.class === "string" ? message : null;
  } catch {
    return null;
  }
}

function fixOf(tpv: GpsdReport): Fix | null {
  const lat = numberIn(tpv.lat, -90, 90);
  const lon = numberIn(tpv.lon, -180, 180);
  if (lat === null || lon === null || (tpv.mode !== 2 && tpv.mode !== 3)) return null;
  if (tpv.status === DEAD_RECKONED || tpv.status === SIMULATED) return null;
  const timeMs = typeof tpv.time === "string" ? within(Date.parse(tpv.time), 0, Infinity) : null;
  return {
    lat,
    lon,
    timeMs,
    timeOfDayMs: timeMs === null ? null : timeMs % DAY_MS,
    sogKn: knots(tpv.speed),
    cogDeg: numberIn(tpv.track, 0, 360),
    accuracyM: numberIn(tpv.eph, 0, Number.MAX_VALUE),
  };
}

function numberIn(value: unknown, min: number, max: number): number | null {
  return typeof value === "number" ? within(value, min, max) : null;
}

function knots(metresPerSecond: unknown): number | null {
  const speed = numberIn(metresPerSecond, 0, 1000);
  return speed === null ? null : speed * KNOTS_PER_MPS;
}
