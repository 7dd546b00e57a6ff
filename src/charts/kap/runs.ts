/** The hot loops over a row: its number, runs of one colour, and a zero. */

/** Below this, a loop is quicker than a call to `fill`. */
const SHORT_RUN = 6;
/** Some writers leave a row a pixel or two short. */
const SLACK_PIXELS = 2;

export interface RowShape {
  width: number;
  depth: number;
}

export interface RowSurvey {
  number: number;
  /** Just past its closing zero, or -1 if the bytes end first. */
  end: number;
  /** Its runs reach the chart's edge, and none begins beyond it. */
  isSound: boolean;
}

export function surveyRow(bytes: Uint8Array, at: number, { width, depth }: RowShape): RowSurvey {
  const mask = 127 >> depth;
  let byte: number;
  let number = 0;
  do number = number * 128 + ((byte = bytes[at++]) & 127);
  while (byte > 127);
  let x = 0;
  let lastRun = 0;
  while ((byte = bytes[at++]) > 0) {
    let count = byte & mask;
    while (byte > 127) count = count * 128 + ((byte = bytes[at++]) & 127);
    lastRun = x;
    x += count + 1;
  }
  return {
    number,
    end: at > bytes.length ? -1 : at,
    isSound: x >= width - SLACK_PIXELS && lastRun < width + SLACK_PIXELS,
  };
}

/**
 * Writes columns `left` to `right` of the row in `bytes` from `at` to `end`, as `colours` of its
 * indices. Column 0 belongs at `origin` in `out`. What the row lacks is left as it was.
 */
export function paintRow(
  bytes: Uint8Array,
  at: number,
  end: number,
  depth: number,
  left: number,
  right: number,
  colours: Uint32Array,
  out: Uint8Array | Uint32Array,
  origin: number,
): void {
  const shift = 7 - depth;
  const mask = 127 >> depth;
  while (bytes[at++] > 127);
  let x = 0;
  while (at < end) {
    const first = bytes[at++];
    if (first === 0) return;
    let count = first & mask;
    for (let byte = first; byte > 127;) count = count * 128 + ((byte = bytes[at++]) & 127);
    const next = x + count + 1;
    if (next > left) {
      const colour = colours[(first & 127) >> shift];
      let from = origin + (x > left ? x : left);
      const to = origin + (next < right ? next : right);
      if (to - from > SHORT_RUN) out.fill(colour, from, to);
      else while (from < to) out[from++] = colour;
      if (next >= right) return;
    }
    x = next;
  }
}
