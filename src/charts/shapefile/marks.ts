import type { ChartMarks, ChartStyle, IsShown } from "@/charts/chart";
import { s52Colour } from "@/charts/s52/palette";
import { soundingSymbol, thinSoundings } from "@/charts/s52/soundings";
import type { ChartSymbol } from "@/charts/s52/symbol";
import { symbolAtlas } from "@/charts/s52/symbolAtlas";
import { depthText } from "@/charts/s52/text";
import { pointInside } from "@/charts/shapefile/geometry";
import type { Extent, LayerLook } from "@/charts/shapefile/layer";
import type { ShapeSource } from "@/charts/shapefile/source";
import type { Job } from "@/jobs/job";
import { boxAround } from "@/map/labels";
import type { Scene } from "@/map/layer";

/** Sides, in points, of the squares that each keep one mark, however many the file has there. */
const [DOT_SQUARE, SOUNDING_SQUARE, LABEL_SQUARE] = [6, 16, 48];
const MARGIN_POINTS = 96;
const LEAST_LABELLED_POINTS = 32;
const MOST_LETTERS = 40;
const BESIDE = ["right", "left", "above", "below"] as const;

interface Spot {
  x: number;
  y: number;
}

const dotSymbol = (token: LayerLook["colour"]): ChartSymbol => ({
  key: `layer dot ${token}`,
  sizePoints: 10,
  paint(canvas, graphics, colour) {
    canvas.drawCircle(0, 0, 4.2, graphics.fill(colour("HALO")));
    canvas.drawCircle(0, 0, 3.2, graphics.fill(colour(token)));
  },
});

/** Points, soundings and labels for one view. */
export function* shapeMarks(source: ShapeSource, scene: Scene, style: ChartStyle): Job<ChartMarks> {
  const { kind, look } = source.layer;
  const { worldPoints, worldRect: rect } = scene.projection;
  const margin = MARGIN_POINTS / worldPoints;
  const view: Extent = [
    rect.left - margin,
    rect.top - margin,
    rect.right + margin,
    rect.bottom + margin,
  ];
  // The squares are fixed to the world, so that panning does not change which marks show.
  const squareOf = (x: number, y: number, side: number) =>
    Math.floor((x * worldPoints) / side) * 65536 + (Math.floor((y * worldPoints) / side) % 65536);
  const isInView = (x: number, y: number) =>
    y >= view[1] && y <= view[3] && x + Math.ceil(view[0] - x) <= view[2];
  const dots = new Map<number, Spot>();
  const shoalest = new Map<number, Spot & { depthM: number }>();
  const texts = new Map<number, Spot & { text: string }>();
  const hasNames = style.names && look.labelField !== null;
  const offer = ({ x, y }: Spot, write: () => string) => {
    const square = squareOf(x, y, LABEL_SQUARE);
    const text = isInView(x, y) && !texts.has(square) && write().slice(0, MOST_LETTERS);
    if (text) texts.set(square, { x, y, text });
  };

  if (kind === "point" || hasNames || (kind === "line" && look.depths)) {
    yield* source.each(view, (shape, rows) => {
      const { xy, extent } = shape;
      const name = () => (hasNames ? source.label(shape, rows) : "");
      if (kind !== "point") {
        const size = Math.max(extent[2] - extent[0], extent[3] - extent[1]) * worldPoints;
        if (size < LEAST_LABELLED_POINTS) return;
        if (kind === "area") return offer(pointInside(shape), name);
        const [middle, depthM] = [2 * (xy.length >> 2), source.depthAt(shape, rows)];
        const write = Number.isNaN(depthM) ? name : () => depthText(depthM, style);
        return offer({ x: xy[middle], y: xy[middle + 1] }, write);
      }
      for (let i = 0; i < xy.length; i += 2) {
        const [x, y] = [xy[i], xy[i + 1]];
        if (!isInView(x, y)) continue;
        const depthM = source.depthAt(shape, rows, i / 2);
        if (Number.isNaN(depthM)) dots.set(squareOf(x, y, DOT_SQUARE), { x, y });
        else if (style.soundings) {
          const square = squareOf(x, y, SOUNDING_SQUARE);
          if (depthM < (shoalest.get(square)?.depthM ?? Infinity))
            shoalest.set(square, { x, y, depthM });
        }
        if (hasNames) offer({ x, y }, name);
      }
    });
  }

  const figures = [...shoalest.values()]
    .sort((a, b) => a.depthM - b.depthM)
    .map((spot) => ({ ...spot, symbol: soundingSymbol(spot.depthM, style, false) }));
  const dot = dotSymbol(look.colour);
  const symbols = [
    ...(yield* thinSoundings(figures, worldPoints)),
    ...[...dots.values()].map((spot) => ({ ...spot, symbol: dot })),
  ];
  return {
    drawSymbols(canvas, now, { grid }, isShown) {
      const placed = onScreen(symbols, now, isShown);
      for (const at of placed) grid.reserve(boxAround(at, at.symbol.sizePoints - 2, 8));
      symbolAtlas(now.graphics).draw(canvas, now, placed, true);
    },
    drawText(_canvas, now, labels, isShown) {
      const color = s52Colour(look.depths ? "CHGRD" : "CHBLK", now.theme);
      const sides = kind === "point" ? BESIDE : undefined;
      const lettering = { size: 11, color, halo: s52Colour("HALO", now.theme), sides, gap: 12 };
      for (const at of onScreen([...texts.values()], now, isShown))
        labels.place(at.text, at, lettering);
    },
  };
}

function onScreen<T extends Spot>(spots: T[], { projection }: Scene, isShown: IsShown): T[] {
  return spots.flatMap((spot) => {
    const { x, y } = spot;
    const at = projection.worldToScreen(x - Math.round(x - projection.camera.x), y);
    const isSeen = projection.holds(at, MARGIN_POINTS) && isShown(x - Math.floor(x), y);
    return isSeen ? { ...spot, ...at } : [];
  });
}
