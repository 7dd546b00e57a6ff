import fc from "fast-check";

import { readGpx } from "@/routes/gpx/read";
import { writeGpx } from "@/routes/gpx/write";
import { corpusBytes, corpusJson, describeCorpus } from "@tests/support/corpus";

const read = (xml, encoding = "utf8") => readGpx(Buffer.from(xml, encoding));

describeCorpus("real GPX files", () => {
  test.each(corpusJson("gpx/expected.json"))("$file", ({ file, ...expected }) => {
    const content = readGpx(corpusBytes(`gpx/${file}`));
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
    expect(read(writeGpx(content))).toEqual(content);
  });
});

test("names stay text", () => {
  const odd = fc.constantFrom("007", "&amp;", "&#233;", "]]></name>", "Île ⚓", "<!ENTITY a>");
  const names = fc.oneof(odd, fc.string()).map((name) => name.trim());
  fc.assert(
    fc.property(names, (name) => {
      const points = [{ name, lat: 1e-7, lon: -179.5 }];
      const content = { waypoints: points, routes: [{ name, points }], tracks: [] };
      expect(read(writeGpx(content))).toEqual(content);
    }),
    { seed: 9 },
  );
});

test("reads the encoding that the file states", () => {
  const body = '<gpx><wpt lat="1" lon="2"><name>Île &#233;</name></wpt></gpx>';
  const latin = read(`<?xml version="1.0" encoding="ISO-8859-1"?>${body}`, "latin1");
  expect(latin.waypoints[0].name).toBe("Île é");
  expect(read(`\ufeff${body}`, "utf16le")).toEqual(latin);
});

test.each([
  ['<gpx><wpt lat="1" lon="2"/>', /cut off/],
  ["<gpx>\n<rte></wpt></gpx>", /line 2/],
  ["<gpx><wpt/></gpx>", /Waypoint 1 has no latitude/],
  ['<gpx><rte><rtept lat="" lon="2"/></rte></gpx>', /Point 1 of route 1/],
  ['<gpx><wpt lat="91" lon="2"/></gpx>', /"91"/],
  ["<kml/>", /not a GPX/],
])("refuses %s", (xml, message) => expect(() => read(xml)).toThrow(message));
