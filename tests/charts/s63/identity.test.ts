const REAL = { hwId: "12348", userPermit: "73871727080876A07E450C043031" };
const settle = () => new Promise((resolve) => setTimeout(resolve, 20));

/** A fresh start of the app, over what is stored. */
async function start({ stored = {}, local = false, signedIn = true, full = true } = {}) {
  jest.resetModules();
  const { keyValue } = require("@/platform/keyValue");
  const { backendLink } = require("@/platform/backend");
  const { account } = require("@/account/store");
  for (const [key, value] of Object.entries(stored)) await keyValue.setItem(key, value);
  Object.assign(account, { fullUnlocked: full, user: signedIn ? { id: "a" } : null });
  backendLink.origin = () => "https://fairlead.test";
  const fetch = (backendLink.fetch = jest.fn(async (url) =>
    Response.json(
      url.endsWith("identities")
        ? REAL
        : { identity: local ? { hwId: "12345", userPermit: null } : null },
    ),
  ));
  return { ...require("@/charts/s63/identity"), account, keyValue, fetch };
}

test("it is fetched once, and only the secure store holds the HW_ID", async () => {
  const app = await start();
  const heard = jest.fn();
  app.onIdentityChange(heard);
  await Promise.all([app.ensureIdentity(), app.ensureIdentity()]);
  await app.ensureIdentity();
  expect(app.fetch).toHaveBeenCalledTimes(2);
  expect(heard).toHaveBeenCalledTimes(1);
  expect(app.identity).toMatchObject({ userPermit: REAL.userPermit, isTest: false });
  expect(JSON.stringify([app.identity, app.identityHistory])).not.toContain(REAL.hwId);
});

test("a restart needs no network, and a restored backup is noticed", async () => {
  const first = await start();
  await first.ensureIdentity();
  await settle();
  const s63History = await first.keyValue.getItem("s63History");
  const s63Identity = await first.keyValue.getItem("s63Identity");

  const again = await start({ stored: { s63History, s63Identity } });
  await again.startIdentity();
  expect([await again.deviceHwId(), again.identityHistory.wasLost]).toEqual([REAL.hwId, false]);
  expect(again.fetch).not.toHaveBeenCalled();

  const restored = await start({ stored: { s63History }, signedIn: false });
  expect([await restored.deviceHwId(), restored.identityHistory.wasLost]).toEqual([null, true]);
});

test("local mode gives the test identity on unlocking, with no sign-in", async () => {
  const app = await start({ local: true, signedIn: false, full: false });
  await app.startIdentity();
  await app.ensureIdentity();
  expect(await app.deviceHwId()).toBeNull();
  app.account.fullUnlocked = true;
  await settle();
  expect(await app.deviceHwId()).toBe("12345");
  expect(app.identity).toMatchObject({ userPermit: null, isTest: true });
});

test("production asks for a sign-in", async () => {
  const app = await start({ signedIn: false });
  await app.ensureIdentity();
  expect(app.identity).toMatchObject({ needsSignIn: true, isKnown: false });
});

test.each(["getItem", "setItem"])("a secure store that fails %s yields no permit", async (call) => {
  const app = await start();
  app.keyValue[call] = () => Promise.reject(new Error("Locked"));
  await app.ensureIdentity();
  expect(app.identity).toMatchObject({
    userPermit: null,
    problem: expect.stringMatching(/Locked/),
  });
});
