import { existsSync, mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { upstream } from "@/server/harbours/upstream";
import { addressRules } from "@/server/harbours/upstreamHosts";
import { harbourSource, IMPATIENT } from "@tests/support/harbourSource";

const ask = { mostBytes: 1000 };
const moved = (location) => ({ status: 302, headers: { location } });
let home, friend, stranger, dir;
const open = (more = {}) =>
  upstream({ ...IMPATIENT, url: home.url, allowedHosts: [friend.host], ...more });

beforeEach(async () => {
  [home, friend, stranger] = await Promise.all([harbourSource(), harbourSource(), harbourSource()]);
  for (const each of [home, friend, stranger]) each.put("/a", "a whole chart");
  dir = mkdtempSync(`${tmpdir()}/upstream-`);
});
afterEach(async () => {
  await Promise.all([home, friend, stranger].map((each) => each.close()));
  rmSync(dir, { recursive: true });
});

test("a host that is not allowed hears nothing, by link or at a later hop", async () => {
  await expect(open().bytes(`${stranger.url}/a`, ask)).rejects.toThrow("has not allowed");
  home.fail(moved(`${friend.url}/a`));
  friend.fail(moved(`//${stranger.host}/a`));
  await expect(open().bytes(`${home.url}/a`, ask)).rejects.toThrow("has not allowed");
  expect(stranger.requests).toEqual([]);
});

test("credentials go to their own host only", async () => {
  const url = `http://pilot:s%40lt@${home.host}/a`;
  home.fail(moved(`${friend.url}/a`));
  expect((await open({ url }).bytes(url, ask)).sizeBytes).toBe(13);
  expect(home.requests[0].headers.authorization).toBe(`Basic ${btoa("pilot:s@lt")}`);
  expect(friend.requests[0].headers.authorization).toBeUndefined();
});

test.each(["Bearer hush", "Bearer hush\nhush"])("no error quotes a secret: %j", async (secret) => {
  const error = await open({ authorization: secret })
    .bytes(`${home.url}/missing?key=hush`, ask)
    .catch((thrown) => thrown);
  expect(error.message).toMatch(/chart source/);
  expect(`${error.stack} ${error.cause} ${JSON.stringify(error)}`).not.toContain("hush");
});

test("HTTPS is not left for HTTP, and only web addresses are followed", () => {
  const rules = addressRules({ url: `https://${home.host}`, authorization: "x" });
  expect(rules.check(home.url, new URL(`https://${home.host}`))).toMatch("plain HTTP");
  expect(rules.check(`file://${dir}/a`)).toMatch("not a web address");
  expect(rules.credentialsFor(new URL(home.url))).toEqual({});
});

test("a host without a port does not open its other ports", async () => {
  const source = open({ allowedHosts: ["127.0.0.1"] });
  await expect(source.bytes(`${stranger.url}/a`, ask)).rejects.toThrow("has not allowed");
});

test("a redirect loop ends", async () => {
  home.fail(moved("/a"), { times: 99 });
  await expect(open().bytes(`${home.url}/a`, ask)).rejects.toThrow("more than 5 times");
});

test.each(["hang", "stall", "cut", "busy", "down"])("%s is retried, then fails", async (fault) => {
  const source = open({ silenceMs: 300, retries: 1 });
  home.fail(fault);
  await source.toFile(`${home.url}/a`, `${dir}/a`, ask);
  expect(readFileSync(`${dir}/a`, "utf8")).toBe("a whole chart");
  home.fail(fault, { times: 2 });
  await expect(source.toFile(`${home.url}/a`, `${dir}/b`, ask)).rejects.toThrow("chart source");
  expect(existsSync(`${dir}/b`)).toBe(false);
});

test("Retry-After is waited out, and a long one holds back later calls", async () => {
  const source = open();
  home.fail({ status: 429, headers: { "retry-after": "1" } });
  await source.bytes(`${home.url}/a`, ask);
  expect(home.requests[1].at - home.requests[0].at).toBeGreaterThan(950);
  home.fail({ status: 429, headers: { "retry-after": new Date(Date.now() + 6e5).toUTCString() } });
  await expect(source.bytes(`${home.url}/a`, ask)).rejects.toThrow("is busy");
  await expect(source.bytes(`${home.url}/a`, ask)).rejects.toThrow("is busy");
  expect(home.requests).toHaveLength(3);
});

test("the size limit holds with a declared length and without", async () => {
  await expect(open().bytes(`${home.url}/a`, { mostBytes: 5 })).rejects.toThrow("over the limit");
  home.fail({ body: "x".repeat(2000) });
  await expect(open().bytes(`${home.url}/a`, ask)).rejects.toThrow("over the limit");
});
