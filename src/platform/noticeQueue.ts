export interface SystemNotice {
  timeMs: number;
  title: string;
  message: string;
}

/** The system's notifications. Posting under an id replaces what waited under it. */
export interface Notifier {
  post(id: string, notice: SystemNotice): Promise<void>;
  withdraw(id: string): Promise<void>;
}

export interface NoticeQueue {
  /** Moves the first notice to this time, with its repeats after it. */
  set(first: SystemNotice): Promise<void>;
  /** Replaces the repeats that have gone by, and tries again what failed. */
  topUp(): Promise<void>;
  clear(): Promise<void>;
}

export interface Repeats {
  count: number;
  everyMs: number;
}

/** iOS cuts a time to whole seconds, and refuses one that has then passed. */
export const LEAST_NOTICE_MS = 2000;
/** Spare ids, so that a repeat that is due is not replaced before the system delivers it. */
const SPARE_IDS = 2;
/** Stands for whatever an earlier run of the app left under an id. */
const LEFT_OVER: SystemNotice = { timeMs: -Infinity, title: "", message: "" };

/**
 * A notification and its repeats, held by the system so that they outlive the app. The repeats
 * sit on a fixed grid of times, so a postponement moves the first notice and seldom any other.
 */
export function noticeQueue(name: string, repeats: Repeats, notifier: Notifier): NoticeQueue {
  const repeatIds = Array.from({ length: repeats.count + SPARE_IDS }, (_, i) => `${name}-${i}`);
  const placed = new Map([name, ...repeatIds].map((id) => [id, LEFT_OVER]));
  let first: SystemNotice | null = null;
  let working = Promise.resolve();

  const repeatsFromMs = (start: SystemNotice) => start.timeMs + repeats.everyMs / 2;

  function dueFrom(start: SystemNotice): Map<string, SystemNotice> {
    const fromMs = Math.max(repeatsFromMs(start), Date.now() + LEAST_NOTICE_MS);
    const firstSlot = Math.ceil(fromMs / repeats.everyMs);
    const due = new Map([[name, start]]);
    for (let slot = firstSlot; slot < firstSlot + repeats.count; slot++) {
      due.set(`${name}-${slot % repeatIds.length}`, { ...start, timeMs: slot * repeats.everyMs });
    }
    return due;
  }

  async function reconcile(): Promise<void> {
    const due = first ? dueFrom(first) : new Map<string, SystemNotice>();
    const steps: Promise<unknown>[] = [];
    for (const [id, notice] of placed) {
      const stale = !first || notice.timeMs < repeatsFromMs(first) || notice.title !== first.title;
      if (stale && !due.has(id)) steps.push(notifier.withdraw(id).then(() => placed.delete(id)));
    }
    // The words may change with every fix, so only the next notice to show follows them.
    const next = [...due.values()].find(({ timeMs }) => timeMs >= Date.now() + LEAST_NOTICE_MS);
    for (const [id, notice] of due) {
      const old = placed.get(id);
      const same = old?.timeMs === notice.timeMs && old.title === notice.title;
      if (same && (notice !== next || old.message === notice.message)) continue;
      steps.push(notifier.post(id, notice).then(() => placed.set(id, notice)));
    }
    // Every step ends before the next round starts, even when one fails.
    await Promise.allSettled(steps);
    await Promise.all(steps);
  }

  const topUp = () => (working = working.then(reconcile, reconcile));
  return {
    topUp,
    set(notice) {
      first = notice;
      return topUp();
    },
    clear() {
      first = null;
      return topUp();
    },
  };
}
