import type { PolarTable } from "@/boat/polar/polar";
import { speedFunction } from "@/boat/polar/speed";
import { InputError } from "@/bytes/errors";

/** A row of zero this far inside a curve's first angle keeps its no-go edge a step, not a slope. */
const EDGE_DEG = 0.001;
const MOST_CELLS = 1_000_000;

/** The boat's speeds in one wind speed, at angles of its own, rising. */
export interface WindCurve {
  twsKn: number;
  line: number;
  points: { twaDeg: number; speedKn: number }[];
}

/** One table with a row for every angle of every curve, so that each keeps its exact shape. */
export function tableOfCurves(given: readonly WindCurve[]): PolarTable {
  const curves = [...given].sort((a, b) => a.twsKn - b.twsKn);
  const angles = new Set<number>();
  const starts: number[] = [];
  let [shortestDeg, deepestDeg] = [180, 0];
  curves.forEach(({ twsKn, line, points }, i) => {
    if (twsKn === curves[i - 1]?.twsKn) {
      throw new InputError(`Line ${line}: ${twsKn} kn is already on line ${curves[i - 1].line}`);
    }
    for (const { twaDeg } of points) angles.add(twaDeg);
    const start = points.find(({ speedKn }) => speedKn > 0);
    if (!start) return;
    starts.push(start.twaDeg);
    shortestDeg = Math.min(shortestDeg, points[points.length - 1].twaDeg);
    deepestDeg = Math.max(deepestDeg, points[points.length - 1].twaDeg);
  });
  if (starts.length === 0) throw new InputError("Every boat speed in the polar is zero");
  if (angles.size * curves.length > MOST_CELLS) {
    throw new InputError("The polar has too many different angles and wind speeds");
  }
  const closestDeg = Math.min(...new Set(starts));
  for (const deg of starts) if (deg > closestDeg) angles.add(deg - EDGE_DEG);
  // Past a curve's end the boat gybes, and a long chord across that arc would gain VMG.
  for (let deg = Math.ceil(shortestDeg); deg < deepestDeg; deg += 2) angles.add(deg);

  const twaBins = [...angles].sort((a, b) => a - b);
  const columns = curves.map(({ points }) =>
    speedFunction({
      twsBins: [1],
      twaBins: points.map(({ twaDeg }) => twaDeg),
      speeds: points.map(({ speedKn }) => [speedKn]),
    }),
  );
  return {
    twsBins: curves.map(({ twsKn }) => twsKn),
    twaBins,
    speeds: twaBins.map((deg) => columns.map((speed) => speed(1, deg))),
  };
}
