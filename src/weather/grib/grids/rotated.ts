import { bboxFromSpan, bboxWidthDeg } from "@/geo/bbox";
import { DEGREES, RADIANS, wrap180 } from "@/geo/position";
import { type Grid, senseless } from "@/weather/grib/grids/grid";
import { boxOutline, extentOf, footprintOf } from "@/weather/grib/grids/outline";

/**
 * A grid laid out on a globe whose south pole has been moved. Gives nothing if that globe is also
 * spun about its axis, since decoders disagree on what the angle means.
 */
export function rotatedGrid(
  flat: Grid,
  poleLat: number,
  poleLon: number,
  spinDeg: number,
): Grid | undefined {
  if (Math.abs(poleLat) > 90) throw senseless("pole coordinates");
  return spinDeg === 0 ? tilted(flat, (90 + poleLat) * RADIANS, poleLon) : undefined;
}

function tilted(flat: Grid, tilt: number, poleLon: number): Grid {
  const { asin, atan2, cos, sin } = Math;
  const [toRadians, toDegrees] = [RADIANS, DEGREES];
  const [sinTilt, cosTilt] = [sin(tilt), cos(tilt)];
  const locateFlat = flat.locate;
  const [south, west, north] = flat.bbox;
  const widthDeg = bboxWidthDeg(flat.bbox);
  const middleLon = west + widthDeg / 2;

  /** Writes the longitude and latitude on a globe tilted by an angle with this sine. */
  function turn(lat: number, lon: number, sine: number, out: Float64Array): void {
    const fromAxis = cos(lat * toRadians);
    const x = fromAxis * cos(lon * toRadians);
    const z = sin(lat * toRadians);
    const up = cosTilt * z - sine * x;
    out[0] = atan2(fromAxis * sin(lon * toRadians), cosTilt * x + sine * z) * toDegrees;
    out[1] = asin(up > 1 ? 1 : up < -1 ? -1 : up) * toDegrees;
  }

  function locate(lat: number, lon: number, out: Float64Array): boolean {
    turn(lat, lon - poleLon, sinTilt, out);
    return locateFlat(out[1], out[0], out);
  }

  const point = new Float64Array(2);
  const pointAt = (x: number, y: number) => {
    turn(south + y * (north - south), west + x * widthDeg, -sinTilt, point);
    return { lat: point[1], lon: point[0] + poleLon };
  };
  const { bbox, outline } = footprintOf(2, 2, pointAt, locate);

  return {
    ...flat,
    bbox,
    outline: flat.wraps ? () => boxOutline(bbox) : outline,
    locate,
    yAxisBearing(lat, lon) {
      const east = (lon - poleLon) * toRadians;
      const up = lat * toRadians;
      return atan2(sinTilt * sin(east), sinTilt * sin(up) * cos(east) + cosTilt * cos(up));
    },
    crop(area) {
      const [x0, y0, x1, y1] = extentOf(area, (lat, lon, out) => {
        turn(lat, lon - poleLon, sinTilt, out);
        out[0] = middleLon + wrap180(out[0] - middleLon);
      });
      const part = flat.crop?.(bboxFromSpan(y0, x0, y1, x1 - x0));
      return { grid: tilted(part?.grid ?? flat, tilt, poleLon), cut: part?.cut ?? ((all) => all) };
    },
  };
}
