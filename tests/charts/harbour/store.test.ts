import { createHash } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import { zipSync } from "fflate";
import { account } from "@/account/store";
import { configureApi } from "@/api/client";
import { HARBOUR_HEADERS, packCatalogue } from "@/api/harbours";
import { memorySource } from "@/bytes/source";
import { harboursAboard } from "@/charts/harbour/aboard";
import { checkEditions, harbourCatalogue } from "@/charts/harbour/catalogue";
import { harbourTransfers } from "@/charts/harbour/harbourTransfers";
import { previewOf } from "@/charts/harbour/previews";
import * as store from "@/charts/harbour/store";
import { harbourTables } from "@/charts/harbour/tables";
import {
  chartLibrary,
  chartReader,
  deleteChartSet,
  loadChartLibrary,
  setChartSetVisible,
  visibleCharts,
} from "@/charts/library/store";
import { creditsOf } from "@/charts/quilt/facts";
import { backendLink } from "@/platform/backend";
import { fileStore } from "@/platform/files";
import { importTransfer } from "@/transfers/handOver";
import * as queue from "@/transfers/queue";
import { writeKap } from "@tests/support/kapWriter";
import { boxRing, writeCell } from "@/charts/s57/write";
import { findHarbours, harbourState } from "@tests/support/harbourState";

const kapOf = (name) => Buffer.from(writeKap({ name }));
const [OLD, NEW] = [kapOf("OLD"), kapOf("NEW")];
const PNG = Buffer.from("89504e470d0a1a0a0000", "hex");
const HTML = Buffer.from("<!DOCTYPE html><html><body>Moved</body></html>");
const cellOf = (header) =>
  writeCell([{ class: "DEPARE", rings: [boxRing(4, 52, 4.1, 52.1)] }], header);
const entryOf = (id, changes = {}) => ({
  ...{ id, name: `Port ${id}`, country: null, bbox: [50, -1.02, 50.01, -1], scale: 10_000 },
  ...{ editionDate: "2026-01-01", sizeBytes: OLD.length, format: "kap" },
  ...{ attribution: "Sample", licence: "CC0", ...changes },
});
const [A, B] = [entryOf("a", { name: "Brest / Moulin Blanc" }), entryOf("b", { sizeBytes: null })];
let listed, files, faults, ranges, isDown;

/** A stand-in for the backend, which spoils each chart with the next of `faults`. */
const server = createServer((incoming, reply) => {
  const url = new URL(incoming.url, backendLink.origin());
  const refuse = (status, error) => reply.writeHead(status).end(JSON.stringify({ error }));
  if (isDown) return reply.destroy();
  if (!account.fullUnlocked) return refuse(403, "This needs the full tier.");
  if (url.pathname.endsWith("/catalogue")) {
    const packed = packCatalogue(listed, listed.map((each) => each.editionDate).join());
    const isKnown = url.searchParams.get("known") === packed.revision;
    return reply.end(JSON.stringify(isKnown ? { ...packed, rows: null } : packed));
  }
  const [id, part] = url.pathname.split("/").slice(-2);
  const fault = faults.shift();
  if (part === "preview") return reply.end(fault === "login" ? HTML : PNG);
  ranges.push(incoming.headers.range);
  if (fault === "busy") return refuse(503, "Still fetching.");
  const bytes = Buffer.from(files[id].bytes);
  const sha256 = createHash("sha256").update(bytes).digest("hex");
  const resumes = incoming.headers["if-range"] === `"${sha256}"`;
  const start = resumes ? parseInt(incoming.headers.range.slice(6)) : 0;
  reply.writeHead(resumes ? 206 : 200, {
    [HARBOUR_HEADERS.length]: bytes.length,
    [HARBOUR_HEADERS.sha256]: sha256,
    [HARBOUR_HEADERS.version]: files[id].date,
    ...(resumes && { "Content-Range": `bytes ${start}-${bytes.length - 1}/${bytes.length}` }),
  });
  if (fault === "flip") bytes[200] ^= 1;
  if (fault === "hang") return reply.write(bytes.subarray(start, start + 100));
  reply.end(bytes.subarray(start, fault === "cut" ? start + 100 : undefined));
});

