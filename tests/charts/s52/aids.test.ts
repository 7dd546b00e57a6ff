import { aidSymbols } from "@/charts/s52/aids/aidSymbols";
import { aidLabel, lightDescription } from "@/charts/s52/aids/description";
import { drawLightSectors, lightSectors } from "@/charts/s52/aids/sectors";
import { s52Colour } from "@/charts/s52/palette";
import { sceneOf } from "@tests/support/drawing";

/** A cell whose features all lie at one place. */
function aid(...parts) {
  const geometry = { kind: "point", lon: 1, lat: 50, quality: 0 };
  const features = parts.map(([name, attributes], index) => {
    return { index, class: name, attributes, geometry, related: [] };
  });
  return { features, search: () => features };
}

/** Draws about the middle of 400 pixels, and reads colours back by offset from there. */
function pixels({ graphics }, zoom, draw) {
  const image = graphics.rasterise(400, 400, (canvas) => {
    canvas.translate(200, 200);
    canvas.scale(zoom, zoom);
    draw(canvas);
  });
  const rgba = Buffer.from(
    image.readPixels(0, 0, { width: 400, height: 400, colorType: 4, alphaType: 3 }),
  );
  image.dispose();
  const at = (x, y) => {
    const i = 4 * (Math.floor(200 + y * zoom) * 400 + Math.floor(200 + x * zoom));
    return rgba[i + 3] ? `#${rgba.toString("hex", i, i + 3).toUpperCase()}` : "clear";
  };
  return {
    at,
    toward: (deg, r) => at(r * Math.sin(deg / 57.29578), -r * Math.cos(deg / 57.29578)),
  };
}

const day = (token) => s52Colour(token, "day").toUpperCase();
const [RED, GREEN, YELLOW, BLACK, WHITE] = ["CHRED", "CHGRN", "CHYLW", "OUTLW", "CHWHT"].map(day);
const sceneUp = (upDeg) => sceneOf({ x: 0.5, y: 0.5, zoom: 12, upDeg });

async function drawn(...parts) {
  const [scene, cell] = [await sceneUp(0), aid(...parts)];
  return pixels(scene, 5, (canvas) => {
    for (const symbol of cell.features.flatMap((feature) => aidSymbols(feature, cell))) {
      symbol.paint(canvas, scene.graphics, day);
    }
  });
}

describe("buoys and beacons", () => {
  test.each([
    ["port in region A", "1", "3", RED],
    ["starboard in region A", "2", "4", GREEN],
    ["port in region B", "1", "4", GREEN],
    ["starboard in region B", "2", "3", RED],
  ])("%s has its charted colour", async (_, CATLAM, COLOUR, expected) => {
    for (const name of ["BOYLAT", "BCNLAT", "boywtw"]) {
      const { at } = await drawn([name, { CATLAM, COLOUR, BOYSHP: CATLAM }]);
      expect(at(1, -6)).toBe(expected);
    }
  });

  test("a side alone gives no colour", async () => {
    expect((await drawn(["BOYLAT", { CATLAM: "1" }])).at(1, -6)).toBe(day("CHGRF"));
  });

  test("bands run from the top, and stripes across", async () => {
    const east = await drawn(["BCNCAR", { BCNSHP: "3", COLOUR: "2,6,2", COLPAT: "1" }]);
    expect([-13, -7, -3].map((y) => east.at(0, y))).toEqual([BLACK, YELLOW, BLACK]);
    const south = await drawn(["BCNCAR", { BCNSHP: "3", COLOUR: "6,2", COLPAT: "1" }]);
    expect([-13, -3].map((y) => south.at(0, y))).toEqual([YELLOW, BLACK]);
    const safe = await drawn(["BCNSAW", { BCNSHP: "3", COLOUR: "3,1", COLPAT: "2" }]);
    expect([-3.5, 0, 3.5].map((x) => safe.at(x, -4))).toEqual([RED, WHITE, RED]);
  });

  test.each([
    ["north", "13", "1", [true, false, true, false]],
    ["south", "14", "3", [false, true, false, true]],
    ["east", "11", "2", [false, true, true, false]],
    ["west", "10", "4", [true, false, false, true]],
  ])(
    "the cones of a cardinal mark to the %s point the right way",
    async (_, TOPSHP, CATCAM, isWide) => {
      const { at } = await drawn(["BCNCAR", { BCNSHP: "3" }], ["TOPMAR", { TOPSHP }]);
      expect([-18, -22.8, -25.6, -29.8].map((y) => at(2.4, y) !== "clear")).toEqual(isWide);
      const bare = await drawn(["BCNCAR", { BCNSHP: "3", CATCAM }]);
      expect([-18, -22.8, -25.6, -29.8].map((y) => bare.at(2.4, y) !== "clear")).toEqual(isWide);
    },
  );

  test("leaves other classes to their own symbols", () => {
    const cell = aid(["WRECKS", {}], ["MORFAC", { CATMOR: "1" }]);
    expect(cell.features.map((feature) => aidSymbols(feature, cell))).toEqual([null, null]);
  });
});

