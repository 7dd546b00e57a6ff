const BUYER = {
  id: "3f2b8c1e-5a47-4d09-9c63-1b7e0a4d2f58",
  email: "buyer@example.org",
  fullUnlocked: true,
  unlockedAt: "2026-05-01T00:00:00.000Z",
};
const FREE = { ...BUYER, fullUnlocked: false, unlockedAt: null };

/** The app just started, with a buyer in its cache, and a stand-in for the network. */
async function started(reply, { token = "kept", isLocked = false } = {}) {
  jest.resetModules();
  const { keyValue } = require("@/platform/keyValue");
  const { secrets } = require("@/platform/secrets");
  const fetch = jest.fn(reply);
  Object.assign(require("@/platform/backend").backendLink, {
    origin: () => "https://fairlead.test",
    fetch,
  });
  await keyValue.setItem("account", JSON.stringify({ user: BUYER, fullUnlocked: true }));
  if (token) await secrets.setItem("sessionToken", token);
  const { getItem } = secrets;
  secrets.getItem = (key) =>
    isLocked && key === "sessionToken" ? Promise.reject(new Error("Locked.")) : getItem(key);
  const store = require("@/account/store");
  await store.loadAccount();
  secrets.getItem = getItem;
  return { ...store, fetch, storedToken: () => secrets.getItem("sessionToken") };
}

const refusal = (status) => async () => Response.json({ error: "No." }, { status });
const unreachable = () => Promise.reject(new TypeError("Network request failed"));

afterEach(() => jest.useRealTimers());

test("with no token there is no call, and the tier stays", async () => {
  const app = await started(unreachable, { token: null });
  await app.refreshAccount();
  expect(app.fetch).not.toHaveBeenCalled();
  expect(app.account).toEqual({ user: null, fullUnlocked: true });
});

test("a keychain that was locked at the start signs nobody out", async () => {
  const app = await started(async () => Response.json(BUYER), { isLocked: true });
  expect(app.account.user).toEqual(BUYER);
  expect(await app.refreshAccount()).toBe(true);
  expect(app.fetch.mock.calls[0][1].headers.Authorization).toBe("Bearer kept");
  expect(require("@/settings/persisted").storageFaults).toEqual({});
});

test("the server's answer replaces the cache", async () => {
  const app = await started(async () => Response.json(FREE));
  await app.refreshAccount();
  expect(app.fetch.mock.calls[0][1].headers.Authorization).toBe("Bearer kept");
  expect(app.account).toEqual({ user: FREE, fullUnlocked: false });
});

test.each([
  ["unreachable", unreachable],
  ["refusing", refusal(403)],
  ["failing", refusal(500)],
  ["a marina's login page", async () => new Response("<html>")],
])("the cache stays when the server is %s", async (_, reply) => {
  const app = await started(reply);
  expect(await app.refreshAccount()).toBe(false);
  expect(app.account).toEqual({ user: BUYER, fullUnlocked: true });
});

test("the cache stays when the answer takes over 8 s", async () => {
  jest.useFakeTimers();
  const app = await started(
    (_, { signal }) =>
      new Promise((resolve, reject) => {
        signal.addEventListener("abort", reject);
        setTimeout(() => resolve(Response.json(FREE)), 8001);
      }),
  );
  const refreshing = app.refreshAccount();
  await jest.advanceTimersByTimeAsync(9000);
  expect(await refreshing).toBe(false);
  expect(app.account.fullUnlocked).toBe(true);
});

test("a 401 asks for sign-in and keeps the tier", async () => {
  const app = await started(refusal(401));
  await app.refreshAccount();
  expect(app.signInState.lapsed).toBe(true);
  expect(app.account).toEqual({ user: null, fullUnlocked: true });
  expect(await app.storedToken()).toBeNull();
});

test("a late answer does not undo a purchase", async () => {
  const app = await started(async () => Response.json(FREE));
  const refreshing = app.refreshAccount();
  app.adoptUser(BUYER);
  await refreshing;
  expect(app.account.fullUnlocked).toBe(true);
});

test("out of reach, deleting fails and changes nothing, and signing out works", async () => {
  const app = await started(unreachable);
  await expect(app.deleteAccount()).rejects.toThrow("cannot be reached");
  expect(app.account.user).toEqual(BUYER);
  await app.signOut();
  expect(app.account).toEqual({ user: null, fullUnlocked: false });
  expect(await app.storedToken()).toBeNull();
});

test("signing in out of reach says so, and opens no page", async () => {
  const app = await started(unreachable, { token: null });
  const authorize = jest.spyOn(require("@/platform/authSession").authSession, "authorize");
  await expect(app.signIn()).rejects.toThrow("The server cannot be reached");
  expect(authorize).not.toHaveBeenCalled();
});
