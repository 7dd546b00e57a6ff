// Text files as Windows, spreadsheets and loggers save them, under names that tell nothing.
import { polarLibrary, polarReader } from "@/boat/polar/store";
import { isPermitFile } from "@/charts/s63/claim";
import { readPermitFile } from "@/charts/s63/scheme/permits";
import { importFiles, startImports } from "@/files/imports";
import { LogReader } from "@/position/nmea/log";
import { gpxReader } from "@/routes/gpx/reader";
import { routeLibrary } from "@/routes/library";
import { pointsOf } from "@/routes/store";
import { harmonicSets } from "@/tides/fileSets";
import { tideLibrary, tideReader } from "@/tides/store";
import { outside } from "@tests/support/archives";
import { HARMONIC_TEXT } from "@tests/support/harmonicText";

const wide = (text) => Buffer.from(`\ufeff${text}`, "utf16le");
const SAVED = {
  plain: (text) => Buffer.from(text),
  "CR LF and blank lines": (text) => Buffer.from(`\n${text}\n\n`.replace(/\n/g, "\r\n")),
  CR: (text) => Buffer.from(text.replace(/\n/g, "\r")),
  "UTF-8 with a mark": (text) => Buffer.from(`\ufeff${text}`),
  "UTF-16LE": wide,
  "UTF-16BE": (text) => wide(text).swap16(),
  "Windows-1252": (text) => Buffer.from(text, "latin1"),
};
const POLAR = "TWA\\TWS;6;12\n45°;4.5;6.5\n150°;3.5;7.5";
const FIGURES = { twsBins: [6, 12], twaBins: [45, 150], speeds: [[4.5, 6.5], [3.5, 7.5]] }; // prettier-ignore
const GPX = '<gpx>\n<rte><rtept lat="1.5" lon="-2.5"/>\n<rtept lat="3" lon="4"/></rte></gpx>';
const ROUTE = [{ lat: 1.5, lon: -2.5 }, { lat: 3, lon: 4 }]; // prettier-ignore
const PERMIT = `GB10000120301231${"0123456789ABCDEF".repeat(3)}`;
const PERMITS = `:DATE 20260101 12:00\n:VERSION 2\n:ENC\n${PERMIT},0,1,GB,\n:ECS`;

beforeAll(() => startImports([gpxReader, tideReader, polarReader]));

async function messagesFor(content) {
  const { problems } = await importFiles([outside("download", Buffer.from(content))]);
  await new Promise((resolve) => setTimeout(resolve));
  return problems.map(({ message }) => message);
}
const lastRoute = () => pointsOf(routeLibrary.routes.at(-1));

test.each(Object.entries(SAVED))("files saved as %s", async (_, save) => {
  for (const text of [POLAR, GPX, HARMONIC_TEXT]) expect(await messagesFor(save(text))).toEqual([]);
  expect(polarLibrary.polars.at(-1)).toMatchObject(FIGURES);
  expect(lastRoute()).toMatchObject(ROUTE);
  expect(tideLibrary.sources.at(-1).stations[0]).toMatchObject({ name: "Test Harbour", lat: 50.7 });
  const head = save(PERMITS);
  expect(isPermitFile({ name: "download", head })).toBe(true);
  expect(readPermitFile(head)).toMatchObject({ permits: [{ text: PERMIT }], errors: [] });
});

test("station names keep their accents, as OpenCPN, XTide and Notepad save them", async () => {
  const text = HARMONIC_TEXT.replace("Test Harbour", "Brunsbüttel");
  const index = `TX:X:X: 9.1 53.9 1:0 Brunsbüttel\ntX:X:X: 9 54 1:0 Rivière\n&60 1 0 30 1 0 1 1 Brunsbüttel`;
  const imported = async (form, files) => {
    const given = Object.entries(files).map(([name, each]) => outside(name, SAVED[form](each)));
    const { problems } = await importFiles(given);
    const names = tideLibrary.sources.at(-1).stations.map(({ name }) => name);
    return { names, messages: problems.map(({ message }) => message) };
  };
  const [pair, single] = [{ HARMONIC: text, "HARMONIC.IDX": index }, { "harmonics.txt": text }];
  for (const form of ["plain", "UTF-8 with a mark", "UTF-16LE"])
    expect(await imported(form, pair)).toEqual({ names: ["Brunsbüttel", "Rivière"], messages: [] });
  for (const form of ["Windows-1252", "UTF-8 with a mark", "UTF-16LE"]) {
    const names = expect.arrayContaining(["Brunsbüttel"]);
    expect(await imported(form, single)).toEqual({ names, messages: [] });
  }
  const told = { messages: [expect.stringMatching(/letters.*byte order mark/)] };
  expect(await imported("Windows-1252", pair)).toMatchObject(told);
  expect(await imported("plain", single)).toMatchObject(told);
});

