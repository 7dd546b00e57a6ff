import { proxy, ref } from "valtio/vanilla";
import { InputError } from "@/bytes/errors";
import type { DeviceLocation } from "@/platform/boatTypes";
import { newId } from "@/platform/ids";
import { watchLocation } from "@/platform/location";
import { openSocket } from "@/platform/sockets";
import { monotonicMs } from "@/position/clock";
import { choiceFaults, SOURCE_KINDS, type SourceChoice } from "@/position/sources/address";
import { sharedGps } from "@/position/sources/internalGps";
import { type NetworkFeed, openNetworkFeed } from "@/position/sources/networkFeed";
import type { SourceState } from "@/position/sources/timers";
import { sinkFor } from "@/position/store";
import { persisted } from "@/settings/persisted";

const CHECK_EVERY_MS = 500;
const RAW_LINES = 12;

interface SavedSource extends SourceChoice {
  id: string;
  active: boolean;
}

interface Traffic {
  /** Good sentences, or the internal GPS's fixes, since connecting. */
  sentenceCount: number;
  droppedCount: number;
  /** Oldest first. */
  rawLines: { text: string; accepted: boolean }[];
}

export interface PositionSource extends SavedSource, Traffic {
  state: SourceState;
  /** What is wrong, for the sailor to read. */
  problem: string | null;
  /** This source's own last fix, on the monotonic clock. */
  lastFixMs: number | null;
  /** The feed has instruments only, so the internal GPS gives the position. */
  lacksPosition: boolean;
  /** The internal GPS, which can also run beside a network source or with none. */
  gpsState: SourceState;
  gpsProblem: string | null;
}

const noTraffic = (): Traffic => ({ sentenceCount: 0, droppedCount: 0, rawLines: [] });

const saved = proxy<SavedSource>({ id: "", kind: "internal", active: false });

export const positionSource = proxy<PositionSource>({
  ...saved,
  ...noTraffic(),
  state: "off",
  problem: null,
  lastFixMs: null,
  lacksPosition: false,
  gpsState: "off",
  gpsProblem: null,
});

// Counted outside the proxy, so that a busy feed does not redraw the screen for each sentence.
let traffic = noTraffic();
let feed: NetworkFeed | null = null;
let ticker: ReturnType<typeof setInterval> | undefined;
let restoring: Promise<void> | undefined;

const isOnInternal = () => saved.active && saved.kind === "internal";

const gps = sharedGps({
  watch: watchLocation,
  clock: monotonicMs,
  deliver(fix) {
    if (isOnInternal()) traffic.sentenceCount++;
    sinkFor("internal").fix(fix);
  },
});

/** Loads the stored source, once, and connects it if it was connected. */
export function restoreSource(): Promise<void> {
  return (restoring ??= persisted("positionSource", saved, usable).then(applySaved));
}

function usable(stored: Partial<SavedSource>): Partial<SavedSource> {
  const { kind } = stored;
  return kind && SOURCE_KINDS.includes(kind) && !faultOf({ ...stored, kind }) ? stored : {};
}

function faultOf(choice: SourceChoice): string | undefined {
  const { host, port } = choiceFaults(choice);
  return host ?? port;
}

export function connectSource(choice: SourceChoice): void {
  const fault = faultOf(choice);
  if (fault) throw new InputError(fault);
  const { kind, host, port } = choice;
  Object.assign(saved, { id: saved.id || newId(), kind, host: host?.trim(), port, active: true });
  applySaved();
}

export function disconnectSource(): void {
  saved.active = false;
  applySaved();
}

/** Runs the internal GPS while any reason is on. A new reason may ask for permission. */
export function wantInternalGps(reason: string, on: boolean): void {
  gps.want(reason, on);
  publish();
}

/** Takes a position from the background task. One that was already seen is ignored. */
export function acceptDeviceLocation(location: DeviceLocation): void {
  gps.accept(location);
}

/** Applies the stale, error and retry timers now. Timers stop while a phone's screen is off. */
export function checkSource(): void {
  feed?.check();
  gps.want("feed without position", feed?.status().lacksPosition ?? false);
  gps.check();
  publish();
}

function applySaved(): void {
  feed?.close();
  traffic = noTraffic();
  feed = saved.active && saved.kind !== "internal" ? openFeed(saved) : null;
  // Off first, so that connecting again after a refusal asks again.
  gps.want("source", false);
  gps.want("source", isOnInternal());
  Object.assign(positionSource, saved, noTraffic());
  checkSource();
}

function openFeed({ kind, host = "", port = 0 }: SourceChoice): NetworkFeed {
  const boat = sinkFor("network");
  return openNetworkFeed({
    address: kind === "udp" ? { kind, port } : { kind: "tcp", host, port },
    isGpsd: kind === "gpsd",
    open: openSocket,
    clock: monotonicMs,
    sink: {
      ...boat,
      line(text, accepted) {
        traffic[accepted ? "sentenceCount" : "droppedCount"]++;
        if (traffic.rawLines.push({ text, accepted }) > RAW_LINES) traffic.rawLines.shift();
        boat.line(text, accepted);
      },
    },
  });
}

function publish(): void {
  const internal = gps.status();
  const network = feed?.status();
  const own = network ?? (isOnInternal() ? internal : null);
  const { sentenceCount, droppedCount, rawLines } = traffic;
  if (rawLines.at(-1) !== positionSource.rawLines.at(-1)) {
    positionSource.rawLines = ref([...rawLines]);
  }
  Object.assign(positionSource, {
    sentenceCount,
    droppedCount,
    state: own?.state ?? "off",
    problem: own?.problem ?? null,
    lastFixMs: own?.fixMs ?? null,
    lacksPosition: network?.lacksPosition ?? false,
    gpsState: internal.state,
    gpsProblem: internal.problem,
  } satisfies Partial<PositionSource>);

  if (feed || internal.state !== "off") {
    ticker ??= setInterval(checkSource, CHECK_EVERY_MS);
  } else {
    clearInterval(ticker);
    ticker = undefined;
  }
}
