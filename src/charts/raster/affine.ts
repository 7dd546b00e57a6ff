import type { PixelPoint } from "@/charts/raster/image";

/** Between a projection's plane, with y northward, and pixels, with y downward. */
export interface AffineFit {
  toPixel(point: PixelPoint): PixelPoint;
  toPlane(x: number, y: number): PixelPoint;
  /** No real chart is, so it shows that the longitudes were unwrapped the wrong way. */
  isMirrored: boolean;
}

/** Points count as one line when they stray from it by less than about 1% of its length. */
const COLLINEAR = 1e-4;

const dot = (a: number[], b: number[]) => a.reduce((sum, value, i) => sum + value * b[i], 0);

function centred(values: number[]): [mean: number, rest: number[]] {
  const mean = values.reduce((sum, value) => sum + value, 0) / values.length;
  return [mean, values.map((value) => value - mean)];
}

/** By least squares. Points in one line can only place a chart that is known to be north-up. */
export function fitAffine(
  plane: PixelPoint[],
  pixels: PixelPoint[],
  isNorthUp: boolean,
): AffineFit | undefined {
  const [u0, u] = centred(plane.map(({ x }) => x));
  const [v0, v] = centred(plane.map(({ y }) => y));
  const [x0, x] = centred(pixels.map((pixel) => pixel.x));
  const [y0, y] = centred(pixels.map((pixel) => pixel.y));
  const [uu, uv, vv] = [dot(u, u), dot(u, v), dot(v, v)];
  const solve = (values: number[]) => {
    const [alongU, alongV, spread] = [dot(u, values), dot(v, values), uu * vv - uv * uv];
    return [(alongU * vv - alongV * uv) / spread, (alongV * uu - alongU * uv) / spread];
  };
  const [xx, xy, yy] = [dot(x, x), dot(x, y), dot(y, y)];
  const isLine = xx * yy - xy * xy <= COLLINEAR * xx * yy;
  if (isLine && !isNorthUp) return undefined;
  const [a, b, c, d] = isLine ? [dot(u, x) / uu, 0, 0, dot(v, y) / vv] : [...solve(x), ...solve(y)];
  const det = a * d - b * c;
  if (!Number.isFinite(det) || det === 0) return undefined;
  return {
    toPixel: (point) => ({
      x: x0 + a * (point.x - u0) + b * (point.y - v0),
      y: y0 + c * (point.x - u0) + d * (point.y - v0),
    }),
    toPlane: (px, py) => ({
      x: u0 + (d * (px - x0) - b * (py - y0)) / det,
      y: v0 + (a * (py - y0) - c * (px - x0)) / det,
    }),
    isMirrored: det > 0,
  };
}
