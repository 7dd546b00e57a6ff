import { codesOf } from "@/charts/s52/aids/attributes";
import { block, type Pen } from "@/charts/s52/aids/pen";
import type { ColourToken } from "@/charts/s52/palette";
import type { Feature } from "@/charts/s57/cell";

/** Something that is painted in an aid's colours. It stands on y = 0, centred on x = 0. */
export interface Shape {
  body: string;
  width: number;
  height: number;
  /** Lines in ink, over the colours. */
  detail?: string;
}

/** How an aid is painted: COLOUR as tokens, in order, and COLPAT. */
export interface Livery {
  tokens: ColourToken[];
  pattern: number;
}

export const INK = "AIDLN";
export const PAPER = "CHWHT";
export const LINE_WIDTH = 0.9;
const UNKNOWN = "CHGRF";
// prettier-ignore
const TOKENS: Readonly<Record<number, ColourToken>> = {
  1: PAPER, 2: "OUTLW", 3: "CHRED", 4: "CHGRN", 5: "RESBL", 6: "CHYLW", 7: UNKNOWN, 8: "LANDF",
  9: "CHCOR", 10: "CHMGD", 11: "CHCOR", 12: "CHMGD", 13: "CHMGF",
};
const [BANDS, STRIPES, DIAGONAL, SQUARED, BORDER] = [1, 2, 3, 4, 6];

export function liveryOf(feature: Feature): Livery {
  const tokens = codesOf(feature, "COLOUR").map((code) => TOKENS[code] ?? UNKNOWN);
  return {
    tokens: tokens.length ? tokens : [UNKNOWN],
    pattern: codesOf(feature, "COLPAT")[0] ?? BANDS,
  };
}

export function liveryKey({ tokens, pattern }: Livery): string {
  return `${tokens.join()}/${pattern}`;
}

export function paintShape(pen: Pen, shape: Shape, livery: Livery): void {
  pen.fill(shape.body, livery.tokens[0]);
  if (livery.tokens.length > 1) {
    pen.aside(() => {
      pen.clip(shape.body);
      paintPattern(pen, shape, livery);
    });
  }
  pen.stroke(shape.body + (shape.detail ?? ""), INK, LINE_WIDTH);
}

/** Colours run from the top, from the left, or from the border inwards. */
function paintPattern(pen: Pen, { body, width, height }: Shape, { tokens, pattern }: Livery): void {
  const left = -width / 2;
  if (pattern === BORDER) {
    pen.fill(body, tokens[1]);
    pen.stroke(body, tokens[0], 3.4);
  } else if (pattern === SQUARED) {
    pen.fill(block(0, -height, width, height / 2), tokens[1]);
    pen.fill(block(-width, -height / 2, width, height), tokens[1]);
  } else if (pattern === STRIPES || pattern === DIAGONAL) {
    // Two halves would read as light and shade, so a pair of colours gives three stripes.
    const stripes = tokens.length === 2 ? [...tokens, tokens[0]] : tokens;
    if (pattern === DIAGONAL) pen.canvas.rotate(45, 0, -height / 2);
    stripes.forEach((token, i) => {
      pen.fill(
        block(left + (i * width) / stripes.length, -2 * height, 2 * width, 3 * height),
        token,
      );
    });
  } else {
    tokens.forEach((token, i) => {
      pen.fill(block(left, (i / tokens.length - 1) * height, width, 2 * height), token);
    });
  }
}
