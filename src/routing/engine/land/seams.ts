import { clamp } from "@/geo/clamp";

/** The ends of the edges that lie along each parallel, or each meridian, cut to the block. */
export type EdgeEnds = Map<number, number[]>;

export function noteEnds(lines: EdgeEnds, level: number, from: number, to: number): void {
  const ends = lines.get(level) ?? [];
  ends.push(clamp(from, 0, 1), clamp(to, 0, 1));
  lines.set(level, ends);
}

/** Gives the stretches that an odd number of edges cover. */
export function drainEnds(
  lines: EdgeEnds,
  add: (level: number, from: number, to: number) => void,
): void {
  for (const [level, ends] of lines) {
    ends.sort((a, b) => a - b);
    for (let i = 0; i < ends.length; i += 2) {
      if (ends[i] < ends[i + 1]) add(level, ends[i], ends[i + 1]);
    }
  }
  lines.clear();
}
