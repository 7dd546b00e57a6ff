import type { BoatSocket, OpenSocket, SocketAddress } from "@/platform/boatTypes";
import type { FeedSink, Readings } from "@/position/feed";
import { GPSD_WATCH, gpsdDecoder } from "@/position/gpsd/decoder";
import { nmeaDecoder } from "@/position/nmea/decoder";
import {
  SOURCE_ERROR_MS,
  SOURCE_RETRY_MS,
  SOURCE_STALE_MS,
  stateAt,
} from "@/position/sources/timers";

interface FeedOptions {
  address: SocketAddress;
  isGpsd: boolean;
  sink: FeedSink;
  open: OpenSocket;
  clock: () => number;
}

/** A receiver can go on sending these when it is frozen, so they are no sign of life. */
const RECEIVER_READINGS = new Set<keyof Readings>(["sogKn", "cogDeg", "variationDeg"]);
const ASTERISK = 0x2a;
const LINE_END = Uint8Array.of(0x0d, 0x0a);

export type NetworkFeed = ReturnType<typeof openNetworkFeed>;

/** Keeps one feed connected. It has no timer of its own: call `check` often. */
export function openNetworkFeed({ address, isGpsd, sink, open, clock }: FeedOptions) {
  const startedMs = clock();
  let triedMs = startedMs;
  let fixMs: number | null = null;
  let instrumentsMs: number | null = null;
  let lineMs = -Infinity;
  let socket: BoatSocket | null = null;
  let isOpen = false;
  let failure: string | null = null;
  let lacksPosition = false;

  // One decoder for every attempt, so that a frozen fix is not new again after a reconnection.
  const decoder = (isGpsd ? gpsdDecoder : nmeaDecoder)({
    fix(fix) {
      fixMs = clock();
      lacksPosition = false;
      sink.fix(fix);
    },
    reading(name, value) {
      if (!RECEIVER_READINGS.has(name)) instrumentsMs = clock();
      sink.reading(name, value);
    },
    ais(message) {
      instrumentsMs = clock();
      sink.ais(message);
    },
    line(text, accepted) {
      lineMs = clock();
      sink.line(text, accepted);
    },
  });

  function attempt() {
    socket?.close();
    triedMs = clock();
    isOpen = false;
    socket = open(address, {
      opened() {
        isOpen = true;
        failure = null;
        if (isGpsd) socket?.write(GPSD_WATCH);
      },
      data(bytes) {
        decoder.push(bytes, clock());
        // Some gateways send one sentence a datagram, with nothing after its checksum.
        const isBare = address.kind === "udp" && bytes[bytes.length - 3] === ASTERISK;
        if (isBare) decoder.push(LINE_END, clock());
      },
      closed(cause) {
        socket = null;
        isOpen = false;
        failure = cause;
      },
    });
  }

  function check() {
    const nowMs = clock();
    const hasInstruments = instrumentsMs !== null && nowMs - instrumentsMs <= SOURCE_STALE_MS;
    if (hasInstruments && nowMs - (fixMs ?? startedMs) > SOURCE_STALE_MS) lacksPosition = true;

    const silentMs = nowMs - Math.max(fixMs ?? startedMs, instrumentsMs ?? startedMs);
    if (nowMs - triedMs < SOURCE_RETRY_MS || (isOpen && silentMs <= SOURCE_ERROR_MS)) return;
    if (socket && !isOpen) failure = "The host does not answer. Join the boat's Wi-Fi.";
    attempt();
  }

  function status() {
    const nowMs = clock();
    // A feed that never had a position is judged by its instruments.
    const state = stateAt(nowMs, startedMs, fixMs ?? instrumentsMs, failure !== null);
    const silence =
      nowMs - lineMs > SOURCE_STALE_MS ? "No data is arriving." : "The data holds no new position.";
    const isLate = state === "stale" || state === "error";
    return { state, problem: failure ?? (isLate ? silence : null), lacksPosition, fixMs };
  }

  attempt();
  return { check, status, close: () => socket?.close() };
}
