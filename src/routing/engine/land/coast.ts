import { reserve, SHARE_BYTES } from "@/bytes/cache";
import type { LandShape, LandSource } from "@/geo/land";
import { type GeoPoint, RADIANS, wrap180 } from "@/geo/position";
import type { Job } from "@/jobs/job";
import { type Block, BlockBuilder, hasCoastIn, legMeetsCoast } from "@/routing/engine/land/block";
import { legNearsCoast } from "@/routing/engine/land/clearance";

/** About 5 m, which keeps a route off the coast after its positions are rounded. */
const BERTH_DEG = 0.00005;
const MAX_BYTES = SHARE_BYTES.routingCoast;

const UNREAD = 0;
const WANTED = 1;
const NO_COAST = 2;
const COAST = 3;

function keyOf(west: number, south: number): number {
  return (south + 90) * 360 + ((west + 180 + 3600) % 360);
}

/** The coast, read and indexed a block at a time as the search nears it. Takes any longitude. */
export class Coast {
  private readonly states = new Uint8Array(360 * 181);
  private readonly blocks = new Map<number, Block>();
  private readonly wanted: number[] = [];
  private bytes = 0;

  constructor(private readonly sources: readonly LandSource[]) {}

  /** Whether some answer of `isNear` was a guess, which `load` will settle. */
  get isWanting(): boolean {
    return this.wanted.length > 0;
  }

  /** Whether there may be coast within so many degrees of latitude and of longitude. */
  isNear(lat: number, lon: number, latReach: number, lonReach: number): boolean {
    if (this.sources.length === 0) return false;
    const { states } = this;
    const west = lon - lonReach;
    const east = lon + lonReach;
    const north = lat + latReach;
    const south = lat - latReach;
    const firstColumn = Math.floor(west);
    let near = false;
    for (let y = south < -90 ? -90 : Math.floor(south); y <= north && y < 90; y++) {
      for (let x = firstColumn; x <= east; x++) {
        const key = keyOf(x, y);
        const state = states[key];
        if (state === NO_COAST) continue;
        if (state === UNREAD) {
          states[key] = WANTED;
          this.wanted.push(key);
        }
        near ||=
          state !== COAST ||
          hasCoastIn(this.blocks.get(key) as Block, west - x, south - y, east - x, north - y);
      }
    }
    return near;
  }

  /** Whether a leg touches land, as a rhumb line or a great circle. Unread water counts as land. */
  blocksLeg(fromLat: number, fromLon: number, toLat: number, toLon: number): boolean {
    if (this.sources.length === 0) return false;
    const dLat = toLat - fromLat;
    const dLon = toLon - fromLon;
    // Neither line is straight in degrees, and this is the most that either bows.
    const berth = BERTH_DEG + ((dLon * dLon + 2 * Math.abs(dLon * dLat)) * RADIANS) / 8;
    const west = Math.floor((dLon < 0 ? toLon : fromLon) - berth);
    const east = (dLon < 0 ? fromLon : toLon) + berth;
    const north = (dLat < 0 ? fromLat : toLat) + berth;
    for (let y = Math.floor((dLat < 0 ? toLat : fromLat) - berth); y <= north; y++) {
      for (let x = west; x <= east; x++) {
        const key = keyOf(x, y);
        if (this.states[key] === NO_COAST) continue;
        const block = this.blocks.get(key);
        if (!block) return true;
        if (legMeetsCoast(block, fromLon - x, fromLat - y, toLon - x, toLat - y, berth))
          return true;
      }
    }
    return false;
  }

  /** Whether a leg comes within `room` degrees of latitude of the coast, or of unread water. */
  isWithin(fromLat: number, fromLon: number, toLat: number, toLon: number, room: number): boolean {
    if (this.sources.length === 0) return false;
    const squeeze = Math.cos(Math.max(Math.abs(fromLat), Math.abs(toLat)) * RADIANS);
    const west = Math.floor(Math.min(fromLon, toLon) - room / squeeze);
    const east = Math.max(fromLon, toLon) + room / squeeze;
    const north = Math.max(fromLat, toLat) + room;
    for (let y = Math.floor(Math.min(fromLat, toLat) - room); y <= north; y++) {
      for (let x = west; x <= east; x++) {
        const key = keyOf(x, y);
        if (this.states[key] === NO_COAST) continue;
        const block = this.blocks.get(key);
        if (!block) return true;
        if (legNearsCoast(block, fromLon - x, fromLat - y, toLon - x, toLat - y, room, squeeze))
          return true;
      }
    }
    return false;
  }

  *load(): Job<void> {
    for (const key of this.wanted.splice(0)) {
      const west = (key % 360) - 180;
      const south = Math.floor(key / 360) - 90;
      const builder = new BlockBuilder(west, south);
      for (const source of this.sources) {
        let points = 0;
        for (const { rings, kind } of yield* source.shapesIn([south, west, south + 1, west + 1])) {
          for (const ring of rings) {
            builder.addRing(ring, kind);
            if ((points += ring.length / 2) < 2000) continue;
            points = 0;
            yield;
          }
          builder.endShape();
        }
      }
      const block = builder.build();
      this.states[key] = block ? COAST : NO_COAST;
      if (!block) continue;
      this.blocks.set(key, block);
      this.bytes += bytesOf(block);
      yield;
    }
  }

  /** Forgets the oldest blocks when there are too many. Call it between steps. */
  trim(): void {
    reserve("routingCoast", Math.min(this.bytes, MAX_BYTES));
    if (this.bytes <= MAX_BYTES) return;
    for (const [key, block] of this.blocks) {
      this.blocks.delete(key);
      this.states[key] = UNREAD;
      if ((this.bytes -= bytesOf(block)) <= MAX_BYTES) return;
    }
  }

  /** The name of a source that has land at the position, or null. */
  *sourceWithLandAt({ lat, lon }: GeoPoint): Job<string | null> {
    const x = wrap180(lon);
    const [west, south] = [Math.floor(x), Math.floor(lat)];
    for (const source of this.sources) {
      const shapes = yield* source.shapesIn([south, west, south + 1, west + 1]);
      if (shapes.some((shape) => covers(shape, x, lat))) return source.name;
    }
    return null;
  }
}

function bytesOf({ edges, starts, members, sums }: Block): number {
  return edges.byteLength + starts.byteLength + members.byteLength + sums.byteLength;
}

function covers({ kind, rings }: LandShape, x: number, y: number): boolean {
  if (kind === "line") return false;
  let inside = false;
  for (const ring of rings) {
    for (let a = ring.length - 2, b = 0; b < ring.length; a = b, b += 2) {
      if (ring[a + 1] > y === ring[b + 1] > y) continue;
      const share = (y - ring[a + 1]) / (ring[b + 1] - ring[a + 1]);
      if (x < ring[a] + share * (ring[b] - ring[a])) inside = !inside;
    }
  }
  return inside;
}
