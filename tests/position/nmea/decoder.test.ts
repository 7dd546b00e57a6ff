import fc from "fast-check";

import { nmeaDecoder } from "@/position/nmea/decoder";
import { timedLines } from "@/position/nmea/log";
import { listenTo, rmc, sentence } from "@tests/support/nmea";

const SEEDED = { seed: 183, numRuns: 200 };
const at = (second, lat = 50, talker = "GP") =>
  rmc({ lat, lon: -4, timeMs: second * 1000, talker });
const clock = (second) => `0000${String(second).padStart(2, "0")}`;
const gga = (second, quality = 1) =>
  sentence(`GPGGA,${clock(second)},5000.001,N,00400.000,W,${quality},08,1.2,0,M,0,M,,`);
const gll = (second, tail = "A,A") =>
  sentence(`GPGLL,5000.00,N,00400.00,W,${clock(second)},${tail}`);
const hear = (text) => listenTo(nmeaDecoder).send(text);
const seconds = (fixes) => fixes.map((fix) => fix.timeOfDayMs / 1000);

function eachSecond(count, textAt) {
  const feed = listenTo(nmeaDecoder);
  for (let second = 0; second < count; second++) feed.send(textAt(second), second * 1000);
  return feed.fixes;
}

describe("fixes", () => {
  test("three sentences of one fix count once, and complete each other", () => {
    const fixes = eachSecond(3, (s) => gll(s) + gga(s) + at(s));
    expect(seconds(fixes)).toEqual([0, 1, 2]);
    expect(fixes[2]).toMatchObject({ lat: 50, accuracyM: 6, sogKn: 0 });
  });

  test("a new position under the same time is a new fix", () => {
    expect(hear(at(0) + at(0) + at(0, 50.001)).fixes).toHaveLength(2);
  });

  test("a frozen feed gives no more fixes, even with two receivers in it", () => {
    const frozen = at(0) + at(1, 51) + at(2, 52, "II") + gga(0);
    expect(seconds(eachSecond(90, () => frozen))).toEqual([0, 1]);
  });

  test.each([
    ["falls silent", () => ""],
    ["freezes", () => at(1)],
    ["goes void", () => sentence("GPRMC,,V,,,,,,,,,,N")],
  ])("a second receiver takes over when the first %s", (_, failed) => {
    const fixes = eachSecond(8, (s) => (s < 2 ? at(s) : failed()) + at(s, 51, "II"));
    expect(seconds(fixes)).toEqual([0, 1, 6, 7]);
    expect(fixes.map((fix) => fix.lat)).toEqual([50, 50, 51, 51]);
  });

  test("GGA stands in while RMC is silent", () => {
    const fixes = eachSecond(10, (s) => gga(s) + (s < 2 || s > 7 ? at(s) : ""));
    expect(seconds(fixes)).toEqual([0, 1, 6, 7, 8, 9]);
  });

  test("GLL takes its motion from VTG, and its date from a ZDA before midnight", () => {
    const before = sentence("GPVTG,90,T,,M,5,N,,K,A") + sentence("GPZDA,235959,31,12,2025,,");
    const timeMs = Date.UTC(2026, 0, 1, 0, 0, 1);
    expect(hear(before + gll(1)).fixes).toMatchObject([{ cogDeg: 90, sogKn: 5, timeMs }]);
  });

  test.each([
    gga(0, 0),
    gga(0, 6),
    gll(0, "V,A"),
    gll(0, "A,E"),
    at(0).replace("5000", "5100"),
    sentence("GPRMC,000000,A,5000.0,N,00400.0,W,1,1,010126,,,E"),
    sentence("GPRMC,000000,A,5075.0,N,00400.0,W,1,1,010126,,,A"),
    sentence("GPRMC,000000,A,5000.0,,00400.0,W,1,1,010126,,,A"),
    sentence("PGRMC,000000,A,5000.0,N,00400.0,W,1,1,010126,,,A"),
  ])("%j is no fix", (text) => expect(hear(text).fixes).toEqual([]));
});

