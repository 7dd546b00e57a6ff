import type { SkCanvas } from "@shopify/react-native-skia";

import { InputError } from "@/bytes/errors";
import type { Job } from "@/jobs/job";
import { boxAround, Labels } from "@/map/labels";
import type { MapLayer, Preparation, Scene } from "@/map/layer";
import { drawTracks } from "@/map/polyline";
import type { SpriteMark } from "@/map/sprites";
import { PRESSURE_UNITS, type Unit } from "@/units/preferences";
import type { Forecast } from "@/weather/forecast";
import { arrowMarks, arrowSprites } from "@/weather/layers/arrows";
import { barbMarks, barbSprites } from "@/weather/layers/barbs";
import { quantitiesOf, shownLayers, type WeatherLayers } from "@/weather/layers/choice";
import { type ColourField, colourPixels, drawColourField } from "@/weather/layers/colourField";
import { INK } from "@/weather/layers/ink";
import { drawIsobars } from "@/weather/layers/isobars";
import { clipToOutlines, drawOutlines } from "@/weather/layers/outline";
import { sampledArea, type WeatherPicture, weatherPicture } from "@/weather/layers/picture";

/** A barb or an arrow gives way to a label that comes within this square. */
const SYMBOL_CORE_POINTS = 14;

export interface WeatherFeed {
  forecast(): Forecast;
  choice(): WeatherLayers;
  /** Of the isobars' labels. Hectopascals by default. */
  pressureUnit?(): Unit;
  /** A feed that is watched has a slider, so its next step is unpacked ahead. */
  watch?: MapLayer["watch"];
}

type Prepared = WeatherPicture & { field?: ColourField };

export function weatherLayer(feed: WeatherFeed): MapLayer {
  let shown: Prepared | undefined;
  return {
    title: "Weather",
    followsTime: true,
    watch: feed.watch,
    *prepare(scene, preparation) {
      const forecast = feed.forecast();
      const layers = shownLayers(feed.choice(), forecast);
      // A failure clears the layer, since the last picture would pass for this time's weather.
      let next: Prepared | undefined;
      try {
        next = coloured(
          yield* weatherPicture(forecast, layers, scene.projection, scene.timeMs),
          scene,
        );
      } finally {
        shown?.field?.image.dispose();
        shown = next;
      }
      preparation.show();
      if (feed.watch) yield* unpackAhead(forecast, layers, scene, preparation);
    },
    draw(canvas, scene) {
      if (shown) draw(canvas, scene, shown, feed.pressureUnit?.() ?? PRESSURE_UNITS.hpa);
    },
  };
}

function coloured(picture: WeatherPicture, scene: Scene): Prepared {
  if (!picture.colours) return picture;
  const { grid, scale, overrun, isOfSea } = picture.colours;
  const image = scene.graphics.imageOf(
    colourPixels(grid, scale, overrun, scene.theme),
    grid.columns,
    grid.rows,
  );
  return { ...picture, field: { lattice: grid, image, theme: scene.theme, isOfSea } };
}

function draw(canvas: SkCanvas, scene: Scene, shown: Prepared, pressureUnit: Unit): void {
  const { field, coverage, track, isobars, arrows, barbs } = shown;
  if (coverage.length > 0 && field?.theme === scene.theme) {
    canvas.save();
    clipToOutlines(canvas, scene, coverage);
    drawColourField(canvas, scene, field);
    canvas.restore();
  }
  if (coverage.length > 0) drawOutlines(canvas, scene, coverage);
  if (track.length > 0) {
    drawTracks(canvas, scene, track, scene.graphics.stroke(INK[scene.theme].outline, 1.5, [2, 4]));
  }
  const labels = new Labels(canvas, scene.graphics);
  if (isobars) drawIsobars(canvas, scene, isobars, labels, pressureUnit);
  const isClear = (mark: SpriteMark) => labels.grid.isFree(boxAround(mark, SYMBOL_CORE_POINTS));
  if (arrows) {
    arrowSprites.draw(
      canvas,
      scene,
      arrowMarks(arrows.grid, scene, arrows.isCurrent).filter(isClear),
    );
  }
  if (barbs) barbSprites.draw(canvas, scene, barbMarks(barbs, scene).filter(isClear));
}

/** Puts in the cache the first step that this time has not needed. */
function* unpackAhead(
  forecast: Forecast,
  layers: WeatherLayers,
  { timeMs, projection }: Scene,
  preparation: Preparation,
): Job<void> {
  for (const quantity of quantitiesOf(layers)) {
    const nextMs = forecast.validTimes(quantity).filter((time) => time >= timeMs)[1];
    yield;
    if (nextMs === undefined || preparation.superseded) continue;
    try {
      yield* forecast.viewSampler(quantity, nextMs, sampledArea(projection));
    } catch (error) {
      // A damaged step is reported when the slider reaches it.
      if (!(error instanceof InputError)) throw error;
    }
  }
}