const updateAll = () => store.downloadHarbours(store.harbourUpdates());
const transfer = () => harbourState("a").transfer;
const titles = () => visibleCharts().map(({ title }) => title);
async function until(holds) {
  while (!holds()) await new Promise((resolve) => setTimeout(resolve, 2));
}
/** Gives the messages of the downloads that failed. */
async function settled(asking?) {
  await asking;
  await until(() => store.harbourQueue().every(({ state }) => state === "error"));
  return store.harbourQueue().map(({ message }) => message);
}
const download = (...entries) => settled(store.downloadHarbours(entries));
async function publishEdition(bytes) {
  listed = [{ ...A, editionDate: "2026-06-01" }, B];
  if (bytes) files.a = { bytes, date: "2026-06-01" };
  await checkEditions();
}

beforeAll(async () => {
  await once(server.listen(0, "127.0.0.1"), "listening");
  backendLink.origin = () => `http://127.0.0.1:${server.address().port}`;
  harbourTransfers.link.retryMs = 1;
  await loadChartLibrary();
  await queue.startTransfers([harbourTransfers]);
});
beforeEach(async () => {
  [listed, faults, ranges, isDown, account.fullUnlocked] = [[A, B], [], [], false, true];
  files = { a: { bytes: OLD, date: A.editionDate }, b: { bytes: OLD, date: B.editionDate } };
  await checkEditions();
});
afterEach(async () => {
  jest.restoreAllMocks();
  for (const { id } of store.harbourQueue()) await queue.cancelTransfer(id);
  for (const { id } of chartLibrary.sets) await deleteChartSet(id);
});
afterAll(() => server.close().closeAllConnections());

test("a selection is sized first, and each becomes a credited set of its own", async () => {
  const plan = await store.sizeUpHarbours([A, B, A]);
  expect(plan).toMatchObject({ entries: [A, B], sizeBytes: OLD.length, unsized: 1, fits: true });
  void store.downloadHarbours([A]);
  expect(await download(A, B)).toEqual([]);
  expect(ranges).toHaveLength(2);
  // Or the files of a harbour whose record is lost would never be freed.
  const keepers = await harbourTables.query("SELECT DISTINCT entryId FROM kept_files");
  expect(keepers).toEqual([{ entryId: "charts" }]);
  expect(harbourState("a")).toMatchObject({
    status: "aboard",
    set: { kind: "harbour", name: A.name, status: "ready" },
  });
  expect(creditsOf(visibleCharts())).toBe("Sample");
  expect((await store.sizeUpHarbours([A, B])).entries).toEqual([]);
  await loadChartLibrary();
  expect(harboursAboard().reduce((sum, { set }) => sum + set.sizeBytes, 0)).toBe(2 * OLD.length);
  await store.removeHarbour("a");
  expect(harboursAboard().map(({ entry }) => entry.id)).toEqual(["b"]);
});

test("a cut download resumes, also after waiting for a busy server", async () => {
  faults = ["cut", "busy"];
  expect(await download(A)).toEqual([]);
  expect(ranges).toEqual([undefined, "bytes=100-", "bytes=100-"]);
  expect(titles()).toEqual(["OLD"]);
});

test.each([
  ["the same edition", null, "OLD", "2026-01-01"],
  ["a changed edition", NEW, "NEW", "2026-06-01"],
])("after a pause and a restart it ends with %s", async (_, bytes, title, editionDate) => {
  faults = ["hang"];
  await store.downloadHarbours([A]);
  await until(() => transfer().receivedBytes === 100);
  await queue.pauseTransfer(transfer().id);
  if (bytes) await publishEdition(bytes);
  await queue.startTransfers([harbourTransfers]);
  expect(await download(A)).toEqual([]);
  expect(ranges).toEqual([undefined, "bytes=100-"]);
  expect(titles()).toEqual([title]);
  expect(harbourState("a")).toMatchObject({ status: "aboard", editionDate });
});

test.each([
  ["a wrong checksum", OLD, ["flip"], /damaged on the way/],
  ["HTML", HTML, [], /web page/i],
  [
    "a RAR archive",
    Buffer.from("Rar!\x1a\x07\x00".padEnd(300, "\0")),
    [],
    /opens zip, gzip and bzip2 archives only/,
  ],
])("%s fails that one download, and a retry asks again", async (_, bytes, spoilt, words) => {
  [files.a.bytes, faults] = [bytes, [...spoilt]];
  await download(A);
  expect(await download(B)).toEqual([expect.stringMatching(words)]);
  expect(chartLibrary.sets.map(({ name }) => name)).toEqual([B.name]);
  files.a.bytes = OLD;
  expect(await download(A)).toEqual([]);
  expect(harbourState("a").status).toBe("aboard");
});