describe("lines", () => {
  test("no checksum is taken only when whole, from a talker that has sent none", () => {
    const bare = "$IIHDT,10,T\n";
    const { lines } = hear(`$IIHDT,1\n${bare}${sentence("IIHDT,20,T")}${bare}$HCHDT,30,T\n`);
    expect(lines.map(([, accepted]) => accepted)).toEqual([false, true, true, false, true]);
  });

  test("AIS is passed on without its tag block", () => {
    const { ais } = hear(`\\s:base*00\\${sentence("AIVDM,1,1,,A,15M,0")}`);
    expect(ais).toEqual([["!AIVDM", "1", "1", "", "A", "15M", "0"]]);
  });

  test("a line over 1 KB is dropped, and the next is read", () => {
    const heard = hear(sentence(`IIHDT,10,T${",".repeat(1024)}`) + at(0));
    expect(heard.lines.map(([, accepted]) => accepted)).toEqual([false, true]);
  });

  test("a replay is timed by the fixes, across midnight and past a lagging receiver", () => {
    const log = at(86399) + at(86401) + at(86400, 50, "II") + at(86402) + at(90000) + at(90001);
    const times = timedLines(Buffer.from(log)).map((line) => line.atMs / 1000);
    expect(times).toEqual([0, 2, 2, 3, 3, 4]);
  });
});

test.each([
  ["HCHDG,359,2,E,3,W", { headingMagneticDeg: 1, variationDeg: -3 }],
  ["WIMWV,270,R,10,M,A", { awaDeg: -90, awsKn: expect.closeTo(19.44, 2) }],
  ["WIMWV,270,R,10,N,V", {}],
  ["WIMWD,125,T,,M,,N,,M", { twdDeg: 125 }],
  ["IIVWR,40,L,,N,,M,18.52,K", { awaDeg: -40, awsKn: expect.closeTo(10) }],
  ["SDDBT,10,f,,M,,F", { depthBelowTransducerM: 3.048 }],
  ["SDDPT,,", {}],
  ["WIMDA,,I,1.5,B,,C,14,C,,,,C,200,T,,M,9,N,,M", { waterTemperatureC: 14, twdDeg: 200, twsKn: 9 }],
  ["IIXDR,P,101300,P,Barometer,P,1.0,B,ENGOILP", { pressureHpa: 1013 }],
  ["IIXDR,A,-1.-3,D,HEEL,C,20,C,AIRTEMP", {}],
])("%s gives %j", (body, readings) => expect(hear(sentence(body)).readings).toEqual(readings));

describe("properties", () => {
  test("any position is read back", () => {
    const degrees = (max) => fc.double({ min: -max, max, noNaN: true });
    const property = fc.property(degrees(90), degrees(180), (lat, lon) => {
      const wanted = { lat: expect.closeTo(lat, 6), lon: expect.closeTo(lon, 6) };
      expect(hear(rmc({ lat, lon, timeMs: 0 })).fixes).toMatchObject([wanted]);
    });
    fc.assert(property, SEEDED);
  });

  test("noise and packet size change no fix", () => {
    const noise = fc.uint8Array({ maxLength: 3000, size: "max" });
    const property = fc.property(noise, fc.integer({ min: 1, max: 300 }), (junk, size) => {
      const bytes = Buffer.concat([Buffer.from(at(0)), junk, Buffer.from(at(1))]);
      const feed = listenTo(nmeaDecoder);
      for (let i = 0; i < bytes.length; i += size) feed.send(bytes.subarray(i, i + size));
      expect(seconds(feed.fixes)).toEqual([0, 1]);
      expect(feed.lines).toEqual(hear(bytes).lines);
    });
    fc.assert(property, SEEDED);
  });

  test("odd fields under a right checksum give only finite values", () => {
    const type = fc.constantFrom(..."RMC GGA GLL VTG ZDA HDG VHW MWV VWR DPT MDA XDR".split(" "));
    const field = fc.constantFrom(..."|A|N|E|R|12|-3|4807.0|1e999|.|constructor".split("|"));
    const property = fc.property(type, fc.array(field, { maxLength: 20 }), (name, fields) => {
      const { readings } = hear(sentence([`II${name}`, ...fields].join()));
      expect(Object.values(readings).filter((value) => !Number.isFinite(value))).toEqual([]);
    });
    fc.assert(property, { ...SEEDED, numRuns: 2000 });
  });
});
