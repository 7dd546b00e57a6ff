import { Platform } from "react-native";

const PRODUCT = "org.fairlead.app.full";
const USER = { id: "sailor", email: "a@example.org", fullUnlocked: false, unlockedAt: null };
const BOUGHT = {
  productId: PRODUCT,
  purchaseState: "purchased",
  purchaseToken: "token",
  dataAndroid: "data",
  signatureAndroid: "signature",
};
const RECEIPT =
  Platform.OS === "ios"
    ? { store: "apple", jws: "token" }
    : { store: "play", data: "data", signature: "signature" };

// Both outlive a restart of the app.
let mockStore, mockServer;

jest.mock("expo-iap", () => {
  const updates = new Set();
  const errors = new Set();
  const listen = (set) => (listener) => (set.add(listener), { remove: () => set.delete(listener) });
  mockStore.deliver = (purchase) => {
    mockStore.purchases = [purchase];
    updates.forEach((listener) => listener(purchase));
  };
  return {
    ErrorCode: jest.requireActual("../../node_modules/expo-iap/build/types").ErrorCode,
    initConnection: async () => true,
    purchaseUpdatedListener: listen(updates),
    purchaseErrorListener: listen(errors),
    fetchProducts: async ({ skus }) => skus.map((id) => ({ id, displayPrice: "49,99 €" })),
    restorePurchases: async () => void mockStore.passwordPrompts++,
    getAvailablePurchases: async () => mockStore.purchases,
    getPendingTransactionsIOS: async () => (mockStore.finished ? [] : mockStore.purchases),
    async requestPurchase(request) {
      mockStore.requests.push(request);
      if (mockStore.error) errors.forEach((listener) => listener(mockStore.error));
      else if (mockStore.isEventHeldBack) return mockStore.next;
      else mockStore.deliver(mockStore.next);
    },
    async finishTransaction({ purchase, isConsumable }) {
      mockStore.finished = !isConsumable;
      purchase.isAcknowledgedAndroid = true;
    },
  };
});
jest.mock("@/api/client", () => ({
  checkLinkTakes() {
    if (mockServer.isBySatellite) throw new Error("Weather files only.");
  },
  async callApi({ path }, { body }) {
    const { ApiError } = require("@/api/errors");
    mockServer.whileAnswering?.(path);
    const fault = mockServer.faults[path];
    if (fault) throw Object.assign(Object.create(ApiError.prototype), fault);
    if (path === "/entitlements/stores") return { stores: mockServer.stores };
    if (body) {
      mockServer.receipts.push(body);
      mockServer.user = { ...mockServer.user, fullUnlocked: true };
    }
    return mockServer.user;
  },
}));

function launch() {
  jest.resetModules();
  jest.clearAllTimers();
  const { account, adoptUser } = require("@/account/store");
  adoptUser({ ...USER });
  const app = { account, ...require("@/account/purchase"), ...require("@/platform/billing") };
  app.startPurchases();
  return app;
}
const settle = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

beforeEach(() => {
  jest.useFakeTimers();
  mockStore = { purchases: [], requests: [], next: { ...BOUGHT }, finished: false };
  mockStore.passwordPrompts = 0;
  mockServer = { stores: ["apple", "play"], user: USER, faults: {}, receipts: [] };
});

test("Buy sends the store's receipt once, unlocks and finishes the purchase", async () => {
  const app = launch();
  expect(await app.billing.price()).toBe("49,99 €");
  await app.buyFullTier();
  expect(mockStore.requests).toEqual([
    { type: "in-app", request: { apple: { sku: PRODUCT }, google: { skus: [PRODUCT] } } },
  ]);
  expect(mockServer.receipts).toEqual([RECEIPT]);
  expect([app.account.fullUnlocked, mockStore.finished]).toEqual([true, true]);
});

test.each([
  ["is out of reach", { faults: { "/entitlements/stores": { kind: "offline" } } }],
  ["cannot check this store", { stores: ["local"] }],
  ["knows of an earlier purchase", { user: { ...USER, fullUnlocked: true } }],
])("Buy takes no money when the server %s", async (_, server) => {
  Object.assign(mockServer, server);
  const app = launch();
  await app.buyFullTier();
  expect(mockStore.requests).toEqual([]);
  if (server.user) expect(app.account.fullUnlocked).toBe(true);
  else expect(app.purchase.message.text).toMatch("nothing was charged");
});

