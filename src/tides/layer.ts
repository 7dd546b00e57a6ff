import type { SkCanvas } from "@shopify/react-native-skia";
import { proxy, subscribe } from "valtio/vanilla";

import { isAllowed } from "@/account/gate";
import { account } from "@/account/store";
import { bboxContains } from "@/geo/bbox";
import type { GeoPoint } from "@/geo/position";
import type { Projection } from "@/map/camera";
import { chartText } from "@/map/chartText";
import { boxAround, CollisionGrid, Labels } from "@/map/labels";
import type { MapLayer, Scene } from "@/map/layer";
import { formatters, settings } from "@/settings/store";
import { setOf } from "@/tides/engine/station";
import { withoutDeeper } from "@/tides/nearby";
import { valueAt } from "@/tides/prediction";
import { allStations, readTideFiles, type Station, tideDisplay, tideLibrary } from "@/tides/store";
import { PALETTES } from "@/ui/palettes";

const LEAST_ZOOM = 7;
const SPACING = 48;
const TAP_REACH = 22;
/** Below this a stream has no direction worth drawing. */
const SLACK_KN = 0.05;
const LABEL = {
  size: 12,
  sides: ["right", "left", "below", "above"],
  gap: 18,
  haloWidth: 5,
} as const;

let marks: { station: Station; value: number }[] = [];
export const tideMarks = proxy({ onChart: false });

function stationsInView(projection: Projection): Station[] {
  if (!tideDisplay.shown || !isAllowed("tides") || projection.camera.zoom < LEAST_ZOOM) return [];
  void readTideFiles();
  const { bbox } = projection;
  const spacing = new CollisionGrid();
  return withoutDeeper(allStations().filter((station) => bboxContains(bbox, station))).filter(
    (station) => spacing.claim(boxAround(projection.toScreen(station), SPACING)),
  );
}

/** The drawn station under a tap. */
export function stationUnder(at: GeoPoint, projection: Projection): Station | undefined {
  const tap = projection.toScreen(at);
  return marks.find(({ station }) => {
    const { x, y } = projection.toScreen(station);
    return Math.hypot(x - tap.x, y - tap.y) <= TAP_REACH;
  })?.station;
}

export const tidesLayer: MapLayer = {
  title: "Tides and currents",
  followsTime: true,
  followsChartText: true,
  watch(changed) {
    const stops = [tideLibrary, tideDisplay, account, settings].map((s) => subscribe(s, changed));
    return () => stops.forEach((stop) => stop());
  },
  *prepare({ projection, timeMs }) {
    const next = [];
    for (const station of stationsInView(projection)) {
      next.push({ station, value: valueAt(station.predictor(), timeMs) });
      yield;
    }
    marks = next;
    tideMarks.onChart = next.length > 0;
  },
  draw(canvas, scene) {
    const { graphics, projection, theme } = scene;
    const { accent, card, success, text } = PALETTES[theme];
    const format = formatters();
    const labels = new Labels(canvas, graphics);
    const before = chartText.gridOf(projection, "tides");
    const clearOf = chartText.gridsOf(projection).filter((grid) => grid !== before);
    const style = { ...LABEL, color: text, halo: card, clearOf };
    if (before || marks.length > 0) chartText.keep(projection, "tides", labels.grid);
    for (const { station } of marks)
      labels.grid.reserve(boxAround(projection.toScreen(station), 24));
    for (const { station, value } of marks) {
      const { x, y } = projection.toScreen(station);
      if (station.kind === "height") {
        const square = graphics.skia.XYWHRect(x - 5, y - 5, 10, 10);
        canvas.drawRect(square, graphics.stroke(card, 3));
        canvas.drawRect(square, graphics.fill(accent));
      } else {
        const setDeg = Math.abs(value) >= SLACK_KN ? setOf(station, value) : null;
        if (setDeg !== null) drawStream(canvas, scene, station, setDeg, Math.abs(value));
        else {
          canvas.drawCircle(x, y, 4, graphics.fill(card));
          canvas.drawCircle(x, y, 4, graphics.stroke(success, 2));
        }
      }
      // A bare height would read as a sounding.
      const words =
        station.kind === "height" ? `Tide ${format.depth(value)}` : format.speed(Math.abs(value));
      // With no room it is left out: a tap gives the reading, and nothing gives a hidden danger.
      if (!labels.place(words, { x, y }, style))
        labels.place(words, { x, y }, { ...style, gap: 30 });
    }
  },
};

function drawStream(canvas: SkCanvas, scene: Scene, at: GeoPoint, setDeg: number, kn: number) {
  const { graphics, projection, theme } = scene;
  const { card, success } = PALETTES[theme];
  const { x, y } = projection.toScreen(at);
  const half = 11 + 3 * Math.min(kn, 4);
  canvas.save();
  canvas.translate(x, y);
  canvas.rotate(setDeg - projection.camera.upDeg, 0, 0);
  for (const paint of [graphics.stroke(card, 5), graphics.stroke(success, 2.5)]) {
    canvas.drawLine(0, half, 0, -half, paint);
    canvas.drawLine(-5, 6 - half, 0, -half, paint);
    canvas.drawLine(5, 6 - half, 0, -half, paint);
  }
  canvas.restore();
}
