import type { PlotFrame, Scale } from "@/ui/plot/geometry";
import { roundTicks } from "@/units/ticks";
import type { PassageProfile } from "@/weather/greatCircle/passage/profile";
import { type ColourScale, fractionOf } from "@/weather/layers/colourScale";

const SHADES = 50;

/** Each sample reaches half way to its neighbours. Whole points leave no seam between cells. */
function borders(samples: readonly number[], place: Scale): number[] {
  const inner = samples.slice(1).map((sample, i) => (sample + samples[i]) / 2);
  return [samples[0], ...inner, samples[samples.length - 1]].map((at) => Math.round(place(at)));
}

/** One SVG path for each shade, with its place on the colour bar. No data is in none of them. */
export function shadePaths(
  { times, distancesM }: PassageProfile,
  columns: readonly Float32Array[],
  scale: ColourScale,
  frame: PlotFrame,
): { fraction: number; path: string }[] {
  const [xs, ys] = [borders(times, frame.x), borders(distancesM, frame.y)];
  const paths = new Map<number, string>();
  columns.forEach((column, i) => {
    const shades = column.map((value) => Math.round(fractionOf(scale, value) * SHADES));
    for (let from = 0, to = 1; from < shades.length; from = to++) {
      const shade = shades[from];
      if (Number.isNaN(shade)) continue;
      while (shades[to] === shade) to++;
      const cell = `M${xs[i]} ${ys[from]}H${xs[i + 1]}V${ys[to]}H${xs[i]}Z`;
      paths.set(shade, (paths.get(shade) ?? "") + cell);
    }
  });
  return Array.from(paths, ([shade, path]) => ({ fraction: shade / SHADES, path }));
}

const HATCH_POINTS = 8;

/** Goes under the shades, since at night bare ground would pass for a calm. */
export function hatchPath(width: number, top: number, bottom: number): string {
  const rise = bottom - top;
  let path = "";
  for (let x = -rise; x < width; x += HATCH_POINTS) path += `M${x} ${bottom}l${rise} ${-rise}`;
  return path;
}

/** Round figures, then the destination's own, so that the track fills the plot. */
export function distanceTicks(length: number): number[] {
  const end = Math.max(1, Math.round(length));
  return [...roundTicks(0, end, 5).filter((tick) => tick < end * 0.9), end];
}
