import type { Bbox } from "@/geo/bbox";
import type { Grid } from "@/weather/grib/grids/grid";
import { boxOutline } from "@/weather/grib/grids/outline";

type Mapping = (lat: number) => number;

/** A grid with uneven rows, as an even one whose latitudes are stretched. */
export function stretchedGrid(even: Grid, toEven: Mapping, fromEven: Mapping): Grid {
  const { locate, crop } = even;
  const mapped = ([south, west, north, east]: Bbox, map: Mapping): Bbox => [
    map(south),
    west,
    map(north),
    east,
  ];
  const bbox = mapped(even.bbox, fromEven);
  return {
    ...even,
    bbox,
    outline: () => boxOutline(bbox),
    locate: (lat, lon, out) => locate(toEven(lat), lon, out),
    crop:
      crop &&
      ((area) => {
        const { grid, cut } = crop(mapped(area, toEven));
        return {
          grid: stretchedGrid({ ...grid, spacingDeg: even.spacingDeg }, toEven, fromEven),
          cut,
        };
      }),
  };
}

/** The fractional row of any latitude, among rows that are nearly evenly spaced. */
export function rowFinder(lats: Float64Array): Mapping {
  const lastCell = lats.length - 2;
  const first = lats[0];
  if (lastCell < 0) return (lat) => lat - first;
  const rowsPerDeg = (lastCell + 1) / (lats[lastCell + 1] - first);
  return (lat) => {
    const guess = (lat - first) * rowsPerDeg;
    let row = guess > 0 ? (guess < lastCell ? guess | 0 : lastCell) : 0;
    if (row > 0 && (lat - lats[row]) * rowsPerDeg < 0) row--;
    else if (row < lastCell && (lat - lats[row + 1]) * rowsPerDeg > 0) row++;
    return row + (lat - lats[row]) / (lats[row + 1] - lats[row]);
  };
}
