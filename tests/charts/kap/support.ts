import { memorySource } from "@/bytes/source";
import { openKap } from "@/charts/kap/image";
import { describeCharts } from "@/charts/library/importers";
import { runJob } from "@/jobs/runner";

export const open = (bytes) => runJob(openKap(memorySource(bytes)));

export const colourAt = async (image, x, y, theme = "day") => [
  ...(await runJob(image.readWindow(x, y, 1, 1, theme))),
];

export async function indicesOf({ rows, width, height }) {
  const indices = new Uint8Array(width * height);
  await runJob(rows.read({ x: 0, y: 0, w: width, h: height }, indices));
  return indices;
}

/** Takes bytes by file name. */
export async function importFiles(files, installed = []) {
  const told = [];
  const found = Object.entries(files).map(([name, bytes]) => ({
    name,
    head: bytes.subarray(0, 1024),
    *extract() {
      yield;
      return { source: memorySource(bytes) };
    },
  }));
  const shelf = {
    installed,
    openFile: async ({ path }) => memorySource(files[path]),
    *take({ name }) {
      yield;
      return { name, path: name, sizeBytes: files[name].length };
    },
    tell: (name, message) => told.push(`${name}: ${message}`),
  };
  const arrivals = await runJob(describeCharts(found, shelf));
  return { arrivals, charts: arrivals.map(({ chart }) => chart), told };
}
