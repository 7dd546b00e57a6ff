import type { SkCanvas } from "@shopify/react-native-skia";
import { subscribe } from "valtio/vanilla";

import { chartText } from "@/map/chartText";
import { boxAround, CollisionGrid, Labels } from "@/map/labels";
import type { MapLayer, Scene } from "@/map/layer";
import { arcsOnScreen, drawScreenLines } from "@/map/polyline";
import { SpriteSheet } from "@/map/sprites";
import { routeLibrary } from "@/routes/library";
import { routeDisplay, routeFocus, shownRoutes, shownWaypoints } from "@/routes/onChart";
import { pointsOf } from "@/routes/store";
import type { Waypoint } from "@/routes/tables";
import { PALETTES } from "@/ui/palettes";

const MARK_RADIUS = 5;
const POINT_GAP = 44;
const LABEL_REACH = 160;
/** Past this many in view, only a mark with room round it is tried for a name. */
const MOST_CROWDED = 500;
const LABEL = { size: 12, sides: ["right", "left", "above", "below"], gap: 18 } as const;

const ring = new SpriteSheet(1, 16, (canvas, _, { graphics, theme }) => {
  const { accent, card } = PALETTES[theme];
  canvas.drawCircle(0, 0, MARK_RADIUS, graphics.fill(card));
  canvas.drawCircle(0, 0, MARK_RADIUS, graphics.stroke(accent, 2.5));
});

export const routesLayer: MapLayer = {
  title: "Waypoints and routes",
  followsChartText: true,
  watch(changed) {
    const stops = [routeLibrary, routeDisplay, routeFocus].map((one) => subscribe(one, changed));
    return () => stops.forEach((stop) => stop());
  },
  draw(canvas, scene) {
    const { graphics } = scene;
    const { accent, card, danger } = PALETTES[scene.theme];
    const stroke = (tracks: Waypoint[][], color: string, width: number) => {
      const paints = [graphics.stroke(card, width + 3), graphics.stroke(color, width)];
      const lines = tracks.map((points) => arcsOnScreen(scene.projection, points));
      if (lines.length > 0) drawScreenLines(canvas, scene, lines, ...paints);
    };
    const routes = shownRoutes();
    const activeLegs = routes.flatMap((route) =>
      route.activeLeg == null ? [] : [pointsOf(route).slice(route.activeLeg, route.activeLeg + 2)],
    );
    // As one path, since Skia's cost goes by the path.
    stroke(routes.filter(({ id }) => id !== routeFocus.routeId).map(pointsOf), accent, 2);
    stroke(routes.filter(({ id }) => id === routeFocus.routeId).map(pointsOf), accent, 3.5);
    stroke(activeLegs, danger, 4);
    drawWaypoints(canvas, scene);
  },
};

function drawWaypoints(canvas: SkCanvas, scene: Scene): void {
  const { graphics, projection, theme } = scene;
  const { card, text } = PALETTES[theme];
  const { width, height } = projection.size;
  const labels = new Labels(canvas, graphics);
  const listed = new Set(routeLibrary.waypoints);
  const spacing = new CollisionGrid();
  const marks = shownWaypoints()
    .map((waypoint) => ({
      name: waypoint.name,
      isListed: listed.has(waypoint),
      ...projection.toScreen(waypoint),
    }))
    .filter(({ x, y }) => Math.max(-x, -y, x - width, y - height) < LABEL_REACH)
    .map((mark) => Object.assign(mark, { isApart: spacing.claim(boxAround(mark, POINT_GAP)) }))
    // A dense route would hide its own line, so its points wait for a closer zoom.
    .filter(({ isApart, isListed }) => isApart || isListed);
  ring.draw(
    canvas,
    scene,
    marks.map(({ x, y }) => ({ sprite: 0, x, y, turnDeg: 0 })),
  );
  for (const mark of marks) labels.grid.reserve(boxAround(mark, 2 * MARK_RADIUS));
  const style = { ...LABEL, color: text, halo: card };
  const clear = { ...style, clearOf: chartText.gridsOf(projection) };
  const tides = chartText.gridOf(projection, "tides");
  // A name may cover the chart's text if it must, but a tide reading only as the last resort.
  const overChart = { ...style, clearOf: tides && [tides] };
  const choices = [clear, overChart, { ...overChart, gap: 30 }, style];
  for (const mark of marks.filter(({ isApart }, i) => isApart || i < MOST_CROWDED)) {
    // A bare number is not worth covering the chart for, and the editor's pins show it already.
    const isNumbered = !mark.isListed && /^Point \d+$/.test(mark.name);
    if (isNumbered && routeFocus.editing) continue;
    (isNumbered ? [clear] : choices).some((choice) => labels.place(mark.name, mark, choice));
  }
}