test("permits out of a spreadsheet are recognised", () => {
  const head = Buffer.from(`":ENC";;;\r\n"${PERMIT}";0;1;"GB"`);
  expect(isPermitFile({ name: "order.csv", head })).toBe(true);
});

test("an index finds its file after Notepad has added to their names", () => {
  const files = [{ name: "HARMONIC.txt" }, { name: "harmonic.idx.txt" }];
  expect(harmonicSets(files)).toEqual([files]);
});

test.each([
  POLAR.replace(/;/g, "\u00a0"),
  POLAR.replace("6.5", "6.5 # reefed"),
  POLAR.replace(";12", ";12;20").replace(/\.5$/gm, ".5;"),
  `${POLAR.replace(";6;", ";6\x02;")}\n\x1a`,
  `# Converted from m/s\n${POLAR}`,
])("the polar %j", async (text) => {
  expect(await messagesFor(text)).toEqual([]);
  expect(polarLibrary.polars.at(-1)).toMatchObject(FIGURES);
});

test.each([
  [POLAR.replace("TWS", "TWS (m/s)"), /Line 1: speeds must be in knots, not m\/s/],
  [POLAR.replace("6.5", "6'5"), /Line 2: "6'5"/],
  ["TWA\\TWS;45;90;150\n6;4;5;3\n12;6;7;7", /look like wind angles/],
  ["TWS\\TWA;45;90;150\n6;4;5;3\n12;6;7;7", /look like wind angles/],
  ["!Expedition polar\n6 45 4\n12 40 6 90 8 150 7", /Line 2: expected a wind speed/],
])("the polar %j is refused", async (text, message) => {
  expect(await messagesFor(text)).toEqual([expect.stringMatching(message)]);
});

test.each([
  GPX.toUpperCase(),
  GPX.replace(/\./g, ","),
  `<?xml version="1.0"?><!-- Cowes -> Cherbourg -->${GPX}\0\0`,
  `Here is the route:\n${GPX}\nFair winds`,
])("the GPX %j", async (text) => {
  expect(await messagesFor(text)).toEqual([]);
  expect(lastRoute()).toMatchObject(ROUTE);
});

test("a GPX whose names lose letters says so", async () => {
  const text = Buffer.from(GPX.replace("<rte>", "<rte><name>Île</name>"), "latin1");
  expect(await messagesFor(text)).toEqual([expect.stringMatching(/letters.*UTF-8/)]);
});

test("a track becomes a route, and says so", async () => {
  const points = [0, 1, 2].map((lat) => `<trkpt lat="${lat}" lon="5"/>`).join("");
  const messages = await messagesFor(`<gpx><trk><trkseg>${points}</trkseg></trk></gpx>`);
  expect(messages).toEqual([expect.stringMatching(/simplified into a route, up to 1 m/)]);
  expect(routeLibrary.routes.at(-1).name).toBe("download (track)");
  expect(lastRoute()).toMatchObject([{ lat: 0 }, { lat: 2 }]);
});

describe("an NMEA log", () => {
  const RMC = "$GPRMC,120000,A,5030.0,N,00415.0,W,5,90,010126,,*32";
  function summaryOf(content) {
    const reader = new LogReader();
    reader.push(Buffer.from(content));
    return reader.finish();
  }

  test.each([
    "2026-01-01T12:00:00.123Z ",
    "01/01/2026 12:00:00,",
    "[12:00:00.5]\t",
    "1767268800000;N;",
    "1767268800.25 \\s:gps*00\\",
  ])("reads the same behind %j", (stamp) => {
    for (const line of [RMC, RMC.slice(0, -3)]) {
      expect(summaryOf(stamp + line)).toEqual(summaryOf(line));
      expect(summaryOf(stamp + line).lastFix).toMatchObject({ lat: 50.5, lon: -4.25 });
    }
  });

  test("names UTF-16 as a cause", () => expect(() => summaryOf(wide(RMC))).toThrow(/UTF-16/));
});
