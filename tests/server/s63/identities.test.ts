import { userPermit } from "@/charts/s63/scheme/userPermit";
import { readSettings } from "@/server/core/settings";
import { s63Module } from "@/server/s63/module";
import { hwIds, registerHwId } from "@/server/s63/register";
import { MAIL_ENV, tokenFor } from "@tests/support/account";
import { testBackend } from "@tests/support/backend";

const MAKER = { FAIRLEAD_S63_M_ID: "01", FAIRLEAD_S63_M_KEY: "98765" };
const issue = (backend, token?) => backend.request("/s63/identities", { method: "POST", token });
const testIdentity = async (backend) =>
  (await (await backend.request("/s63/test-identity")).json()).identity;

describe("in production", () => {
  let backend;
  beforeAll(async () => {
    backend = await testBackend({ mode: "production", env: { ...MAIL_ENV, ...MAKER } });
  });
  afterAll(() => backend?.close());

  test("only a full-tier account gets an identity, and never the test one", async () => {
    expect((await issue(backend)).status).toBe(401);
    expect((await issue(backend, await tokenFor(backend, "free@example.org"))).status).toBe(403);
    expect(await testIdentity(backend)).toBeNull();
  });

  test("each is new, stays registered after its account, and is not logged", async () => {
    const token = await tokenFor(backend, "full@example.org", { full: true });
    const first = await (await issue(backend, token)).json();
    const second = await (await issue(backend, token)).json();
    expect(first).toEqual({ hwId: first.hwId, userPermit: userPermit(first.hwId, "98765", "01") });
    expect(second.hwId).not.toBe(first.hwId);
    await backend.request("/me", { token, method: "DELETE" });
    expect(await backend.db.select().from(hwIds)).toContainEqual(
      expect.objectContaining({ hwId: first.hwId, userId: null }),
    );
    expect(backend.logs.join()).not.toMatch(new RegExp(`"(${first.hwId}|98765)"`));
  });

  test("a taken or published HW_ID is drawn again", async () => {
    const token = await tokenFor(backend, "draws@example.org");
    const { id } = await (await backend.request("/me", { token })).json();
    const draws = ["ABCDE", "ABCDE", "12345", "12348", "00001"];
    expect(await registerHwId(backend.db, id, () => draws.shift())).toBe("ABCDE");
    expect(await registerHwId(backend.db, id, () => draws.shift())).toBe("00001");
    await expect(registerHwId(backend.db, id, () => "ABCDE")).rejects.toThrow(/run out/);
  });
});

test("without a manufacturer, production says what is missing", async () => {
  const backend = await testBackend({ mode: "production", env: MAIL_ENV });
  try {
    const reply = await issue(backend, await tokenFor(backend, "a@example.org", { full: true }));
    expect([reply.status, (await reply.json()).error]).toEqual([503, expect.stringMatching(/IHO/)]);
  } finally {
    await backend.close();
  }
});

test.each([
  [{ FAIRLEAD_S63_M_ID: "01" }, /set together/],
  [{ ...MAKER, FAIRLEAD_S63_M_KEY: "9876" }, /M_KEY is wrong/],
  [{ ...MAKER, FAIRLEAD_S63_M_ID: "3031" }, /M_ID is wrong/],
])("the settings %j stop the server", (env, fault) => {
  expect(() => readSettings([s63Module], "production", env)).toThrow(fault);
});
