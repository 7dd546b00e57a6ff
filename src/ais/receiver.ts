import { LRUCache } from "lru-cache";

import { unpackPayload } from "@/ais/payload";
import { type MessageFields, reportOf, type StationReport } from "@/ais/report";
import type { FeedSink } from "@/position/feed";
import { SECOND_MS } from "@/units/measures";

export type AisMessage = Parameters<FeedSink["ais"]>[0];

/** Everything known of a station. Times are on the monotonic clock. */
export interface Station extends StationReport {
  heardMs: number;
  placedMs?: number;
}

/** Parts follow each other at once. A later one belongs to another message with the same number. */
const JOIN_WITHIN_MS = 5 * SECOND_MS;

const isSentence = (message: AisMessage): message is readonly string[] => Array.isArray(message);

/** Turns a feed's messages into the last known state of each station but our own. */
export class AisReceiver {
  readonly stations = new Map<string, Station>();
  private readonly ownMmsis = new LRUCache<string, true>({ max: 8 });
  private readonly unfinished = new LRUCache<string, { parts: string[]; startedMs: number }>({
    max: 64,
  });

  take(message: AisMessage, nowMs: number): void {
    const fields = isSentence(message) ? this.join(message, nowMs) : message;
    // Unscaled, gpsd's numbers are in other units.
    const report = fields && fields.scaled !== false && reportOf(fields);
    if (!report) return;
    const { mmsi } = report;
    if (isSentence(message) && message[0].endsWith("VDO")) {
      this.ownMmsis.set(mmsi, true);
      this.stations.delete(mmsi);
    }
    if (this.ownMmsis.has(mmsi)) return;
    const station: Station = this.stations.get(mmsi) ?? { mmsi, heardMs: nowMs };
    Object.assign(station, report).heardMs = nowMs;
    if (report.at) station.placedMs = nowMs;
    this.stations.set(mmsi, station);
  }

  private join(sentence: readonly string[], nowMs: number): MessageFields | null {
    const [address, count, part, sequence, channel, payload = "", fill] = sentence;
    const fillBits = /^[0-5]$/.test(fill) ? Number(fill) : 0;
    if (count === "1") return unpackPayload(payload, fillBits);
    if (!/^[2-9]$/.test(count)) return null;
    const key = `${address} ${count} ${sequence} ${channel}`;
    if (part === "1") this.unfinished.set(key, { parts: [], startedMs: nowMs });
    const held = this.unfinished.get(key);
    if (
      !held ||
      Number(part) !== held.parts.length + 1 ||
      nowMs - held.startedMs > JOIN_WITHIN_MS
    ) {
      this.unfinished.delete(key);
      return null;
    }
    held.parts.push(payload);
    if (part !== count) return null;
    this.unfinished.delete(key);
    return unpackPayload(held.parts.join(""), fillBits);
  }
}
