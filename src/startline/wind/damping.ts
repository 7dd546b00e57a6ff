import { directionOf, RADIANS } from "@/geo/position";
import { SECOND_MS } from "@/units/measures";

/** Smooths a direction and a speed as one vector, so that 359° and 1° give 0° and not 180°. */
export class DampedVector {
  private east = 0;
  private north = 0;
  private atMs: number | undefined;

  /** The weight goes by the time passed, so the rate of the feed does not matter. */
  add(deg: number, speed: number, nowMs: number, timeConstantS: number): void {
    const passedS = Math.max(0, nowMs - (this.atMs ?? -Infinity)) / SECOND_MS;
    const weight = 1 - Math.exp(-passedS / timeConstantS);
    this.east += weight * (speed * Math.sin(deg * RADIANS) - this.east);
    this.north += weight * (speed * Math.cos(deg * RADIANS) - this.north);
    this.atMs = nowMs;
  }

  clear(): void {
    this.atMs = undefined;
  }

  get value(): { deg: number; speed: number } | null {
    if (this.atMs === undefined) return null;
    return { deg: directionOf(this.east, this.north), speed: Math.hypot(this.east, this.north) };
  }
}
