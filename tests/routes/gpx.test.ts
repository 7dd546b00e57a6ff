import { setFlagsFromString } from "node:v8";
import { runInNewContext } from "node:vm";
import fc from "fast-check";

import { memorySource } from "@/bytes/source";
import { distanceM } from "@/geo/sphere";
import { runJob } from "@/jobs/runner";
import { readGpx } from "@/routes/gpx/read";
import { fileStem } from "@/routes/gpx/share";
import { simplified, stretchesOf } from "@/routes/gpx/track";
import { writeGpx } from "@/routes/gpx/write";
import { legsOf, offsetFrom } from "@/routes/legs";
import { corpusBytes, corpusJson, describeCorpus } from "@tests/support/corpus";

const read = (xml, encoding = "utf8") => runJob(readGpx(memorySource(Buffer.from(xml, encoding))));

describeCorpus("real GPX files", () => {
  test.each(corpusJson("gpx/expected.json"))("$file", async ({ file, ...expected }) => {
    const content = await read(corpusBytes(`gpx/${file}`));
    const place = ({ lat, lon }) => [lat, lon];
    expect({
      waypoints: content.waypoints.length,
      tracks: content.tracks.length,
      routes: content.routes.map(({ name, points }) => ({
        name,
        points: points.length,
        first: place(points[0]),
        last: place(points.at(-1)),
      })),
    }).toEqual(expected);
    const written = { ...content, tracks: [] };
    expect(await read(writeGpx(written))).toEqual(written);
  });
});

test("names stay text", async () => {
  const odd = fc.constantFrom("007", "&amp;", "&#233;", "]]></name>", "Île ⚓", "<!ENTITY a>");
  const names = fc.oneof(odd, fc.string()).map((name) => name.trim());
  await fc.assert(
    fc.asyncProperty(names, async (name) => {
      const points = [{ name, lat: 1e-7, lon: -179.5 }];
      const content = { waypoints: points, routes: [{ name, points }], tracks: [] };
      expect(await read(writeGpx(content))).toEqual(content);
    }),
    { seed: 9 },
  );
});

test.each([
  ["../Cowes: A/B?", "-Cowes- A-B-"],
  ["..", "Fairlead"],
  [`${"a".repeat(59)}🚩🚩`, `${"a".repeat(59)}🚩`],
])("%j is exported as %j", (name, stem) => expect(fileStem(name)).toBe(stem));

test("reads the encoding that the file states, across the pieces that it is read in", async () => {
  const name = "Île é".repeat(2000);
  const body = `<gpx><wpt lat="1" lon="2"><name>${name}&#233;</name></wpt></gpx>`;
  const latin = await read(`<?xml version="1.0" encoding="ISO-8859-1"?>${body}`, "latin1");
  expect(latin.waypoints[0].name).toBe(`${name}é`);
  expect(await read(`\ufeff${body}`, "utf16le")).toEqual(latin);
  expect(await read(`<?xml version="1.0" encoding="utf-16"?>${body}`)).toEqual(latin);
});

test("a maker's extension gives neither a name nor a point", async () => {
  const extension = '<extensions><x:name>No</x:name><x:wpt lat="5" lon="5"/></extensions>';
  const xml = `<gpx><wpt lat="1" lon="2">${extension}<name><![CDATA[<A>]]> & B</name></wpt></gpx>`;
  expect((await read(xml)).waypoints).toEqual([{ name: "<A> & B", lat: 1, lon: 2 }]);
});

test.each([
  ['<gpx><wpt lat="1" lon="2"/>', /cut off/],
  ["<gpx>\n<rte></wpt></gpx>", /line 2/],
  ["<gpx><wpt/></gpx>", /Waypoint 1 has no latitude/],
  ['<gpx><rte><rtept lat="" lon="2"/></rte></gpx>', /Point 1 of route 1/],
  ['<gpx><wpt lat="91" lon="2"/></gpx>', /"91"/],
  ['<gpx><rtept lat="1" lon="2"/></gpx>', /out of place at line 1/],
  ['<!DOCTYPE gpx [<!ENTITY a "b">]><gpx/>', /entities/],
  ["<kml/>", /not a GPX/],
])("refuses %s", (xml, message) => expect(read(xml)).rejects.toThrow(message));

test("a simplified track keeps within 10 m, also on a round trip over the date line", async () => {
  const track = Array.from({ length: 601 }, (_, i) => {
    const turn = (i / 300) * Math.PI;
    const east = 0.03 * Math.sin(turn);
    return { lat: 60 + 0.01 * Math.cos(turn), lon: east > 0 ? east - 180 : east + 180 };
  });
  const { points, offM } = await runJob(simplified(track));
  expect(points.length).toBeLessThan(50);
  const worstM = legsOf(points).flatMap(({ from, to }) =>
    track
      .slice(track.indexOf(from), track.indexOf(to))
      .map((point) => Math.abs(offsetFrom(from, to, point).acrossM)),
  );
  expect(Math.max(...worstM)).toBeCloseTo(offM, 2);
  expect(offM).toBeLessThanOrEqual(10);
});

test("a track that doubles back keeps its turn, and one with a gap is parted", async () => {
  const along = (...lats) => lats.map((lat) => ({ lat, lon: 0 }));
  expect((await runJob(simplified(along(0, 1, 2, 1)))).points).toEqual(along(0, 2, 1));
  const stretches = await runJob(stretchesOf([along(0, 1), [], along(1.0001, 2), along(3, 4)]));
  expect(stretches).toEqual([along(0, 1, 1.0001, 2), along(3, 4)]);
});

test("a track of more turns than a route holds says how far off the route is", async () => {
  const track = Array.from({ length: 1100 }, (_, i) => ({ lat: (i % 2) / 1000, lon: i / 100 }));
  const { points, offM } = await runJob(simplified(track));
  expect(points).toHaveLength(1000);
  expect(offM).toBeGreaterThan(distanceM(track[0], { lat: 0.0009, lon: 0 }));
});

test.each([
  ["<a>", 101, /limit of 100 levels/],
  ["<rte/>", 200_001, /limit of 200,000/],
])("refuses %s times %d before it fills the memory", (tag, count, message) =>
  expect(read(`<gpx>${tag.repeat(count)}`)).rejects.toThrow(message),
);

test("names do not keep the file's text in memory", async () => {
  setFlagsFromString("--expose-gc");
  const collect = runInNewContext("gc");
  const heapBytes = () => (collect(), process.memoryUsage().heapUsed);
  // V8 copies a part of under 13 letters by itself.
  const point = `<wpt lat="1" lon="2"><name>A name of some length</name><desc>${"x".repeat(4000)}</desc></wpt>`;
  const file = Buffer.concat(
    ["<gpx>", ...Array(2000).fill(point), "</gpx>"].map((text) => Buffer.from(text)),
  );
  const before = heapBytes();
  const { waypoints } = await read(file);
  expect(heapBytes() - before).toBeLessThan(file.length / 2);
  expect(waypoints).toHaveLength(2000);
});