describe("lights", () => {
  const sector = (SECTR1, SECTR2, COLOUR = "3") => ["LIGHTS", { SECTR1, SECTR2, COLOUR }];

  test.each([
    ["is seen from the sea", "80", "100", 0, [262, 278], [90, 257, 283]],
    ["may be seen across north", "350", "20", 0, [172, 198], [5, 167, 203]],
    ["may shine across north", "170", "200", 0, [352, 18], [180, 347, 23]],
    ["turns with the chart", "80", "100", 60, [202, 218], [270, 330]],
  ])("a sector %s", async (_, from, to, upDeg, lit, dark) => {
    const [scene, cell] = [await sceneUp(upDeg), aid(sector(from, to))];
    const { toward } = pixels(scene, 2, (canvas) => {
      drawLightSectors(canvas, scene, { x: 0, y: 0 }, lightSectors(cell.features[0], cell));
    });
    expect(lit.map((deg) => toward(deg, 60))).toEqual(lit.map(() => day("LITRD")));
    expect(dark.map((deg) => toward(deg, 60))).toEqual(dark.map(() => "clear"));
  });

  test("only the narrower of two overlapping sectors moves out", () => {
    const cell = aid(sector("300.1", "40.3"), sector("10", "20"), sector("40.3", "50.7"));
    expect(cell.features.map((light) => lightSectors(light, cell).arc.radius)).toEqual([
      60, 75, 60,
    ]);
  });

  test("a directional light points to seaward, and a full circle is no sector", () => {
    const cell = aid(["LIGHTS", { CATLIT: "1", ORIENT: "270" }], sector("0", "360"));
    expect(lightSectors(cell.features[0], cell).lines).toMatchObject([{ deg: 90 }]);
    expect(lightSectors(cell.features[1], cell)).toBeNull();
  });

  test("a white flare gives way to a coloured one, and a major light has a ring", async () => {
    const pair = await drawn(["LIGHTS", { COLOUR: "1" }], ["LIGHTS", { COLOUR: "4" }]);
    expect([45, 135].map((deg) => pair.toward(deg, 15))).toEqual(["LITYW", "LITGN"].map(day));
    const major = await drawn(["LIGHTS", { COLOUR: "1", VALNMR: "10" }]);
    expect([major.toward(300, 26), major.toward(135, 15)]).toEqual([day("LITYW"), "clear"]);
  });

  const full = { LITCHR: "2", SIGGRP: "(2)", COLOUR: "3", SIGPER: "6", HEIGHT: "12", VALNMR: "5" };
  test.each([
    ["Fl(2) R 6s12m5M", full, "m"],
    ["Fl(2) R 6s39ft5M", full, "ft"],
    [
      "Fl G 2.5s (priv)",
      { LITCHR: "2", SIGGRP: "(1)", COLOUR: "4", SIGPER: "2.5", STATUS: "8" },
      "m",
    ],
    ["Q(6)+LFl W 15s", { LITCHR: "25", SIGGRP: "(6)(1)", COLOUR: "1", SIGPER: "15" }, "m"],
    ["Fl(2+1) R", { LITCHR: "2", SIGGRP: "(2+1)", COLOUR: "3", HEIGHT: "" }, "m"],
    ["Mo(A) W", { LITCHR: "12", SIGGRP: "(A)", COLOUR: "1" }, "m"],
    ["Dir F WRG", { CATLIT: "1", LITCHR: "1", SIGGRP: "()", COLOUR: "1,3,4" }, "m"],
    ["2F R (vert)", { CATLIT: "20", MLTYLT: "2", LITCHR: "1", COLOUR: "3" }, "m"],
    ["", {}, "m"],
  ])("is described as %p", (expected, attributes, heightUnit) => {
    expect(lightDescription({ attributes }, { heightUnit })).toBe(expected);
  });
});

test.each([
  ["4", "BOYLAT", { OBJNAM: "Severn River Lighted Buoy 4" }],
  ["1AH", "BCNLAT", { OBJNAM: "Annapolis Harbor Entrance Light 1AH" }],
  ["Bramble Beacon East", "BCNSPP", { OBJNAM: "Bramble Beacon East" }],
  ["Bell", "FOGSIG", { CATFOG: "7" }],
  ["Racon(B)", "RTPBCN", { CATRTB: "2", SIGGRP: "(B)" }],
  [null, "BOYLAT", {}],
])("an aid is labelled %p", (expected, name, attributes) => {
  expect(aidLabel({ class: name, attributes })).toBe(expected);
});
