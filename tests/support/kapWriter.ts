import { joinBytes } from "@/bytes/source";

const latin1 = (text: string) => Uint8Array.from(text, (letter) => letter.charCodeAt(0));

/** Index 1 is black, 2 white, 3 blue and 4 buff. */
const KAP_COLOURS = [
  [0, 0, 0],
  [255, 255, 255],
  [170, 210, 240],
  [240, 220, 160],
];

/** Seven bits a byte, the first byte sharing its top `depth` of them with a palette index. */
function packed(value: number, index = 0, depth = 0) {
  const bytes = [];
  for (; value >= 1 << (7 - depth); value >>= 7) bytes.unshift(value & 127);
  bytes.unshift((index << (7 - depth)) | value);
  // A lone zero would end the row.
  if (bytes.length === 1 && bytes[0] === 0) bytes.push(0);
  return bytes.map((byte, i) => (i < bytes.length - 1 ? byte | 128 : byte));
}

interface KapRecipe {
  width?: number;
  height?: number;
  bbox?: number[];
  name?: string | null;
  version?: string;
  knp?: string;
  refs?: number[][];
  border?: number[][];
  colours?: number[][];
  lines?: string[];
  depth?: number;
  firstRow?: number;
  hasIndex?: boolean;
  runs?: (y: number) => number[][];
}

/**
 * A north-up Mercator KAP over `bbox`, unless `refs` ([x, y, lat, lon]) and `knp` say otherwise.
 * `runs(y)` gives a row as [palette index, length] pairs, and `lines` are further header lines.
 */
export function writeKap({
  width = 64,
  height = 48,
  bbox: [south, west, north, east] = [50, -1.02, 50.01, -1],
  name = "TEST HARBOUR",
  version = "3.0",
  knp = "SC=10000,GD=WGS84,PR=MERCATOR,UN=METRES",
  refs = [
    [0, 0, north, west],
    [width, 0, north, east],
    [width, height, south, east],
    [0, height, south, west],
  ],
  border = refs.map((ref) => ref.slice(2)),
  colours = KAP_COLOURS,
  lines = [],
  depth = 3,
  firstRow = 1,
  hasIndex = true,
  runs = (y) => [
    [1 + (y % 4), width >> 1],
    [3, width - (width >> 1)],
  ],
}: KapRecipe = {}) {
  const numbered = (tag: string, list: number[][]) =>
    list.map((values, i) => `${tag}/${i + 1},${values.join(",")}`);
  const header = [
    `VER/${version}`,
    `BSB/${name === null ? "" : `NA=${name},`}NU=1\r\n    RA=${width},${height},DU=254`,
    `KNP/${knp}`,
    ...lines,
    ...numbered("RGB", colours),
    ...numbered("REF", refs),
    ...numbered("PLY", border),
  ];
  const parts = [latin1(`${header.join("\r\n")}\r\n\x1a\0${String.fromCharCode(depth)}`)];
  const index = new DataView(new ArrayBuffer(4 * height + 4));
  let at = parts[0].length;
  for (let y = 0; y < height; y++) {
    const row = packed(y + firstRow);
    for (const [colour, length] of runs(y)) {
      if (length > 0) row.push(...packed(length - 1, colour, depth));
    }
    parts.push(Uint8Array.from([...row, 0]));
    index.setUint32(4 * y, at);
    at += row.length + 1;
  }
  index.setUint32(4 * height, at);
  return joinBytes(hasIndex ? [...parts, new Uint8Array(index.buffer)] : parts);
}
