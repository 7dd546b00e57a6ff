import { sql } from "drizzle-orm";
import { z } from "zod";
import { apiFetch, callApi, configureApi } from "@/api/client";
import { endpoint } from "@/api/endpoint";
import { backendLink } from "@/platform/backend";
import { migrate } from "@/server/core/migrate";
import { serverModule } from "@/server/core/module";
import { postgresUrl, type TestBackend, testBackend } from "@tests/support/backend";

const text = z.object({ text: z.string() });
const get = (path, more = {}) =>
  endpoint({ method: "get", path, access: "anyone", reply: text, ...more });
const save = endpoint({
  method: "post",
  path: "/notes",
  access: "anyone",
  body: text,
  reply: text,
});
const echo = get("/echo/{text}", { params: text, query: z.object({ n: z.coerce.number().int() }) });
const paid = get("/paid", { access: "full" });
const rare = get("/rare", { access: "signedIn", rateLimit: { calls: 2, seconds: 60 } });
const [stuck, broken, portal] = [get("/stuck"), get("/broken"), get("/portal")];

const notes = serverModule({
  name: "notes",
  migrations: [{ name: "1", sql: "create table notes (text text); create index on notes (text)" }],
  start({ handle, db, authenticateWith }) {
    authenticateWith(async (id) =>
      id === "stale" ? undefined : { id, email: "", fullUnlocked: id === "paid" },
    );
    handle(save, async ({ body }) => {
      const saved: any = await db.execute(sql`insert into notes values (${body.text}) returning *`);
      return { ...saved.rows[0], undeclared: true };
    });
    handle(echo, ({ params }: any) => params);
    for (const one of [paid, rare]) handle(one, ({ user }: any) => ({ text: user.id }));
    handle(stuck, () => new Promise(() => {}));
    handle(broken, () => db.execute(sql`select * from nowhere where a = ${"hush"}`) as any);
    handle(portal, ({ c }) => c.html("<h1>Marina Wi-Fi</h1>", 401));
  },
});

let backend: TestBackend;
beforeAll(async () => (backend = await testBackend({ modules: [notes] })));
afterAll(() => backend.close());
beforeEach(() => {
  process.env.FAIRLEAD_SERVER_URL = backend.url;
  configureApi({ token: undefined, onUnauthorised: undefined, linkPolicy: undefined });
});

test("a database that a newer release migrated is refused", async () => {
  const session = { query: async () => ({ rows: [{ name: "notes/2" }] }), exec: jest.fn() };
  const migrating = migrate({ transaction: (work) => work(session) }, [notes]);
  await expect(migrating).rejects.toThrow("newer Fairlead (notes/2)");
  expect(session.exec).not.toHaveBeenCalledWith(notes.migrations[0].sql);
});

test("health and the description are public", async () => {
  expect(await (await backend.request("/health")).json()).toEqual({ status: "ok", mode: "local" });
  const { paths } = await (await backend.request("/openapi.json")).json();
  expect(paths["/paid"].get.security).toEqual([{ bearer: [] }]);
  expect(JSON.stringify(paths["/notes"].post.requestBody)).toContain('"required":["text"]');
});

test("text stays text in SQL and paths, and only declared fields are sent", async () => {
  const body = { text: "'); drop table notes; -- a/b?c#é" };
  expect(await (await apiFetch(save, { body })).json()).toEqual(body);
  expect(await callApi(echo, { params: body, query: { n: 1 } })).toEqual(body);
});

test.each([
  ["/notes", { body: { text: 1 } }, 400, "text"],
  ["/notes", { body: { text: "a\0" } }, 400, "text"],
  ["/notes", { body: "{" }, 400, "body"],
  ["/notes", { body: [] }, 400, "body"],
  ["/notes", { body: {}, headers: { "Content-Type": "text/plain" } }, 415, "content-type"],
  ["/notes", { body: { text: "a".repeat(65536) } }, 413, "body"],
  ["/echo/a?n=x", {}, 400, "n"],
  ["/paid", {}, 401, "authorization"],
  ["/paid", { token: "free" }, 403, undefined],
  ["/missing", {}, 404, undefined],
])("bad request %# to %s names its field", async (route, options, status, field) => {
  const response = await backend.request(route, options);
  expect([response.status, (await response.json()).field]).toEqual([status, field]);
});

test("limits count by account, and by an address that the caller cannot choose", async () => {
  const replies = [];
  for (const [i, token] of ["a", "a", "a", "b", "stale", "stale", "stale"].entries()) {
    const headers = { "X-Forwarded-For": `client-${i}` };
    replies.push(await backend.request("/rare", { token, headers }));
  }
  expect(replies.map((reply) => reply.status)).toEqual([200, 200, 429, 200, 401, 401, 429]);
  expect(Number(replies[2].headers.get("Retry-After"))).toBeGreaterThan(0);
});

test("a failure is logged without the request's secrets", async () => {
  const response = await backend.request("/broken?code=hush", { token: "hush" });
  expect(response.status).toBe(500);
  expect(await response.text()).not.toContain("nowhere");
  expect(JSON.parse(backend.logs.at(-1))).toMatchObject({ route: "/api/broken", status: 500 });
  expect(backend.logs.join()).toContain("does not exist");
  expect(backend.logs.join()).not.toContain("hush");
});

test("only the server's own 401 signs the user out", async () => {
  const onUnauthorised = jest.fn();
  configureApi({ token: () => "stale", onUnauthorised });
  const intercepted = { ...portal, access: "signedIn" as const };
  await expect(callApi(intercepted, {})).rejects.toMatchObject({ kind: "offline" });
  expect(onUnauthorised).not.toHaveBeenCalled();
  await expect(callApi(paid, {})).rejects.toMatchObject({ kind: "refused", status: 401 });
  expect(onUnauthorised).toHaveBeenCalledTimes(1);
});

test("a link that is only ever slow outwaits a call's own timeout", async () => {
  backendLink.leastTimeoutMs = 60_000;
  const body = { text: "late" };
  const call = callApi(save, { body }, { timeoutMs: 0 });
  delete backendLink.leastTimeoutMs;
  expect(await call).toEqual(body);
});

test("the client says why a call was not answered", async () => {
  await expect(callApi(stuck, {}, { timeoutMs: 50 })).rejects.toMatchObject({ kind: "timeout" });
  configureApi({ linkPolicy: () => "Not over satellite." });
  await expect(callApi(paid, {})).rejects.toThrow("Not over satellite.");
  delete process.env.FAIRLEAD_SERVER_URL;
  await expect(callApi(paid, {})).rejects.toThrow("no server address");
});

test("a reply that the timeout cuts short is a timeout, though Android hands over the part", async () => {
  const part = (signal) => new Promise((resolve) => (signal.onabort = () => resolve('{"te')));
  jest
    .spyOn(backendLink, "fetch")
    .mockImplementationOnce(
      async (_, { signal }) => ({ ok: true, text: () => part(signal) }) as any,
    );
  await expect(callApi(stuck, {}, { timeoutMs: 20 })).rejects.toMatchObject({ kind: "timeout" });
});

if (postgresUrl) {
  test("a database restart during a transaction fails that call and not the process", async () => {
    const cutShort = backend.db.transaction(async (tx) => {
      const { rows }: any = await tx.execute(sql`select pg_backend_pid() as pid`);
      await backend.db.execute(sql`select pg_terminate_backend(${rows[0].pid})`);
      await new Promise((resolve) => setTimeout(resolve, 200));
    });
    await expect(cutShort).rejects.toThrow();
    expect(backend.logs.join()).toContain("database connection lost");
    expect((await backend.request("/health")).status).toBe(200);
  });
}
