import fc from "fast-check";

import { InputError } from "@/bytes/errors";
import { chooseStation } from "@/cli/tide";
import { runJob } from "@/jobs/runner";
import { readHarmonics } from "@/tides/formats/harmonics";
import { corpusBytes, corpusJson, describeCorpus } from "@tests/support/corpus";
import { HARBOUR, harmonicsText, stationsIn } from "@tests/support/harmonics";

const text = harmonicsText();

function survivesDamage(bytes, numRuns) {
  return fc.assert(
    fc.asyncProperty(fc.nat(bytes.length - 1), fc.nat(255), fc.boolean(), async (at, byte, cut) => {
      const damaged = Uint8Array.from(bytes);
      damaged[at] = byte;
      const result = await stationsIn(cut ? damaged.subarray(0, at) : damaged).catch((e) => e);
      if (!Array.isArray(result)) expect(result).toBeInstanceOf(InputError);
      else expect(result.every(({ lat }) => Math.abs(lat) <= 90)).toBe(true);
    }),
    { seed: 13, numRuns },
  );
}

test("reads the same stations whatever the line ends and padding", async () => {
  const clean = await stationsIn(text);
  expect(clean[0]).toMatchObject({
    lat: 50.7,
    lon: -1.3,
    kind: "height",
    timeZone: "Europe/London",
  });
  for (const end of ["\r\n", "\r", " \n\n"])
    expect(await stationsIn(`\xef\xbb\xbf${text.replaceAll("\n", end)}`)).toEqual(clean);
});

test.each([
  [["hello"], "is not a .tcd"],
  [[text.replace("meters", "fathoms")], /Line \d+ .* not “fathoms”/],
  [[text.replace("S2 1.5", "S2 1,5")], "an amplitude, not “1,5”"],
  [[text.slice(0, 100)], "cut short"],
  [[harmonicsText([{ name: "Nowhere", amplitude: 1 }])], "with HARMONIC.IDX"],
  [["XREF\n*END*\n"], "only an index"],
  [[text, text], "one harmonic file at a time"],
  [[text, "TX:X:X: 1 2 0:0 Elsewhere"], "not in HARMONIC"],
  [[text, "cX:X:X: 1 2 0:0 Eddy\n^1111 1 0 0 1 0 1 9 9 1 Test Narrows Current"], "no usable times"],
  [["[VERSION] = 1\n[MAJOR REV] = 1\n".padEnd(5000, "\0")], "version 1"],
])("names the cause of fault %#", (files, cause) =>
  expect(stationsIn(...files)).rejects.toThrow(cause),
);

test("refuses over 64 MB unread", () =>
  expect(runJob(readHarmonics([{ name: "big", source: { size: 2 ** 26 + 1 } }]))).rejects.toThrow(
    "64 MB",
  ));

test("damaged text gives stations or a clear error", () => survivesDamage(Buffer.from(text), 300));

test("the command never guesses between stations", async () => {
  const stations = await stationsIn(harmonicsText([HARBOUR, { ...HARBOUR, code: "77" }]));
  expect(() => chooseStation(stations, "test harbour")).toThrow("2 stations match");
  expect([chooseStation(stations, "77").id, chooseStation(stations, "#0").id]).toEqual(["1", "0"]);
});

describeCorpus("published files", () => {
  const { tcd, harmonicsTxt, harmonicPair } = corpusJson("tides/expected.json");
  const file = (name) => corpusBytes(`tides/${name}`);
  const count = (stations, kind, type) =>
    stations.filter((s) => s.kind === kind && s.model.type === type).length;

  test("TCD", async () => {
    const stations = await stationsIn(file(tcd.file));
    expect(stations).toHaveLength(tcd.records);
    expect(count(stations, "height", "offset")).toBe(tcd.tideSubordinate);
    expect(count(stations, "current", "harmonic")).toBe(tcd.currentReference);
    for (const { recordIndex, name, lat, lon, stationId, floodDirection } of tcd.sampleRecords) {
      const floodDeg = floodDirection === 361 ? null : floodDirection;
      expect(stations[recordIndex]).toMatchObject({ name, lat, lon, code: stationId, floodDeg });
    }
  });

  test("a damaged TCD gives stations or a clear error", () => survivesDamage(file(tcd.file), 15));

  test("harmonics.txt", async () => {
    const stations = await stationsIn(file("harmonics.txt"));
    expect(stations).toHaveLength(harmonicsTxt.stations);
    expect(count(stations, "current", "harmonic")).toBe(harmonicsTxt.currentStations);
  });

  test("the HARMONIC pair", async () => {
    const stations = await stationsIn(file("HARMONIC.IDX"), file("HARMONIC"));
    // The index fills three streams' corrections with -32767, which the format calls unusable.
    const unusable = /^(Flushing Creek entrance|Bronx River \(1 mile north|Newtown Creek entrance)/;
    expect(stations.filter(({ name }) => unusable.test(name))).toEqual([]);
    expect(stations).toHaveLength(
      harmonicPair.referenceStations + harmonicPair.subordinateStations - 3,
    );
    expect(count(stations, "current", "offset")).toBe(harmonicPair.subordinateCurrentStations - 3);
  });
});
