import { distanceM } from "@/geo/sphere";
import { gpsdDecoder } from "@/position/gpsd/decoder";
import { nmeaDecoder } from "@/position/nmea/decoder";
import { clockMs } from "@/position/nmea/fields";
import { LogReader } from "@/position/nmea/log";
import { corpusBytes, corpusJson, describeCorpus } from "@tests/support/corpus";
import { listenTo } from "@tests/support/nmea";

const close = (value, digits = 6) => expect.closeTo(value, digits);
const offBow = (deg) => (deg >= 180 ? deg - 360 : deg);

function expectFix(fix, wanted) {
  expect(fix).toMatchObject({ lat: close(wanted.lat), lon: close(wanted.lon) });
  expect(fix.timeOfDayMs).toBe(clockMs(wanted.time));
  if ("sogKn" in wanted) expect([fix.sogKn, fix.cogDeg]).toEqual([wanted.sogKn, wanted.cogDeg]);
}

/** A probe's values under our names. */
function readingsOf(p) {
  const wind = p.reference === "T" ? "tw" : "aw";
  const { HEEL, Roll, BARO } = p.byName ?? {};
  const all = {
    sogKn: p.sogKn,
    cogDeg: p.cogDeg,
    stwKn: p.stwKn,
    depthBelowTransducerM: p.depthBelowTransducerM,
    depthOffsetM: p.offsetM,
    variationDeg: p.variationDeg,
    headingTrueDeg: p.trueHeadingDeg,
    headingMagneticDeg:
      p.sensorHeadingDeg == null
        ? p.magneticHeadingDeg
        : p.sensorHeadingDeg + (p.deviationDeg ?? 0),
    [`${wind}aDeg`]: p.angleDeg == null ? null : p.side === "L" ? -p.angleDeg : offBow(p.angleDeg),
    [`${wind}sKn`]: p.speedKn,
    heelDeg: (HEEL ?? Roll)?.value,
    pressureHpa: BARO?.value == null ? null : BARO.value * 1000,
  };
  const known = Object.entries(p.valid === false ? {} : all).filter(([, value]) => value != null);
  return Object.fromEntries(known.map(([name, value]) => [name, close(value, 2)]));
}

describeCorpus("boat data logs", () => {
  const { files } = corpusJson("nmea/expected.json");
  const named = (end) => Object.entries(files).filter(([name]) => name.endsWith(end));

  test.each(named(".nmea"))("%s gives its counts, fixes and probes", (name, wanted) => {
    const reader = new LogReader();
    reader.push(corpusBytes(`nmea/${name}`));
    const summary = reader.finish();
    const { valid, badChecksum, noChecksum } = wanted;
    // Its nine RMC sentences follow binary frames, where the reference does not look for them.
    const fixes = name === "gps/binary-mixed.nmea" ? { ...wanted.fixes, RMC: 9 } : wanted.fixes;
    expect(summary).toMatchObject({ valid, badChecksum, noChecksum, fixes });
    for (const end of ["firstFix", "lastFix"]) {
      if (wanted[end]) expectFix(summary[end], wanted[end]);
      else expect(summary[end]).toBeNull();
    }
    for (const probe of wanted.probes ?? []) {
      const heard = listenTo(nmeaDecoder).send(`${probe.sentence}\n`);
      if (probe.lat != null) expectFix(heard.fixes[0], probe);
      else expect([probe.sentence, heard.readings]).toEqual([probe.sentence, readingsOf(probe)]);
    }
  });

  test("the third fix outside each circle is the expected one", () => {
    const name = "boat/stationary-then-leaves.nmea";
    const { anchor, firstAlarm } = files[name].anchorWatch;
    const { fixes } = listenTo(nmeaDecoder).send(corpusBytes(`nmea/${name}`));
    for (const { radiusM, time } of firstAlarm) {
      let run = 0;
      const third = fixes.find(
        (fix) => (run = distanceM(anchor, fix) > radiusM ? run + 1 : 0) === 3,
      );
      expect(third.timeOfDayMs).toBe(clockMs(time));
    }
  });

  test.each(named(".jsonl"))("%s gives one fix for each time", (name, wanted) => {
    const { fixes, ais } = listenTo(gpsdDecoder).send(corpusBytes(`nmea/${name}`));
    expect(fixes).toHaveLength(wanted.distinctFixTimes);
    expect(ais).toHaveLength(wanted.byClass.AIS ?? 0);
    for (const [fix, { time, lat, lon }] of [
      [fixes[0], wanted.firstFix],
      [fixes.at(-1), wanted.lastFix],
    ]) {
      expect(fix).toMatchObject({ timeMs: Date.parse(time), lat: close(lat), lon: close(lon) });
    }
  });
});
