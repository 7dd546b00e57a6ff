import { randomUUID } from "node:crypto";
import { MAIL_ENV, tokenFor } from "@tests/support/account";
import { testBackend } from "@tests/support/backend";
import { testAppStore, testPlayStore } from "@tests/support/receipts";

const play = testPlayStore();
let apple, backend;

beforeAll(async () => {
  apple = await testAppStore();
  backend = await testBackend({
    mode: "production",
    env: {
      ...MAIL_ENV,
      FAIRLEAD_APPLE_ROOT_CERT: apple.root,
      FAIRLEAD_PLAY_LICENCE_KEY: play.key,
      FAIRLEAD_REVIEW_ACCOUNTS: "other@example.org, Review@Example.org",
    },
  });
});
afterAll(() => backend?.close());

async function buyer(email = `${randomUUID()}@example.org`) {
  const token = await tokenFor(backend, email);
  return {
    async send(body) {
      const response = await backend.request("/entitlements/verify", { token, body });
      return { status: response.status, ...(await response.json()) };
    },
    unlocked: async () => (await (await backend.request("/me", { token })).json()).fullUnlocked,
    leave: () => backend.request("/me", { token, method: "DELETE" }),
  };
}

describe.each([
  ["App Store", () => apple.receipt()],
  ["Play", () => play.receipt()],
])("a genuine %s receipt", (_, make) => {
  test("unlocks, and sending it again changes nothing", async () => {
    const [sailor, receipt] = [await buyer(), await make()];
    const first = await sailor.send(receipt);
    expect(first).toMatchObject({
      status: 200,
      fullUnlocked: true,
      unlockedAt: expect.any(String),
    });
    expect(await sailor.send(receipt)).toEqual(first);
    expect(await sailor.unlocked()).toBe(true);
  });

  test("belongs to one account, even in a race, until that account is deleted", async () => {
    const [sailors, receipt] = [[await buyer(), await buyer()], await make()];
    const replies = await Promise.all(sailors.map((sailor) => sailor.send(receipt)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
    const [owner, other] = replies[0].status === 200 ? sailors : sailors.reverse();
    expect(await other.unlocked()).toBe(false);
    await owner.leave();
    expect((await other.send(receipt)).status).toBe(200);
  });
});

async function spliced(part, from) {
  const parts = (await apple.receipt()).jws.split(".");
  parts[part] = (await from).jws.split(".")[part];
  return { store: "apple", jws: parts.join(".") };
}

async function withTrustedCertificates(kept) {
  const header = (await apple.receipt()).jws.split(".")[0];
  const trusted = JSON.parse(Buffer.from(header, "base64url").toString()).x5c;
  const chain = (own) => [...own.slice(0, 3 - kept), ...trusted.slice(3 - kept)];
  return (await testAppStore()).receipt({}, { chain });
}

test.each([
  ["a local receipt", () => ({ store: "local" }), "local mode"],
  ["Apple: another root", async () => (await testAppStore()).receipt(), "not signed"],
  ["Apple: a forged chain that ends in the root", () => withTrustedCertificates(1), "not signed"],
  ["Apple: a forged leaf on a true chain", () => withTrustedCertificates(2), "not signed"],
  ["Apple: an altered payload", () => spliced(1, apple.receipt()), "not signed"],
  ["Apple: no algorithm", () => apple.receipt({}, { header: { alg: "none" } }), "not signed"],
  ["Apple: not a JWS", () => ({ store: "apple", jws: "a.b.c" }), "not signed"],
  ["Apple: an unmarked leaf", () => apple.receipt({}, { leaf: { mark: "" } }), "not signed"],
  [
    "Apple: an unmarked issuer",
    () => apple.receipt({}, { intermediate: { mark: "" } }),
    "not signed",
  ],
  [
    "Apple: an issuer that is no CA",
    () => apple.receipt({}, { intermediate: { ca: false } }),
    "not signed",
  ],
  ["Apple: signed too late", () => apple.receipt({ signedDate: Date.parse("2025") }), "not valid"],
  ["Apple: signed too early", () => apple.receipt({ signedDate: 0 }), "not valid"],
  ["Apple: another app", () => apple.receipt({ bundleId: "org.example" }), "another app"],
  ["Apple: another product", () => apple.receipt({ productId: "tip" }), "another product"],
  ["Apple: revoked", () => apple.receipt({ revocationDate: 1 }), "revoked"],
  ["Apple: from Xcode", () => apple.receipt({ environment: "Xcode" }), "test environment"],
  ["Apple: sandbox", () => apple.receipt({ environment: "Sandbox" }), "review account"],
  ["Play: another key", () => testPlayStore().receipt(), "not signed"],
  ["Play: altered data", () => ({ ...play.receipt(), data: play.receipt().data }), "not signed"],
  ["Play: a broken signature", () => ({ ...play.receipt(), signature: "?" }), "not signed"],
  ["Play: another app", () => play.receipt({ packageName: "org.example" }), "another app"],
  ["Play: another product", () => play.receipt({ productId: "tip" }), "another product"],
  ["Play: pending", () => play.receipt({ purchaseState: 4 }), "pending"],
  ["Play: cancelled", () => play.receipt({ purchaseState: 1 }), "cancelled"],
])("%s is refused", async (_, make, reason) => {
  const sailor = await buyer();
  expect(await sailor.send(await make())).toMatchObject({
    status: 422,
    error: expect.stringContaining(reason),
  });
  expect(await sailor.unlocked()).toBe(false);
});

test("a sandbox receipt passes for a listed review account", async () => {
  const reviewer = await buyer("review@example.org");
  expect((await reviewer.send(await apple.receipt({ environment: "Sandbox" }))).status).toBe(200);
});

test("production offers the two stores, and wants a user and a whole receipt", async () => {
  expect(await (await backend.request("/entitlements/stores")).json()).toEqual({
    stores: ["apple", "play"],
  });
  expect((await backend.request("/entitlements/verify", { body: play.receipt() })).status).toBe(
    401,
  );
  expect(await (await buyer()).send({ store: "apple" })).toMatchObject({
    status: 400,
    field: "jws",
  });
});

test("a key that cannot be read stops the server", async () => {
  await expect(testBackend({ env: { FAIRLEAD_PLAY_LICENCE_KEY: "x" } })).rejects.toThrow(
    "FAIRLEAD_PLAY_LICENCE_KEY is wrong",
  );
});
