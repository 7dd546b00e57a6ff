import { wrap180 } from "@/geo/position";
import { deriveValues } from "@/instruments/derive";
import { nmeaDecoder } from "@/position/nmea/decoder";
import { corpusBytes, describeCorpus } from "@tests/support/corpus";

const median = (values) => values.sort((a, b) => a - b)[values.length >> 1];

describeCorpus("true wind against the boats' own instruments", () => {
  // Instruments damp and calibrate their true wind, so only the medians can agree.
  // zeus-markermeer is no reference: its anemometer reads 0.0 kn throughout, under sail.
  test.each(["race-flensburg-2013", "plaka-gll-only", "marquesas"])("%s", (log) => {
    const readings = {};
    const [angles, speeds] = [[], []];
    const reading = (name, value) => {
      readings[name] = value;
      if (name !== "twsKn") return;
      const ours = deriveValues(readings, { heelCompensation: false });
      if (ours.windFromBoat || ours.twaDeg === undefined || !("twaDeg" in readings)) return;
      angles.push(Math.abs(wrap180(ours.twaDeg - readings.twaDeg)));
      speeds.push(Math.abs(ours.twsKn - value));
    };
    const decoder = nmeaDecoder({ reading, fix() {}, line() {}, ais() {} });
    decoder.push(corpusBytes(`nmea/boat/${log}.nmea`), 0);
    expect(angles.length).toBeGreaterThan(500);
    expect(median(angles)).toBeLessThan(3);
    expect(median(speeds)).toBeLessThan(0.5);
  });
});
