import type { Coordinates, EdgeUse } from "@/charts/s57/cell";

/** The points along a ring, or along one unbroken part of a line, with each joint once. */
export function pointsOf(uses: readonly EdgeUse[]): Coordinates {
  let most = 0;
  for (const { edge } of uses) most += edge.points.length;
  const joined = new Float64Array(most);
  let size = 0;
  for (const { edge, reversed } of uses) {
    const { points } = edge;
    const step = reversed ? -2 : 2;
    let at = reversed ? points.length - 2 : 0;
    if (size > 0 && joined[size - 2] === points[at] && joined[size - 1] === points[at + 1])
      at += step;
    for (; at >= 0 && at < points.length; at += step) {
      joined[size++] = points[at];
      joined[size++] = points[at + 1];
    }
  }
  return joined.subarray(0, size);
}

/** Whether `next` begins where `last` ends. */
export function continues(last: EdgeUse, next: EdgeUse): boolean {
  const [from, to] = [last.edge.points, next.edge.points];
  const end = last.reversed ? 0 : from.length - 2;
  const start = next.reversed ? to.length - 2 : 0;
  return from[end] === to[start] && from[end + 1] === to[start + 1];
}

/** A line's unbroken parts. */
export function partsOf(uses: readonly EdgeUse[]): EdgeUse[][] {
  const parts: EdgeUse[][] = [];
  uses.forEach((use, at) => {
    if (at > 0 && continues(uses[at - 1], use)) parts[parts.length - 1].push(use);
    else parts.push([use]);
  });
  return parts;
}
