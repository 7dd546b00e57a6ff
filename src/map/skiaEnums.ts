// Skia's enums by value, since importing them would pull React Native into the command line.

/** `PathVerb` */
export const MOVE = 0;
export const LINE = 1;
export const CLOSE = 5;

/** `ClipOp` */
export const INTERSECT = 1;

/** `FillType` */
export const EVEN_ODD = 1;

/** `PaintStyle` */
export const STROKE_STYLE = 1;

/** `StrokeJoin` and `StrokeCap` */
export const ROUND = 1;

/** `ColorType` */
export const RGBA_8888 = 4;

/** `AlphaType` */
export const UNPREMULTIPLIED = 3;

/** `FilterMode` */
export const LINEAR_FILTER = 1;

/** `MipmapMode` */
export const NO_MIPMAPS = 0;
