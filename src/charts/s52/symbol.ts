import type { SkCanvas } from "@shopify/react-native-skia";

import type { ColourToken } from "@/charts/s52/palette";
import type { Graphics } from "@/map/graphics";

/** Gives the theme's colour for an S-52 token, such as "CHBLK". */
export type ColourOf = (token: ColourToken) => string;

/** A picture of a fixed size on the screen. It is painted once for its key, and then reused. */
export interface ChartSymbol {
  /** Names everything that `paint` depends on. */
  key: string;
  /** The side of the square, centred on the pivot, that holds all that is painted. */
  sizePoints: number;
  /** For a symbol that is wider than tall, which then packs closer. */
  heightPoints?: number;
  /** Clockwise from true north, so it turns with the chart. Without it the symbol stays upright. */
  turnDeg?: number;
  /** In points, with the charted position at 0, 0. */
  paint(canvas: SkCanvas, graphics: Graphics, colour: ColourOf): void;
}