test("a full disk is foreseen, fails the update and keeps the old edition", async () => {
  await download(A);
  await publishEdition(NEW);
  jest.spyOn(fileStore, "freeBytes").mockResolvedValue(OLD.length);
  jest.spyOn(fileStore, "create").mockRejectedValue(new Error("No space left on device"));
  expect((await store.sizeUpHarbours(store.harbourUpdates())).fits).toBe(false);
  expect(await settled(updateAll())).toEqual([expect.stringMatching(/Free some/)]);
  expect(titles()).toEqual(["OLD"]);
  jest.restoreAllMocks();
  expect(await settled(updateAll())).toEqual([]);
  expect(titles()).toEqual(["NEW"]);
});

test("a new edition takes the old one's place and frees its files", async () => {
  await download(A, B);
  const { id, path } = harbourState("a").set;
  await setChartSetVisible(id, false);
  await publishEdition(NEW);
  expect(harbourState("a").status).toBe("outdated");
  expect(store.harbourUpdates()).toHaveLength(1);
  await updateAll();
  expect(await settled()).toEqual([]);
  expect(harbourState("a")).toMatchObject({
    status: "aboard",
    set: { id, visible: false, chartCount: 1 },
  });
  expect(await fileStore.list(path)).toEqual([]);
});

test.each([
  ["is HTML", HTML, /web page/i],
  ["has no image", NEW.subarray(0, 60), /edition aboard stays/],
  ["is cut short", NEW.subarray(0, NEW.indexOf(0x1a) + 150), /edition aboard stays/],
  ["has not reached the server", null, /does not have the new edition yet/],
])("the old edition stays if the new one %s", async (_, bytes, words) => {
  await download(A);
  await publishEdition(bytes);
  expect(await settled(updateAll())).toEqual([expect.stringMatching(words)]);
  expect(titles()).toEqual(["OLD"]);
  expect(harbourState("a").status).toBe("outdated");
});

test("a harbour's cells and the sailor's own copies leave each other alone", async () => {
  files.a.bytes = zipSync({ "ENC_ROOT/XX5TEST1.000": cellOf({}) });
  files.b.bytes = cellOf({});
  expect(await download(A, B)).toEqual([]);
  const own = memorySource(cellOf({ edition: 2 }));
  await importTransfer({ id: "own", name: "own.000" }, own, chartReader, undefined);
  const editions = visibleCharts().map(({ edition }) => edition);
  expect(editions).toEqual([2, 1, 1]);
});

test("a free account is refused the catalogue and the charts", async () => {
  account.fullUnlocked = false;
  expect(await checkEditions()).toBe(false);
  expect(harbourCatalogue.error).toMatch(/full tier/);
  expect(await download(A)).toEqual(["This needs the full tier."]);
});

test.each([
  ["offline", (isCut) => (isDown = isCut)],
  ["on the satellite link", (isCut) => configureApi({ isOnSatellite: () => isCut })],
])("%s, the catalogue is searched and a download waits", async (_, cutOff) => {
  cutOff(true);
  expect(await checkEditions()).toBe(false);
  await store.downloadHarbours((await findHarbours({ name: "moulin" })).entries);
  await until(() => transfer().state === "waiting");
  expect(ranges).toEqual([]);
  cutOff(false);
  expect(await settled()).toEqual([]);
  expect(titles()).toEqual(["OLD"]);
});

test("the next start finds the catalogue with no server", async () => {
  isDown = true;
  let restarted;
  jest.doMock("@/charts/harbour/tables", () => ({ harbourTables }));
  jest.isolateModules(() => (restarted = require("@/charts/harbour/catalogue")));
  await restarted.loadHarbourCatalogue();
  expect(restarted.catalogueEntries()).toEqual([A, B]);
  expect(restarted.harbourCatalogue.checkedAtMs).toBe(harbourCatalogue.checkedAtMs);
});

test("a preview is kept for use offline, and a login page is not", async () => {
  const uri = `data:image/png;base64,${PNG.toString("base64")}`;
  faults = ["login"];
  expect(await previewOf("a")).toBeNull();
  expect(await previewOf("a")).toBe(uri);
  await publishEdition(NEW);
  isDown = true;
  expect([await previewOf("a"), await previewOf("b")]).toEqual([uri, null]);
});
