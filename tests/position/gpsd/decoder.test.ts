import fc from "fast-check";

import { gpsdDecoder } from "@/position/gpsd/decoder";
import { listenTo } from "@tests/support/nmea";

const tpv = (more) =>
  `${JSON.stringify({ class: "TPV", mode: 3, time: "2026-01-01T00:00:01Z", lat: 50, lon: -4, ...more })}\n`;

test("many reports make one fix, in knots", () => {
  const { fixes } = listenTo(gpsdDecoder).send(tpv({ speed: 1 }) + tpv({ lat: 50.00001 }) + tpv());
  expect(fixes).toMatchObject([{ timeOfDayMs: 1000, sogKn: expect.closeTo(1.944), cogDeg: null }]);
});

test.each([{ mode: 1 }, { status: 5 }, { lat: 91 }, { lon: "4" }])("%j is no fix", (more) => {
  expect(listenTo(gpsdDecoder).send(tpv(more)).fixes).toEqual([]);
});

test("a feed that never has a time still gives fixes", () => {
  const feed = listenTo(gpsdDecoder);
  for (let s = 0; s < 5; s++) feed.send(tpv({ time: undefined, lat: 50 + s }), s * 1000);
  expect(feed.fixes.map((fix) => fix.lat)).toEqual([53, 54]);
});

test("any line before a report leaves it readable", () => {
  const property = fc.property(fc.oneof(fc.json(), fc.string()), (line) => {
    expect(listenTo(gpsdDecoder).send(`${line}\n${tpv()}`).fixes).toHaveLength(1);
  });
  fc.assert(property, { seed: 2947 });
});
