import { createServer } from "node:http";

import { HOUR_MS } from "@/units/measures";
import { writeGrib2 } from "@/weather/grib/writer";
import { SAMPLE_GRID, sampleWeather } from "@/weather/sampleWeather";

/** A loopback web server for a map of files. `meddle` may answer a request itself, and say so. */
export async function startMirror() {
  const mirror = { files: new Map(), asked: [], ignoresRange: false, meddle: undefined };
  const server = createServer({ keepAliveTimeout: 120_000 }, (request, reply) => {
    const path = new URL(request.url, "http://mirror").pathname.replace("/data/", "");
    const { range } = request.headers;
    mirror.asked.push({ path, range, url: request.url });
    if (mirror.meddle?.(path, reply)) return;
    if (!mirror.files.has(path)) return reply.writeHead(404).end();
    const file = Buffer.from(mirror.files.get(path));
    if (!range || mirror.ignoresRange) return reply.end(file);
    const [, from, to] = /(\d+)-(\d*)/.exec(range);
    const last = Math.min(to ? +to : Infinity, file.length - 1);
    reply.writeHead(206, { "content-range": `bytes ${from}-${last}/${file.length}` });
    reply.end(file.subarray(+from, last + 1));
  });
  await new Promise((resolve) => server.listen(0, "127.0.0.1", resolve));
  return Object.assign(mirror, {
    address: `http://127.0.0.1:${server.address().port}/data`,
    close: () => new Promise((resolve) => server.close(resolve).closeAllConnections()),
  });
}

/** One step of the sample weather, a message a field. */
export function sampleStep(runTimeMs, hour) {
  const { east, north, gust, pressure } = sampleWeather(hour / 24);
  const times = { runTimeMs, validTimeMs: runTimeMs + hour * HOUR_MS, grid: SAMPLE_GRID };
  const write = (code, levelType, level, values) =>
    Buffer.from(writeGrib2({ ...times, code, levelType, level, values, precision: 1 / 4 }));
  return {
    u: write([0, 2, 2], 103, 10, east),
    v: write([0, 2, 3], 103, 10, north),
    gust: write([0, 2, 22], 1, 0, gust),
    pressure: write([0, 3, 1], 101, 0, pressure),
    aloft: write([0, 2, 2], 100, 50000, north),
    waves: write(
      [10, 0, 3],
      1,
      0,
      gust.map((speed) => speed / 5),
    ),
  };
}

/** Makes one message of two: the second's sections from 4 on follow the first's. */
export function twoInOne(first, second) {
  let at = 16;
  while (second[at + 4] !== 4) at += second.readUInt32BE(at);
  const both = Buffer.concat([first.subarray(0, -4), second.subarray(at)]);
  both.writeUInt32BE(both.length, 12);
  return both;
}

/** Adds a file and its .idx. Each message is its bytes, then the names of its fields. */
export function putGfsFile({ files }, path, messages) {
  let offset = 0;
  const lines = messages.flatMap(([bytes, ...names], i) => {
    offset += bytes.length;
    const place = `${offset - bytes.length}:d=2026050100`;
    return names.map(
      (name, n) => `${i + 1}${names.length > 1 ? `.${n + 1}` : ""}:${place}:${name}:\n`,
    );
  });
  files.set(path, Buffer.concat(messages.map(([bytes]) => bytes)));
  files.set(`${path}.idx`, lines.join(""));
}

/** Adds a file and its .index. Each message is its bytes, then its keys. */
export function putEcmwfFile({ files }, stem, messages) {
  let offset = 0;
  const lines = messages.map(([bytes, keys]) => {
    offset += bytes.length;
    return JSON.stringify({ ...keys, _offset: offset - bytes.length, _length: bytes.length });
  });
  files.set(`${stem}.grib2`, Buffer.concat(messages.map(([bytes]) => bytes)));
  files.set(`${stem}.index`, `${lines.join("\n")}\n`);
}
