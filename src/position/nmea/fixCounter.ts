import type { Fix } from "@/position/feed";

/** Shorter than the stale timer, so that a second receiver takes over unnoticed. */
const TAKEOVER_MS = 5000;
/** Two receivers under one talker interleave, so a repeat need not follow its original. */
const REMEMBERED_FIXES = 4;
const MAX_STREAMS = 64;

interface Stream {
  rank: number;
  /** Newest first. */
  recent: Fix[];
  changedMs: number;
}

/**
 * Passes on each new fix once, from one stream at a time: one talker's one sentence type, or one
 * gpsd device. A frozen stream only repeats itself, so it yields nothing and gives way to another.
 */
export class FixCounter {
  private readonly streams = new Map<string, Stream>();
  private counted: Stream | undefined;

  /** Positions under one time that differ by no more than `samePlaceDeg` are one fix. */
  constructor(
    private readonly onNew: (fix: Fix) => void,
    private readonly samePlaceDeg = 0,
  ) {}

  /** A lower rank is preferred. True if the stream is the counted one, and is not frozen. */
  offer(name: string, rank: number, fix: Fix, nowMs: number): boolean {
    const stream = this.streamNamed(name, rank);
    const before = this.counted;
    if (this.repeats(stream, fix)) {
      return stream === before && nowMs - stream.changedMs < TAKEOVER_MS;
    }
    stream.recent.unshift(fix);
    if (stream.recent.length > REMEMBERED_FIXES) stream.recent.pop();
    stream.changedMs = nowMs;

    if (before && before !== stream) {
      if (rank >= before.rank && nowMs - before.changedMs < TAKEOVER_MS) return false;
      this.counted = stream;
      if (this.sameMoment(before.recent[0], fix)) return true;
    }
    this.counted = stream;
    this.onNew(fix);
    return true;
  }

  private streamNamed(name: string, rank: number): Stream {
    let stream = this.streams.get(name);
    if (!stream) {
      if (this.streams.size >= MAX_STREAMS) this.forgetQuietest();
      stream = { rank, recent: [], changedMs: 0 };
      this.streams.set(name, stream);
    }
    return stream;
  }

  private forgetQuietest() {
    const [[name]] = [...this.streams].sort(([, a], [, b]) => a.changedMs - b.changedMs);
    this.streams.delete(name);
  }

  private repeats({ recent }: Stream, fix: Fix): boolean {
    // With no time, a boat that swings back to an earlier position has a new fix.
    const earlier = fix.timeOfDayMs === null ? recent.slice(0, 1) : recent;
    return earlier.some((old) => old.timeOfDayMs === fix.timeOfDayMs && this.samePlace(old, fix));
  }

  /** Sentence types round positions differently, so between streams the time decides. */
  private sameMoment(a: Fix, b: Fix): boolean {
    if (a.timeOfDayMs === null || b.timeOfDayMs === null) return this.samePlace(a, b);
    return a.timeOfDayMs === b.timeOfDayMs;
  }

  private samePlace(a: Fix, b: Fix): boolean {
    return Math.max(Math.abs(a.lat - b.lat), Math.abs(a.lon - b.lon)) <= this.samePlaceDeg;
  }
}
