import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { printStart } from "@/cli/startline";
import { wrap180 } from "@/geo/position";
import { looksReversed } from "@/startline/engine/ends";
import { rangeTo } from "@/startline/engine/plane";
import { solveStart } from "@/startline/engine/solve";
import { corpusJson, corpusPath, describeCorpus } from "@tests/support/corpus";
import { printed } from "@tests/support/printed";

function tolerance(key, value) {
  if (/deg$/i.test(key)) return 0.1;
  if (/Kn$|lengths$/i.test(key)) return 0.02;
  if (key.endsWith("S")) return Math.max(0.3, Math.abs(value) * 0.002);
  return Math.max(0.2, Math.abs(value) * 0.001);
}

/** The figures that differ by more than the cases allow. */
function misses(actual, expected, key = "") {
  let isRight = actual === expected;
  if (key === ".bow") isRight = rangeTo(actual, expected).distanceM < 0.2;
  else if (expected && typeof expected === "object")
    return Object.keys(expected).flatMap((k) => misses(actual?.[k], expected[k], `${key}.${k}`));
  else if (typeof expected === "number" && typeof actual === "number") {
    const gap = key.endsWith("Deg") ? wrap180(actual - expected) : actual - expected;
    isRight = Math.abs(gap) <= tolerance(key, expected);
  }
  return isRight ? [] : [{ key, actual, expected }];
}

describeCorpus("the start line cases", () => {
  const { cases } = corpusJson("startline/cases.json");
  const folder = mkdtempSync(path.join(tmpdir(), "fairlead-start-"));
  afterAll(() => rmSync(folder, { recursive: true }));

  test.each(cases)("$id, directly and on the command line", async ({ id, input, expected }) => {
    expect(misses(solveStart(input), expected)).toEqual([]);
    const file = path.join(folder, `${id}.json`);
    writeFileSync(file, JSON.stringify(input));
    expect(misses(await printed(() => printStart(file, { json: true })), expected)).toEqual([]);
  });

  test("only the swapped ends look reversed", () => {
    const doubted = cases.filter(({ input }) =>
      looksReversed(input, { ...input, bow: input.antenna }),
    );
    expect(doubted.map(({ id }) => id)).toEqual(["ends-swapped"]);
  });
});

describeCorpus("a real start in the Adriatic", () => {
  const all = corpusJson("nmea/expected.json");
  const answers = all.files ?? all;
  const line = answers["race-start/adriatic-2017-line.tsv"];
  const track = answers["race-start/adriatic-2017-track.tsv"];
  const rowsOf = (name) => {
    const text = readFileSync(corpusPath(`nmea/race-start/adriatic-2017-${name}.tsv`), "utf8");
    const [head, ...rows] = text
      .trim()
      .split(/\r?\n/)
      .map((row) => row.split("\t"));
    return rows.map((row) => Object.fromEntries(head.map((name, i) => [name, row[i]])));
  };
  const degrees = (ddmm) => Math.floor(parseFloat(ddmm) / 100) + (parseFloat(ddmm) % 100) / 60;
  const seconds = (time) => time.split(":").reduce((sum, part) => sum * 60 + Number(part), 0);
  const pings = rowsOf("line").findLast((row) => row.SECOND <= line.gunSecond);
  const replay = rowsOf("track").map((row) => ({
    time: row.Time,
    ...solveStart({
      pin: { lat: degrees(pings.LAT_BUOY_P), lon: degrees(pings.LON_BUOY_P) },
      committeeBoat: { lat: degrees(pings.LAT_BUOY_S), lon: degrees(pings.LON_BUOY_S) },
      antenna: { lat: degrees(row.Latitudine), lon: degrees(row.Longitudine) },
      sogKn: Number(row.Ext_SOG),
      cogDeg: Number(row.Ext_COG),
      headingDeg: Number(row.Heading),
      antennaToBowM: 0,
      antennaToStarboardM: 0,
      fixAgeS: 0,
      timeToGunS: seconds(track.gunTime) - seconds(row.Time),
      twdDeg: Number(row.TW_Dir),
      boatLengthM: 12,
    }),
  }));

  test.each(track.probes)("at $time", ({ time, distanceM, timeToBurnS }) => {
    const moment = replay.find((moment) => moment.time === time);
    const expected = { distanceM, timeToBurnS, lineLengthM: line.lineLengthM };
    expect(misses(moment, expected)).toEqual([]);
  });

  test("the boat crosses when it really did", () => {
    const over = replay.find(({ time, onCourseSide }) => time >= track.gunTime && onCourseSide);
    expect(over.time).toBe(track.firstTimeOverLineAfterGun);
  });
});
