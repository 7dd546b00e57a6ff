import { boxRing, type Drawn, type LonLat, writeCell } from "@/charts/s57/write";
import type { Bbox } from "@/geo/bbox";

/** Metres east and north of the middle of the island. */
type Spot = number[];

export const SAMPLE_CELL = "SAMPLE01";
export const SAMPLE_SCALE = 12_000;
export const SAMPLE_DATE = "2026-01-01";
/** Mid-Atlantic, over 500 miles from any land. */
const SAMPLE_CENTRE = { lat: 33, lon: -41 };

const WARNING = "SAMPLE: not for navigation";
const METRES_PER_DEGREE = 111_120;
const [HALF_WIDTH_M, HALF_HEIGHT_M] = [2100, 1700];

function lonLat([east, north, ...depth]: Spot): LonLat {
  const { lat, lon } = SAMPLE_CENTRE;
  const shrink = Math.cos((lat * Math.PI) / 180);
  return [lon + east / METRES_PER_DEGREE / shrink, lat + north / METRES_PER_DEGREE, ...depth];
}

const FRAME = boxRing(-HALF_WIDTH_M, -HALF_HEIGHT_M, HALF_WIDTH_M, HALF_HEIGHT_M).map(lonLat);
export const SAMPLE_BBOX: Bbox = [FRAME[0][1], FRAME[0][0], FRAME[2][1], FRAME[2][0]];

/** Clockwise, each from the shore to the 20 m line. None cross, so no two contours do. */
// prettier-ignore
const SPOKES = [
  [-1150, -100, -1650, -200], [-1000, 450, -1500, 750], [-600, 520, -850, 1100],
  [-300, 920, -350, 1300], [300, 740, 350, 1250], [650, 930, 950, 1300],
  [1100, 450, 1600, 700], [900, 50, 1700, 0], [1080, -450, 1550, -800],
  [650, -700, 800, -1250], [400, -480, 250, -1100], [520, -100, 80, -880],
  [250, 200, 20, -760], [-200, 200, -20, -760], [-500, -80, -80, -880],
  [-400, -450, -250, -1100], [-750, -640, -900, -1200],
];

/** From the shore outwards: how far along the spokes each contour lies, and its depth. */
const CONTOURS = [
  { along: 0, depth: -2 },
  { along: 0.06, depth: 0 },
  { along: 0.2, depth: 2 },
  { along: 0.48, depth: 5 },
  { along: 0.76, depth: 10 },
  { along: 1, depth: 20 },
];
const DEEPEST_M = 50;

const between = (a: Spot, b: Spot, share: number) =>
  a.map((from, i) => from + (b[i] - from) * share);

/** Cuts a ring's corners, which doubles its points each time. */
function rounded(ring: Spot[], times: number): Spot[] {
  if (times === 0) return ring;
  const cut = ring.flatMap((spot, i) =>
    [0.25, 0.75].map((share) => between(spot, ring[(i + 1) % ring.length], share)),
  );
  return rounded(cut, times - 1);
}

function contour(along: number, times = 3): Spot[] {
  const corners = SPOKES.map((spoke) => between(spoke.slice(0, 2), spoke.slice(2), along));
  return rounded(corners, times);
}

type Attributes = Drawn["attributes"];
const point = (name: string, spot: Spot, attributes?: Attributes): Drawn => ({
  class: name,
  point: lonLat(spot),
  attributes,
});
const line = (name: string, spots: Spot[], attributes?: Attributes): Drawn => ({
  class: name,
  line: spots.map(lonLat),
  attributes,
});
const area = (name: string, ring: Spot[], attributes?: Attributes): Drawn => ({
  class: name,
  rings: [ring.map(lonLat)],
  attributes,
});
const closed = (ring: Spot[]) => [...ring, ring[0]];

function seabed(): Drawn[] {
  return CONTOURS.flatMap(({ along, depth }, i): Drawn[] => {
    const [ring, next] = [contour(along), CONTOURS.at(i + 1)];
    const outer = next ? contour(next.along).map(lonLat) : FRAME;
    const attributes = { DRVAL1: depth, DRVAL2: next?.depth ?? DEEPEST_M };
    return [
      { class: "DEPARE", attributes, rings: [outer, ring.map(lonLat).reverse()] },
      i === 0 ? line("COALNE", closed(ring)) : line("DEPCNT", closed(ring), { VALDCO: depth }),
    ];
  });
}

