import { memorySource } from "@/bytes/source";
import { runJob } from "@/jobs/runner";
import { readHarmonics } from "@/tides/formats/harmonics";

/** A 1.5 m semidiurnal tide about a mean of 2 m, and a 2 kn stream that floods east. */
export const HARBOUR = { name: "Test Harbour", lat: 50.7, lon: -1.3, mean: 2, amplitude: 1.5 };
export const NARROWS = {
  name: "Test Narrows Current",
  lat: 50.72,
  lon: -1.4,
  units: "knots",
  amplitude: 2,
  floodDeg: 90,
  ebbDeg: 270,
};

/**
 * A harmonics.txt of one constituent, S2, so the answers are plain: with no epoch, high water
 * (or the strongest flood) is at 00:00 and 12:00 UTC every day, and low at 06:00 and 18:00.
 */
export function harmonicsText(
  stations = [HARBOUR, NARROWS],
  { firstYear = 2020, years = 40 } = {},
) {
  const table = (value) => [years, "S2", Array(years).fill(value).join(" "), "*END*"];
  const lines = ["# Generated for tests", 1, "S2 30.0000000", firstYear];
  lines.push(...table("0.00"), ...table("1.0000"));
  for (const station of stations) {
    const { name, mean = 0, units = "meters", amplitude, epoch = 0, zone = "+00:00" } = station;
    const notes = {
      station_id: station.code,
      datum: units.startsWith("knots") ? undefined : "Lowest Astronomical Tide",
      max_direction: station.floodDeg,
      min_direction: station.ebbDeg,
      "!longitude": station.lon,
      "!latitude": station.lat,
    };
    for (const [key, value] of Object.entries(notes))
      if (value !== undefined) lines.push(`# ${key}: ${value}`);
    lines.push(name, `${zone} :Europe/London`, `${mean} ${units}`, `S2 ${amplitude} ${epoch}`);
  }
  return `${lines.join("\n")}\n`;
}

/** The stations of some files, each given as text or bytes. */
export function stationsIn(...files) {
  const sourceOf = (file) =>
    memorySource(typeof file === "string" ? Buffer.from(file, "latin1") : file);
  return runJob(
    readHarmonics(files.map((file, i) => ({ name: `file${i}`, source: sourceOf(file) }))),
  );
}
