import type { SkImage } from "@shopify/react-native-skia";

import type { Job } from "@/jobs/job";
import type { MapLayer, Scene } from "@/map/layer";
import type { Forecast } from "@/weather/forecast";
import { drawBarbs } from "@/weather/layers/barbs";
import { colourImage, drawColourImage } from "@/weather/layers/colourField";
import { WIND_SCALE } from "@/weather/layers/colourScale";
import { latticeOver, sampleLattice, type ViewGrid } from "@/weather/layers/viewGrid";

/** The colour field has about this many cells whatever the screen's size, to keep the slider quick. */
const COLOUR_CELLS = 16_000;
const BARB_SPACING_POINTS = 48;

export interface WeatherChoice {
  colours: boolean;
  barbs: boolean;
  /** The chart uses this file alone. */
  pinnedFileId?: string | null;
}

export interface WeatherFeed {
  forecast(): Forecast;
  choice(): WeatherChoice;
  watch?: MapLayer["watch"];
}

interface Prepared {
  colours?: { grid: ViewGrid; image: SkImage; theme: Scene["theme"] };
  barbs?: ViewGrid;
}

export function weatherLayer(feed: WeatherFeed): MapLayer {
  let shown: Prepared = {};
  return {
    title: "Weather",
    followsTime: true,
    watch: feed.watch,
    *prepare(scene) {
      // A failure clears the layer, since the last picture would pass for this time's wind.
      let next: Prepared = {};
      try {
        next = yield* prepareWind(feed, scene);
      } finally {
        shown.colours?.image.dispose();
        shown = next;
      }
    },
    draw(canvas, scene) {
      const { colours, barbs } = shown;
      if (colours?.theme === scene.theme) {
        drawColourImage(canvas, scene, colours.grid, colours.image);
      }
      if (barbs) drawBarbs(canvas, scene, barbs);
    },
  };
}

function* prepareWind(feed: WeatherFeed, scene: Scene): Job<Prepared> {
  const { projection, timeMs, theme } = scene;
  const choice = feed.choice();
  const forecast = feed.forecast();
  if (!forecast.timeRange("wind") || !(choice.colours || choice.barbs)) return {};
  const sampler = yield* forecast.sampler("wind", timeMs, timeMs);
  const sample = (cellPoints: number) =>
    sampleLattice(latticeOver(projection, cellPoints), sampler, timeMs, true);

  const barbs = choice.barbs ? yield* sample(BARB_SPACING_POINTS) : undefined;
  if (!choice.colours) return { barbs };
  const { width, height } = projection.size;
  const grid = yield* sample(Math.sqrt((width * height) / COLOUR_CELLS));
  return { barbs, colours: { grid, theme, image: colourImage(grid, WIND_SCALE, scene) } };
}
