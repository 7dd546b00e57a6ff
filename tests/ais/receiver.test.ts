import { namePayload, payloadOf, positionPayload, textFields, vdmFields } from "@tests/support/ais";
import { corpusBytes, corpusJson, describeCorpus } from "@tests/support/corpus";
import { listenTo, sentence } from "@tests/support/nmea";
import fc from "fast-check";

import { AisReceiver } from "@/ais/receiver";
import { GPSD_WATCH, gpsdDecoder } from "@/position/gpsd/decoder";
import { nmeaDecoder } from "@/position/nmea/decoder";

function heard(messages) {
  const receiver = new AisReceiver();
  for (const message of messages) receiver.take(message, 0);
  return receiver.stations;
}
const ship = { mmsi: 235000001, lat: 50, lon: -4 };

test("any position reads back", () => {
  const degrees = (limit) =>
    fc.integer({ min: -limit * 6e5, max: limit * 6e5 }).map((n) => n / 6e5);
  fc.assert(
    fc.property(degrees(90), degrees(180), fc.nat(1022), (lat, lon, tenths) => {
      const stations = heard([
        vdmFields(positionPayload({ ...ship, lat, lon, sogKn: tenths / 10 })),
      ]);
      expect(stations.get("235000001")).toMatchObject({ at: { lat, lon }, sogKn: tenths / 10 });
    }),
    { seed: 1 },
  );
});

test("noise never gives an impossible value", () => {
  const noise = fc.stringMatching(/^[1-5>BCEHK][0-W`-w]{15,70}$/);
  fc.assert(
    fc.property(
      noise,
      fc.array(fc.string(), { minLength: 1 }),
      fc.object(),
      (payload, fields, json) => {
        for (const { at, cogDeg, sogKn } of heard([vdmFields(payload), fields, json]).values()) {
          expect(Math.abs(at?.lat ?? 0)).toBeLessThanOrEqual(90);
          expect(cogDeg ?? 0).toBeLessThan(360);
          expect(sogKn ?? 0).toBeLessThan(102.3);
        }
      },
    ),
    { seed: 2, numRuns: 300 },
  );
});

test("not available is null, and keeps the last position", () => {
  const blank = { ...ship, lat: 91, lon: 181, sogKn: 102.3, cogDeg: 360 };
  const stations = heard([ship, blank].map((one) => vdmFields(positionPayload(one))));
  expect(stations.get("235000001")).toMatchObject({
    at: { lat: 50, lon: -4 },
    sogKn: null,
    cogDeg: null,
    headingDeg: null,
  });
});

test("type 19 gives a position and a name", () => {
  const payload = payloadOf([
    [19, 6],
    [0, 2],
    [7, 30],
    [0, 8],
    [55, 10],
    [0, 1],
    [-6e5, 28],
    [12e5, 27],
    [900, 12],
    [91, 9],
    [0, 10],
    ...textFields("TERN".padEnd(20, "@")),
    [0, 49],
  ]);
  expect(heard([vdmFields(payload)]).get("000000007")).toMatchObject({
    at: { lat: 2, lon: -1 },
    sogKn: 5.5,
    cogDeg: 90,
    headingDeg: 91,
    name: "TERN",
  });
});

test("own ship is no target, even when echoed", () => {
  const payload = positionPayload(ship);
  expect(heard([vdmFields(payload), vdmFields(payload, "AIVDO"), vdmFields(payload)]).size).toBe(0);
});

test("over gpsd, the sentence before a report marks own ship", () => {
  const report = (mmsi) => `${JSON.stringify({ class: "AIS", type: 1, ...ship, mmsi })}\r\n`;
  const passed = (mmsi, address) =>
    sentence(vdmFields(positionPayload({ ...ship, mmsi }), address).join(",")) + report(mmsi);
  const { ais, lines } = listenTo(gpsdDecoder).send(passed(1, "AIVDO") + passed(2, "AIVDM"));
  expect([...heard(ais).keys()]).toEqual(["000000002"]);
  expect(lines.map(([, accepted]) => accepted)).toEqual([true, true, true, true]);
  expect(GPSD_WATCH).toContain('"nmea":true');
});

test("over gpsd, a long-range position comes from its sentence, not the rounded report", () => {
  const payload = payloadOf([
    [27, 6],
    [0, 2],
    [7, 30],
    [0, 6],
    [14_976, 18],
    [36_099, 17],
    [0, 17],
  ]);
  const report = JSON.stringify({ class: "AIS", type: 27, mmsi: 7, lat: 60.2, lon: 25 });
  const { ais } = listenTo(gpsdDecoder).send(
    `${sentence(vdmFields(payload).join(","))}${report}\n`,
  );
  expect(heard(ais).get("000000007").at).toEqual({ lat: 60.165, lon: 24.96 });
});

test("parts join only in order, and a short message is dropped", () => {
  const payload = namePayload(1, "TERN");
  const parts = [payload.slice(0, 9), payload.slice(9)].map((part, i) => [
    "AIVDM",
    "2",
    `${i + 1}`,
    "3",
    "A",
    part,
    "0",
  ]);
  expect(heard(parts).get("000000001").name).toBe("TERN");
  expect(heard([parts[1], parts[0], vdmFields(positionPayload(ship).slice(0, 20))]).size).toBe(0);
});

describeCorpus("recorded AIS", () => {
  const stationsIn = (name, decoder) =>
    heard(
      listenTo(decoder).send(Buffer.concat([corpusBytes(`nmea/${name}`), Buffer.from("\n")])).ais,
    );
  const logs = Object.entries(corpusJson("nmea/expected.json").files).filter(([, log]) => log.ais);

  test.each(logs)("%s", (name, { ais }) => {
    const stations = stationsIn(name, nmeaDecoder);
    expect([...stations.keys()].sort()).toEqual(ais.targets.map(({ mmsi }) => mmsi).sort());
    for (const target of ais.targets) {
      const station = stations.get(target.mmsi);
      const found = { ...station, ...station.at };
      for (const key of ["lat", "lon", "sogKn", "cogDeg", "headingDeg", "name", "text"]) {
        const wanted =
          typeof target[key] === "number"
            ? expect.closeTo(target[key], 4.7)
            : (target[key] ?? null);
        expect([target.mmsi, key, found[key] ?? null]).toEqual([target.mmsi, key, wanted]);
      }
    }
  });

  test("gpsd's reports agree with the sentences that they came from", () => {
    const direct = stationsIn("boat/gofree-moored.nmea", nmeaDecoder);
    const relayed = [...stationsIn("gpsd/instruments-and-ais.jsonl", gpsdDecoder).values()];
    const placed = relayed.filter(({ at }) => at);
    expect(placed.length).toBeGreaterThan(10);
    for (const { mmsi, at } of placed) expect(at.lat).toBeCloseTo(direct.get(mmsi).at.lat, 1);
  });
});