test.each(["a restart", "a minute"])("an unverified purchase is retried after %s", async (when) => {
  mockServer.faults["/entitlements/verify"] = { kind: "timeout" };
  let app = launch();
  await app.buyFullTier();
  expect(app.purchase.message.text).toMatch("Your purchase is safe");
  expect([app.account.fullUnlocked, mockStore.finished]).toEqual([false, false]);

  mockServer.faults = {};
  if (when === "a restart") app = launch();
  await settle(when === "a minute" ? 60_000 : 0);
  expect([app.account.fullUnlocked, mockStore.finished]).toEqual([true, true]);
  launch();
  await settle();
  expect(mockServer.receipts).toEqual([RECEIPT]);
});

test.each(["/me", "/entitlements/verify"])(
  "a late answer to %s undoes no sign-out",
  async (path) => {
    const app = launch();
    mockServer.whileAnswering = (asked) => asked === path && (app.account.user = null);
    await app.buyFullTier();
    expect(app.account).toEqual({ user: null, fullUnlocked: false });
    expect(mockStore.requests).toHaveLength(path === "/me" ? 0 : 1);
  },
);

test("a refused receipt changes nothing and says why", async () => {
  mockServer.faults["/entitlements/verify"] = { kind: "refused", status: 409, message: "Taken." };
  const app = launch();
  await app.buyFullTier();
  expect(app.purchase.message).toEqual({ text: "Taken.", tone: "danger" });
  expect([app.account.fullUnlocked, mockStore.finished]).toEqual([false, false]);
});

test("a pending payment unlocks when it goes through", async () => {
  if (Platform.OS === "ios") mockStore.error = { code: "deferred-payment" };
  else mockStore.next.purchaseState = "pending";
  const app = launch();
  await app.buyFullTier();
  expect(app.purchase.message.text).toMatch("waiting for the payment");
  expect(mockServer.receipts).toEqual([]);
  mockStore.deliver({ ...BOUGHT });
  await settle();
  expect(app.account.fullUnlocked).toBe(true);
});

test.each([
  [{ code: "user-cancelled", message: "Cancelled" }, undefined],
  [{ code: "service-error", message: "Card declined" }, "Card declined"],
])("the store's %j leaves the tier locked", async (error, text) => {
  mockStore.error = error;
  const app = launch();
  await app.buyFullTier();
  expect([app.account.fullUnlocked, app.purchase.message?.text]).toEqual([false, text]);
});

test.each(["restorePurchase", "buyFullTier"])("%s finds what is already owned", async (action) => {
  const app = launch();
  await app.restorePurchase();
  expect(app.purchase.message.text).toMatch("No earlier purchase");
  mockStore.purchases = [{ ...BOUGHT, isAcknowledgedAndroid: true }];
  mockStore.error = { code: "already-owned" };
  await app[action]();
  expect(mockServer.receipts).toEqual([RECEIPT]);
  expect(app.account.fullUnlocked).toBe(true);
});

test("what was said of one account is gone once it has signed out", async () => {
  const app = launch();
  await app.restorePurchase();
  expect(app.purchase.message.text).toMatch("No earlier purchase");
  app.account.user = null;
  await settle();
  expect(app.purchase.message).toBeNull();
});

test("a restored purchase is retried too, and the store's password is not asked for", async () => {
  mockStore.purchases = [{ ...BOUGHT, isAcknowledgedAndroid: true }];
  mockStore.finished = true;
  mockServer.faults["/entitlements/verify"] = { kind: "timeout" };
  const app = launch();
  await app.restorePurchase();
  expect(app.purchase.message.text).toMatch("keeps trying");
  mockServer.faults = {};
  await settle(60_000);
  expect([app.account.fullUnlocked, mockStore.passwordPrompts]).toEqual([true, 0]);
});

test("a purchase that comes as the call's result, with no event, unlocks", async () => {
  mockStore.isEventHeldBack = true;
  const app = launch();
  void app.buyFullTier();
  await settle();
  expect([app.account.fullUnlocked, app.purchase.busy]).toEqual([true, null]);
});

test("Buy says that an earlier payment is still pending", async () => {
  mockStore.purchases = [{ ...BOUGHT, purchaseState: "pending" }];
  mockStore.error = { code: "already-owned", message: "Item is already owned" };
  const app = launch();
  await app.buyFullTier();
  expect(app.purchase.message.text).toMatch("waiting for the payment");
});

test("a payment made while the app was away is found on return, but not by satellite", async () => {
  const app = launch();
  await settle();
  mockStore.purchases = [{ ...BOUGHT }];
  const { calls } = require("react-native").AppState.addEventListener.mock;
  for (const isBySatellite of [true, false]) {
    mockServer.isBySatellite = isBySatellite;
    calls.forEach(([, listener]) => listener("active"));
    await settle();
    expect(app.account.fullUnlocked).toBe(!isBySatellite);
  }
});
