import { proxy } from "valtio/vanilla";

import { wrap180, wrap360 } from "@/geo/position";
import { centreOn, currentProjection, lastView, mapView, middleInSight } from "@/map/store";
import { following, toggleFollowing } from "@/position/follow";
import type { Readings } from "@/position/feed";
import { boatData, onFix, onSimulated } from "@/position/store";

/** Slower than this, a receiver's course is mostly noise. */
const LEAST_SOG_KN = 1;
/** Long enough to ride out a wave, and short enough to follow a tack. */
const DAMPING_MS = 4000;
/** Each turn draws every layer again, so smaller ones wait. */
const SLACK_DEG = 5;

/** A course over the ground with the yawing taken out. It holds while the boat is slow. */
export class SteadyCourse {
  deg: number | undefined;
  private lastMs = 0;

  add({ sogKn, cogDeg }: Partial<Readings>, nowMs: number): void {
    const weight = 1 - Math.exp((this.lastMs - nowMs) / DAMPING_MS);
    this.lastMs = nowMs;
    if (cogDeg === undefined || sogKn === undefined || sogKn < LEAST_SOG_KN) return;
    const from = this.deg ?? cogDeg;
    this.deg = wrap360(from + weight * wrap180(cogDeg - from));
  }
}

export const courseUp = proxy({ on: false });

let course = new SteadyCourse();

export function isTurned(upDeg: number): boolean {
  return Math.abs(wrap180(upDeg)) > 0.01;
}

/** Course-up also follows the boat, since the chart turns about it. */
export function turnCourseUp(): void {
  courseUp.on = true;
  if (!following.on) toggleFollowing();
  keepCourseUp();
}

export function turnNorthUp(): void {
  courseUp.on = false;
  const { x, y } = middleInSight();
  const boat = following.on ? boatData.lastFix : null;
  centreOn(boat ?? currentProjection().toLatLon(x, y), { upDeg: 0 });
}

/** Returns the way to stop. */
export function startCourseUp(): () => void {
  const stopSimulations = onSimulated(forgetCourse);
  const stopFixes = onFix((fix) => {
    const { sogKn, cogDeg } = boatData.readings;
    course.add({ sogKn: fix.sogKn ?? sogKn, cogDeg: fix.cogDeg ?? cogDeg }, fix.arrivedMs);
    keepCourseUp();
  });
  return () => [stopSimulations, stopFixes].forEach((stop) => stop());
}

/** North is up until the new boat has a course, which one at rest may never give. */
function forgetCourse(): void {
  course = new SteadyCourse();
  if (!courseUp.on) return;
  turnNorthUp();
  courseUp.on = true;
}

/** A chart that the sailor has dragged away from the boat is being read, so it holds still. */
function keepCourseUp(): void {
  if (!courseUp.on || !following.on || !boatData.lastFix || course.deg === undefined) return;
  const { upDeg } = mapView.move?.camera ?? lastView.camera;
  if (Math.abs(wrap180(course.deg - upDeg)) < SLACK_DEG) return;
  centreOn(boatData.lastFix, { upDeg: course.deg });
}