/** Each lies between two contours, and has a depth between theirs. */
function soundings(): Drawn {
  const limits = [...CONTOURS.slice(2), { along: 1.7, depth: DEEPEST_M }];
  const spots = limits.slice(1).flatMap((outer, band) => {
    const inner = limits[band];
    const isOffshore = outer.depth === DEEPEST_M;
    const inside = contour(inner.along, 2);
    const outside = isOffshore
      ? inside.map(([x, y]) => [x * 1.35, y * 1.35])
      : contour(outer.along, 2);
    return inside.flatMap((spot, i) => {
      if ((i + band) % 3 !== 0) return [];
      const share = 0.5 + 0.2 * Math.sin(i * 2.4 + band);
      return [between([...spot, inner.depth], [...outside[i], outer.depth], share)];
    });
  });
  return { class: "SOUNDG", soundings: spots.map(lonLat) };
}

const [WHITE, RED, GREEN] = [1, 3, 4];
const flashing = (spot: Spot, colour: number, periodS: number, more?: Attributes) =>
  point("LIGHTS", spot, { COLOUR: colour, LITCHR: 2, SIGGRP: "(1)", SIGPER: periodS, ...more });

/** IALA region A, entered from the south. */
function aids(): Drawn[] {
  const sides = [
    { sign: -1, COLOUR: RED, CATLAM: 1, BOYSHP: 2 },
    { sign: 1, COLOUR: GREEN, CATLAM: 2, BOYSHP: 1 },
  ];
  return [
    ...sides.flatMap(({ sign, ...buoy }) => [
      point("BOYLAT", [sign * 230, -850], buoy),
      flashing([sign * 230, -850], buoy.COLOUR, 2.5),
      line(
        "SLCONS",
        [
          [sign * 450, -370],
          [sign * 260, -440],
          [sign * 110, -420],
        ],
        { CATSLC: 1, WATLEV: 2 },
      ),
      flashing([sign * 110, -420], buoy.COLOUR, 4),
    ]),
    point("BOYSAW", [0, -1300], {
      BOYSHP: 3,
      COLOUR: `${RED},${WHITE}`,
      COLPAT: 2,
      OBJNAM: "Sample",
    }),
    point("LNDMRK", [800, -450], { CATLMK: 17, CONVIS: 1, FUNCTN: 33, OBJNAM: "Sample Light" }),
    flashing([800, -450], WHITE, 10, { HEIGHT: 24, VALNMR: 8 }),
    point("UWTROC", [-1250, -330], { WATLEV: 4 }),
    point("WRECKS", [1330, 120], { CATWRK: 2, WATLEV: 3 }),
  ];
}

function harbour(): Drawn[] {
  const town = rounded(
    [
      [-480, 200],
      [-380, 420],
      [0, 480],
      [420, 430],
      [480, 200],
      [200, 270],
      [-200, 270],
    ],
    2,
  );
  return [
    area("LNDARE", contour(0)),
    area("BUAARE", town, { OBJNAM: "Sample Harbour" }),
    point("LNDRGN", [-780, 0], { OBJNAM: "Sample Island" }),
    point("LNDELV", [700, 450], { ELEVAT: 64 }),
    ...[-110, -40, 30, 100].map((east) =>
      line("PONTON", [
        [east, 200],
        [east, -30],
      ]),
    ),
    point("HRBFAC", [-210, 200], { CATHAF: 5 }),
    point("ACHARE", [150, -170]),
  ];
}

/** One stroke a letter, as pairs of digits on a grid two wide and four high. */
const SAMPLE_STROKES = [
  "24 04 02 22 20 00",
  "00 03 14 23 22 02 22 20",
  "00 04 12 24 20",
  "00 04 24 22 02",
  "04 00 20",
  "24 04 02 12 02 00 20",
];

/** Drawn as lines, which stay when the sailor hides names. */
function lettering(): Drawn[] {
  return SAMPLE_STROKES.map((stroke, letter) =>
    line(
      "SLCONS",
      stroke
        .split(" ")
        .map(([x, y]) => [-400 + letter * 140 + Number(x) * 50, 540 + Number(y) * 42]),
      { INFORM: WARNING },
    ),
  );
}

/** Says so in print, and to a tap anywhere on the chart. */
function warnings(): Drawn[] {
  const INFORM = "Sample chart. This island does not exist, and every depth and mark is made up.";
  return [
    ...lettering(),
    { class: "CTNARE", rings: [FRAME], attributes: { OBJNAM: WARNING, INFORM } },
    ...[
      [0, -1120],
      [0, 1520],
      [0, -1560],
    ].map((spot) => point("SEAARE", spot, { OBJNAM: WARNING })),
  ];
}

/** An S-57 cell of a made-up island, with the same bytes every time. */
export function sampleCell(): Uint8Array {
  const coverage = { class: "M_COVR", rings: [FRAME], attributes: { CATCOV: 1 } };
  return writeCell([coverage, ...seabed(), soundings(), ...harbour(), ...aids(), ...warnings()], {
    name: SAMPLE_CELL,
    scale: SAMPLE_SCALE,
    date: SAMPLE_DATE.replaceAll("-", ""),
  });
}
