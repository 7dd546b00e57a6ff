import { ORIGIN, stepped } from "@/startline/engine/plane";

/** For a boat with no log: its motion over the ground, less the current. */
export function waterSpeedKn(
  { sogKn, cogDeg }: { sogKn: number | null; cogDeg: number | null },
  { setDeg, driftKn }: { setDeg: number | null; driftKn: number | null },
): number | null {
  if (sogKn === null || cogDeg === null || setDeg === null || driftKn === null) return sogKn;
  const { x, y } = stepped(stepped(ORIGIN, cogDeg, sogKn), setDeg, -driftKn);
  return Math.hypot(x, y);
}
