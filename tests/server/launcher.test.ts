import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { get } from "node:http";
import os from "node:os";
import path from "node:path";
import { gzipSync } from "node:zlib";
import { launch } from "@tests/support/launcher";

const SCRIPT = `/entry-${"a1".repeat(16)}.js`;
const folder = mkdtempSync(path.join(os.tmpdir(), "fairlead-site-"));
const env = { FAIRLEAD_WEB_DIR: path.join(folder, "web") };
let launcher;

beforeAll(async () => {
  mkdirSync(env.FAIRLEAD_WEB_DIR);
  writeFileSync(path.join(folder, "private.txt"), "private");
  writeFileSync(path.join(folder, "web/index.html"), "<p>shell");
  writeFileSync(path.join(folder, "web", SCRIPT), "start()");
  writeFileSync(path.join(folder, "web", `${SCRIPT}.gz`), gzipSync("start()"));
  launcher = await launch({ env });
});

afterAll(async () => {
  await launcher.stop();
  rmSync(folder, { recursive: true });
});

/** Unlike `fetch`, this sends the path and headers as they are given. */
const statusOf = (target, headers = {}) =>
  new Promise((resolve, reject) => {
    const { port } = new URL(launcher.url);
    get({ host: "127.0.0.1", port, path: target, headers }, (response) =>
      resolve(response.resume().statusCode),
    ).on("error", reject);
  });

test.each(["/", "/weather/abc", "/?at=50.7,-1.3"])(
  "%s gets the app, never from a cache",
  async (at) => {
    const response = await fetch(launcher.url + at);
    expect(await response.text()).toBe("<p>shell");
    expect(response.headers.get("cache-control")).toBe("no-cache");
  },
);

test("a hashed file comes compressed and may be kept", async () => {
  const response = await fetch(launcher.url + SCRIPT);
  expect(await response.text()).toBe("start()");
  expect(response.headers.get("content-encoding")).toBe("gzip");
  expect(response.headers.get("cache-control")).toContain("immutable");
});

test.each(["/missing.js", "/api", "/api/missing", "/../private.txt", "/%2e%2e%2fprivate.txt"])(
  "%s is not found",
  async (target) => expect(await statusOf(target)).toBe(404),
);

test("only the launcher's own name and pages are answered", async () => {
  const { port } = new URL(launcher.url);
  expect(await statusOf("/", { host: `localhost:${port}`, origin: launcher.url })).toBe(200);
  expect(await statusOf("/", { host: `localhost.example:${port}` })).toBe(403);
  expect(await statusOf("/", { origin: "http://localhost:1" })).toBe(403);
  expect(await statusOf("/", { origin: "null" })).toBe(403);
});

test("a taken port and a missing build are each explained in one line", async () => {
  const { port } = new URL(launcher.url);
  await expect(launch({ port, env })).rejects.toThrow(/^fairlead: Port \d+ is in use.*$/);
  await expect(launch({ env: { FAIRLEAD_WEB_DIR: folder } })).rejects.toThrow(
    /^fairlead: .*not built.*$/,
  );
});
