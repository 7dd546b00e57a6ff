import { createHash } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import { joinBytes } from "@/bytes/source";
import { backendLink } from "@/platform/backend";
import { fileStore } from "@/platform/files";
import { openPieces, storePiece } from "@/transfers/pieces";
import * as queue from "@/transfers/queue";
import { selectTransfers, updateTransfer } from "@/transfers/records";
import { downloadForecast, forecastTransfers } from "@/weather/download/forecastTransfers";
import { orderTables, pastOrders } from "@/weather/download/requests";
import { selectGribFiles } from "@/weather/gribFiles";
import { deleteWeatherFile, weatherLibrary } from "@/weather/store";
import { message } from "@tests/support/grib";

const gribOf = (value) =>
  joinBytes([0, 3, 6].map((hour) => message((lat) => lat * value, { hour })));
const [OLD, NEW] = [gribOf(0.1), gribOf(0.2)];
const request = { bbox: [40, -10, 50, 0], model: "m", resolution: 1, step: 3, params: ["wind"] };
const order = { name: "Model", request };
const link = { slots: 1, mostBytes: Infinity, stallMs: 5000, retryMs: 1 };
const kind = { ...forecastTransfers, link };
let runs, faults, asked;

/** A stand-in for the backend, which spoils each reply with the next of `faults`. */
const server = createServer(async (incoming, reply) => {
  const body = JSON.parse(Buffer.concat(await incoming.toArray()).toString());
  const run = body.run ?? Object.keys(runs).at(-1);
  const fault = faults.shift();
  asked.push([body.run, incoming.headers.range]);
  if (fault === "offline") return reply.destroy();
  if (fault === "login") return reply.end("<html>Welcome to the marina</html>");
  if (!runs[run]) return reply.writeHead(410).end('{"error":"Gone."}');
  const bytes = Buffer.from(runs[run]);
  const sha256 = createHash("sha256").update(bytes).digest("hex");
  const resumes = incoming.headers["if-range"] === `"${sha256}"` && fault !== "whole";
  const start = resumes ? parseInt(incoming.headers.range.slice(6)) : 0;
  reply.writeHead(resumes ? 206 : 200, {
    "X-Forecast-Length": bytes.length,
    "X-Forecast-Sha256": sha256,
    "X-Forecast-Run": run,
    ...(resumes && { "Content-Range": `bytes ${start}-${bytes.length - 1}/${bytes.length}` }),
  });
  if (fault === "headers only") return reply.flushHeaders();
  if (fault === "flip") bytes[200] ^= 1;
  if (fault === "hang") return reply.write(bytes.subarray(start, start + 100));
  reply.end(bytes.subarray(start, fault === "cut" ? start + 100 : undefined));
});

const first = () => queue.transferQueue.transfers[0];
async function until(holds) {
  while (!holds()) await new Promise((resolve) => setTimeout(resolve, 2));
}
async function downloaded() {
  await until(() => !first() || first().state === "error");
  expect(first()?.message).toBeUndefined();
  const source = await fileStore.open(weatherLibrary.files[0].path);
  return Buffer.from(await source.read(0, source.size));
}
async function failure() {
  await until(() => first().state === "error");
  expect(weatherLibrary.files).toEqual([]);
  return first().message;
}
async function pausedPartWay() {
  faults = ["hang"];
  const id = await downloadForecast(order);
  await until(() => first().receivedBytes === 100);
  await queue.pauseTransfer(id);
  return id;
}

beforeAll(async () => {
  await once(server.listen(0, "127.0.0.1"), "listening");
  backendLink.origin = () => `http://127.0.0.1:${server.address().port}`;
  await queue.startTransfers([kind]);
});
beforeEach(() => {
  [runs, faults, asked] = [{ old: OLD }, [], []];
  Object.assign(link, { mostBytes: Infinity, stallMs: 5000 });
  kind.offlineTries = 3;
});
afterEach(async () => {
  jest.restoreAllMocks();
  for (const { id } of queue.transferQueue.transfers) await queue.cancelTransfer(id);
  for (const { id } of weatherLibrary.files) await deleteWeatherFile(id);
});
afterAll(() => server.close().closeAllConnections());

test("a download becomes a ready entry, which can be repeated with the latest run", async () => {
  await downloadForecast(order);
  expect(await downloaded()).toEqual(Buffer.from(OLD));
  expect(weatherLibrary.files).toMatchObject([{ source: "download", status: "ready", steps: 3 }]);
  expect(await selectGribFiles()).toEqual(weatherLibrary.files);
  expect(await selectTransfers()).toEqual([]);
  runs.new = NEW;
  await downloadForecast(pastOrders[weatherLibrary.files[0].id]);
  expect(await downloaded()).toEqual(Buffer.from(NEW));
  await deleteWeatherFile(weatherLibrary.files[0].id);
  expect(await orderTables.query("SELECT * FROM forecast_orders")).toHaveLength(1);
});

