import { readdir, stat } from "node:fs/promises";
import { basename, dirname, join } from "node:path";

import { InputError } from "@/bytes/errors";
import { aboutFile, columns, printResult, runWithProgress } from "@/cli/output";
import { diskSource } from "@/platform/nodeStorage";
import { predictorOf } from "@/tides/engine/predictor";
import { EVENT_TITLES, setOf, type TideStation } from "@/tides/engine/station";
import { harmonicSets } from "@/tides/fileSets";
import { readHarmonics } from "@/tides/formats/harmonics";
import { formatDirection, formatNumber } from "@/units/quantities";

const MOST_LISTED = 5;

export async function printTide(
  path: string,
  options: { station: string; from: number; to: number; json?: boolean },
): Promise<void> {
  if (options.to <= options.from) throw new InputError("--to must be later than --from.");
  const { station, found } = await aboutFile(path, async () => {
    const stations = await runWithProgress("Reading", readHarmonics(await withPartner(path)));
    const station = chooseStation(stations, options.station);
    return { station, found: predictorOf(station).events(options.from, options.to) };
  });
  const { id, name, code, lat, lon, datum } = station;
  const isHeight = station.kind === "height";
  const events = found.map(({ timeMs, kind, value }) => ({
    time: new Date(timeMs).toISOString().replace(".000", ""),
    kind,
    ...(isHeight
      ? { heightM: value }
      : { speedKn: value, setDeg: kind === "slack" ? null : setOf(station, value) }),
  }));
  printResult(options, { station: { id, name, code, lat, lon, datum }, events }, () => [
    `${name}${datum ? `, above ${datum}` : ""}`.replace(/\p{Cc}/gu, " "),
    ...columns(
      events.map((event) => [
        event.time,
        EVENT_TITLES[event.kind],
        "heightM" in event
          ? `${formatNumber(event.heightM, 2)} m`
          : `${formatNumber(Math.abs(event.speedKn), 2)} kn`,
        "setDeg" in event && event.setDeg !== null ? formatDirection(event.setDeg) : "",
      ]),
    ),
  ]);
}

/** HARMONIC and its index lie side by side, and either names the pair. */
async function withPartner(path: string) {
  if (!(await stat(path)).isFile()) throw new InputError("This is not a file.");
  const own = basename(path);
  const beside = (await readdir(dirname(path))).map((name) => ({ name }));
  const set = harmonicSets(beside).find((files) =>
    files.some(({ name }) => name.toLowerCase() === own.toLowerCase()),
  );
  const names = set && set.length > 1 ? set.map(({ name }) => name) : [own];
  return names.map((name) => ({ name, source: diskSource(join(dirname(path), name)) }));
}

/** Never picks among several, since the wrong station's tide looks as good as the right one's. */
export function chooseStation(stations: TideStation[], asked: string): TideStation {
  const text = asked.trim().toLowerCase();
  const tests: ((station: TideStation) => boolean)[] = [
    ({ id, name, code }) => [`#${id}`, name.toLowerCase(), code?.toLowerCase()].includes(text),
    ({ name }) => name.toLowerCase().startsWith(`${text},`),
    ({ name }) => name.toLowerCase().includes(text),
  ];
  for (const test of tests) {
    const matches = stations.filter(test);
    if (matches.length === 1) return matches[0];
    if (matches.length === 0) continue;
    const some = matches.slice(0, MOST_LISTED).map(({ id, name }) => `#${id} ${name}`);
    throw new InputError(
      `${matches.length} stations match “${asked}”. Give a whole name or an #ID, such as: ${some.join("; ")}`,
    );
  }
  throw new InputError(`No station matches “${asked}”.`);
}
