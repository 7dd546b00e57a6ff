import { type Bbox, bboxesMeet } from "@/geo/bbox";
import type { GeoPoint } from "@/geo/position";
import type { Job } from "@/jobs/job";
import { Projection } from "@/map/camera";
import type { Forecast } from "@/weather/forecast";
import { coverageAt, type Outlined, trackAt } from "@/weather/greatCircle/passage/coverage";
import { isVector, quantitiesOf, type WeatherLayers } from "@/weather/layers/choice";
import type { ColourScale } from "@/weather/layers/colourScale";
import { type Isobars, traceIsobars } from "@/weather/layers/isobars";
import { scaleOf } from "@/weather/layers/scales";
import { type Lattice, latticeOver, sampleLattice, type ViewGrid } from "@/weather/layers/viewGrid";
import type { Quantity } from "@/weather/quantities";

/** The colour field has about this many cells whatever the screen's size, to keep the slider quick. */
const COLOUR_CELLS = 16_000;
const SYMBOL_SPACING_POINTS = 48;
const LONE_ARROW_SPACING_POINTS = 36;
/** No lattice reaches further beyond the view. */
const LATTICE_MARGIN_POINTS = 200;

const OF_THE_SEA: ReadonlySet<Quantity> = new Set<Quantity>([
  "current",
  "waves",
  "wavePeriod",
  "swell",
  "swellPeriod",
  "seaTemperature",
]);

/** The weather of one view and time, in numbers that are ready to draw. */
export interface WeatherPicture {
  colours?: { grid: ViewGrid; scale: ColourScale; overrun: number; isOfSea: boolean };
  barbs?: ViewGrid;
  arrows?: { grid: ViewGrid; isCurrent: boolean };
  isobars?: Isobars;
  /** That of the colour field or, without one, of the first other layer. */
  coverage: Outlined[];
  /** The legs of a corridor. */
  track: GeoPoint[][];
}

/** The view and the margins of its lattices. Files outside it need not be unpacked. */
export function sampledArea({ camera, size: { width, height } }: Projection): Bbox {
  const margins = 2 * LATTICE_MARGIN_POINTS;
  return new Projection(camera, { width: width + margins, height: height + margins }).bbox;
}

export function* weatherPicture(
  forecast: Forecast,
  layers: WeatherLayers,
  projection: Projection,
  timeMs: number,
): Job<WeatherPicture> {
  const [first] = quantitiesOf(layers);
  const picture: WeatherPicture = {
    coverage: first ? coverageAt(forecast, first, timeMs) : [],
    track: first ? trackAt(forecast, first, timeMs) : [],
  };
  const reach = sampledArea(projection);
  const samplerOf = (quantity: Quantity) => forecast.viewSampler(quantity, timeMs, reach);
  function* sample(quantity: Quantity, lattice: Lattice): Job<ViewGrid> {
    return yield* sampleLattice(lattice, yield* samplerOf(quantity), timeMs, isVector(quantity));
  }
  const finestDeg = (quantity: Quantity) => {
    const inView = forecast
      .gridsAt(quantity, timeMs)
      .filter(({ bbox }) => bboxesMeet(bbox, projection.bbox));
    return inView.length > 0 ? Math.min(...inView.map((grid) => grid.spacingDeg)) : 0;
  };

  if (layers.colours) {
    const { width, height } = projection.size;
    const lattice = latticeOver(projection, Math.sqrt((width * height) / COLOUR_CELLS), 1);
    const isOfSea = OF_THE_SEA.has(layers.colours);
    // A sea model stops up to a grid step short of the coast. Other colours need only reach the outline.
    const gapCells = isOfSea ? finestDeg(layers.colours) / 360 / lattice.cell : 0;
    picture.colours = {
      grid: yield* sample(layers.colours, lattice),
      scale: yield* scaleOf(forecast, layers.colours),
      overrun: 1 + Math.ceil(1.5 * gapCells),
      isOfSea,
    };
  }
  const symbols = latticeOver(
    projection,
    layers.barbs ? SYMBOL_SPACING_POINTS : LONE_ARROW_SPACING_POINTS,
    1,
  );
  if (layers.barbs) picture.barbs = yield* sample("wind", symbols);
  if (layers.arrows) {
    // Half a cell over, between the barbs.
    const { left, top, cell } = symbols;
    const grid = yield* sample(layers.arrows, {
      ...symbols,
      left: left + cell / 2,
      top: top + cell / 2,
    });
    picture.arrows = { grid, isCurrent: layers.arrows === "current" };
  }
  if (layers.isobars) {
    const sampler = yield* samplerOf("pressure");
    picture.isobars = yield* traceIsobars(projection, sampler, timeMs, finestDeg("pressure"));
  }
  return picture;
}