test("cuts are resumed from the byte reached, or from the start if the range is ignored", async () => {
  faults = ["cut", "offline", "cut", "whole"];
  await downloadForecast(order);
  expect(await downloaded()).toEqual(Buffer.from(OLD));
  expect(asked.map(([, range]) => range)).toEqual([
    undefined,
    "bytes=100-",
    "bytes=100-",
    "bytes=200-",
  ]);
});

test("a restart carries on with the same run, even from a piece that was left short", async () => {
  const id = await pausedPartWay();
  await updateTransfer({ ...first(), state: "running" });
  await storePiece(id, 100, OLD.subarray(100, 130));
  await storePiece("orphan", 0, OLD);
  queue.transferQueue.transfers = [];
  runs.new = NEW;
  await queue.startTransfers([kind]);
  expect(await downloaded()).toEqual(Buffer.from(OLD));
  expect(asked[1]).toEqual(["old", "bytes=130-"]);
  expect(await fileStore.list("transfers")).not.toContain("orphan");
});

test("a run that is gone is an error, and Retry takes the latest", async () => {
  const id = await pausedPartWay();
  runs = { new: NEW };
  await queue.resumeTransfer(id);
  expect(await failure()).toMatch(/no longer has/);
  await queue.resumeTransfer(id);
  expect(await downloaded()).toEqual(Buffer.from(NEW));
});

test.each([
  [["flip"], /damaged/],
  [["login"], /login/],
  [["hang"], /Nothing arrived/],
  [["cut", "offline", "offline", "offline"], /cannot be reached/],
])("%j gives an error and no file, and Retry mends it", async (planned, cause) => {
  if (planned[0] === "hang") link.stallMs = 500;
  faults = [...planned];
  const id = await downloadForecast(order);
  expect(await failure()).toMatch(cause);
  await queue.resumeTransfer(id);
  expect(await downloaded()).toEqual(Buffer.from(OLD));
});

test("a reply that never gets past its headers is asked for again", async () => {
  link.stallMs = 300;
  faults = ["headers only"];
  await downloadForecast(order);
  expect(await downloaded()).toEqual(Buffer.from(OLD));
});

test("reading starts with the headers, since iOS tells only a reader of a cut", async () => {
  const { fetch } = backendLink;
  jest.spyOn(backendLink, "fetch").mockImplementationOnce(async (url, init) => {
    const { headers } = await fetch(url, init);
    let isCut = false;
    setImmediate(() => (isCut = true));
    const pull = (stream) => (isCut ? new Promise(() => {}) : stream.error(new Error("Lost.")));
    return new Response(new ReadableStream({ pull }, { highWaterMark: 0 }), { headers });
  });
  const { remove } = fileStore;
  jest.spyOn(fileStore, "remove").mockImplementation(async (path) => {
    await new Promise((resolve) => setTimeout(resolve, 5));
    return remove.call(fileStore, path);
  });
  link.stallMs = 600_000;
  await downloadForecast(order);
  expect(await downloaded()).toEqual(Buffer.from(OLD));
}, 5000);

test("a kind without a limit waits while offline", async () => {
  kind.offlineTries = undefined;
  faults = Array(6).fill("offline");
  await downloadForecast(order);
  await until(() => first().state === "waiting");
  expect(await downloaded()).toEqual(Buffer.from(OLD));
});

test("a full disk fails that item alone", async () => {
  jest.spyOn(fileStore, "create").mockRejectedValueOnce(new Error("ENOSPC"));
  await downloadForecast(order);
  expect(await failure()).toMatch(/Free some storage/);
  await downloadForecast({ name: "Other", request: { ...request, step: 6 } });
  await until(() => weatherLibrary.files.length === 1);
  expect(first().state).toBe("error");
});

test("a file over the link's cap, or that is no GRIB, is an error", async () => {
  link.mostBytes = 100;
  const id = await downloadForecast(order);
  expect(await failure()).toMatch(/at most/);
  [link.mostBytes, runs] = [Infinity, { old: Buffer.from("not weather") }];
  await queue.resumeTransfer(id);
  expect(await failure()).toMatch(/GRIB/);
});

test("one slot takes turns, a double tap queues once, and Cancel leaves nothing", async () => {
  faults = ["hang"];
  const [id, again] = await Promise.all([downloadForecast(order), downloadForecast(order)]);
  await downloadForecast({ name: "Other", request: { ...request, step: 6 } });
  await until(() => first().receivedBytes > 0);
  expect([again, asked.length]).toEqual([id, 1]);
  await queue.cancelTransfer(id);
  await downloaded();
  expect(weatherLibrary.files).toMatchObject([{ name: "Other" }]);
  expect((await openPieces(id)).size).toBe(0);
});

test("a pause holds even if it comes before the first request", async () => {
  await queue.pauseTransfer(await downloadForecast(order));
  await new Promise((resolve) => setTimeout(resolve, 100));
  expect([first()?.state, asked]).toEqual(["paused", []]);
});
