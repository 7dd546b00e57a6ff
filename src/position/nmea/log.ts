import { InputError } from "@/bytes/errors";
import type { Fix } from "@/position/feed";
import { lineSplitter } from "@/position/nmea/lines";
import { POSITION_TYPES, readFix } from "@/position/nmea/positions";
import {
  NMEA_LINE_LIMIT,
  type Sentence,
  sentenceReader,
  typeOf,
  type Verdict,
} from "@/position/nmea/sentences";
import { DAY_MS, MINUTE_MS } from "@/units/measures";

export interface LogSummary extends Record<Verdict, number> {
  validByType: Record<string, number>;
  /** Sentences with a measured position, by type. Repeats are counted. */
  fixes: Record<string, number>;
  /** From the best sentence type that the log has. */
  firstFix: Fix | null;
  lastFix: Fix | null;
}

/** Reads a recorded log, which unlike a feed has an end. */
export class LogReader {
  private readonly split = lineSplitter(NMEA_LINE_LIMIT);
  private readonly read = sentenceReader((sentence) => this.count(sentence));
  private readonly verdicts = { valid: 0, badChecksum: 0, noChecksum: 0, recovered: 0, other: 0 };
  private readonly validByType = new Map<string, number>();
  private readonly runs = new Map<string, { count: number; first: Fix; last: Fix }>();
  private believed = 0;

  constructor(private readonly onSentence?: (sentence: Sentence, fix: Fix | null) => void) {}

  push(bytes: Uint8Array): void {
    for (const line of this.split(bytes)) this.read(line);
  }

  finish(): LogSummary {
    this.push(Uint8Array.of(10));
    if (this.believed + this.verdicts.badChecksum === 0) {
      throw new InputError(
        "It holds no NMEA 0183 sentences in plain ASCII text. A log in UTF-16 must be saved as UTF-8.",
      );
    }
    const runs = POSITION_TYPES.map((type) => this.runs.get(type));
    const best = runs.find(Boolean);
    return {
      ...this.verdicts,
      validByType: Object.fromEntries(this.validByType),
      fixes: Object.fromEntries(POSITION_TYPES.map((type, i) => [type, runs[i]?.count ?? 0])),
      firstFix: best?.first ?? null,
      lastFix: best?.last ?? null,
    };
  }

  private count(sentence: Sentence) {
    const { text, verdict, fields } = sentence;
    this.verdicts[verdict]++;
    if (verdict === "valid") {
      const [address] = text.split(/[,*]/, 1);
      const name = typeOf([address]) || address.slice(1);
      this.validByType.set(name, (this.validByType.get(name) ?? 0) + 1);
    }
    if (fields) this.believed++;
    const type = fields ? typeOf(fields) : "";
    const fix = fields && readFix(type, fields);
    if (fix) {
      const run = this.runs.get(type);
      this.runs.set(type, { count: (run?.count ?? 0) + 1, first: run?.first ?? fix, last: fix });
    }
    this.onSentence?.(sentence, fix);
  }
}

export interface TimedLine {
  text: string;
  /** Since the start of the log. */
  atMs: number;
}

const UNTIMED_LINE_MS = 20;

/** A log's lines, timed by its fixes. A jump of over a minute takes no time. */
export function timedLines(bytes: Uint8Array): TimedLine[] {
  const lines: TimedLine[] = [];
  let atMs = 0;
  let latestMs: number | undefined;
  const reader = new LogReader(({ text, verdict }, fix) => {
    const clockMs = fix?.timeOfDayMs ?? null;
    if (clockMs !== null) {
      const stepMs = (clockMs - (latestMs ?? clockMs) + DAY_MS) % DAY_MS;
      if (stepMs <= MINUTE_MS) atMs += stepMs;
      // A second receiver that lags a little must not turn the clock back.
      if (stepMs < DAY_MS - MINUTE_MS) latestMs = clockMs;
    }
    // A recovered sentence goes out inside the damaged line that held it.
    if (verdict !== "recovered") lines.push({ text, atMs });
  });
  reader.push(bytes);
  reader.finish();
  return atMs > 0 ? lines : lines.map(({ text }, i) => ({ text, atMs: i * UNTIMED_LINE_MS }));
}
