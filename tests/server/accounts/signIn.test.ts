import { hash } from "node:crypto";
import { once } from "node:events";
import { text } from "node:stream/consumers";
import { sql } from "drizzle-orm";
import { SMTPServer } from "smtp-server";
import { OAUTH } from "@/api/account";
import { accountsModule } from "@/server/accounts/module";
import { devices } from "@/server/accounts/tables";
import { MAIL_ENV, tokenFor } from "@tests/support/account";
import { testBackend } from "@tests/support/backend";

const VERIFIER = "v".repeat(64);
const CLIENT = { client_id: OAUTH.clientId, redirect_uri: OAUTH.phoneRedirect };
const FORM = { "Content-Type": "application/x-www-form-urlencoded" };
const inbox = [];
let smtp, backend;

beforeAll(async () => {
  smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _, done) =>
      done(address.startsWith("gone") ? new Error("No such user") : null),
    async onData(stream, { envelope }, done) {
      inbox.push({ to: envelope.rcptTo.map((each) => each.address), body: await text(stream) });
      done();
    },
  });
  await once(smtp.listen(0, "127.0.0.1"), "listening");
  const FAIRLEAD_SMTP_URL = `smtp://127.0.0.1:${smtp.server.address().port}`;
  const env = { ...MAIL_ENV, FAIRLEAD_SMTP_URL, FAIRLEAD_RATE_FACTOR: "10" };
  backend = await testBackend({ mode: "production", env, modules: [accountsModule] });
});
afterAll(() => Promise.all([backend.close(), new Promise((done) => smtp.close(done))]));

const lastCode = () => /code is (\d{8})/.exec(inbox.at(-1).body)[1];
const form = (fields) => String(new URLSearchParams(fields));
const me = (token) => backend.request("/me", { token });

/** A browser at the start of a sign-in. */
async function begin(changes = {}, cookies = new Map()) {
  async function visit(address, fields?) {
    const { pathname, search } = new URL(address, backend.url);
    const headers = { ...FORM, cookie: [...cookies.values()].join("; "), accept: "text/html" };
    const response = await backend.request(pathname.slice("/api".length) + search, {
      headers,
      body: fields && form(fields),
    });
    for (const line of response.headers.getSetCookie())
      cookies.set(line.split("=")[0], line.split(";")[0]);
    return {
      status: response.status,
      next: response.headers.get("location"),
      html: await response.text(),
    };
  }
  const challenge = {
    code_challenge: hash("sha256", VERIFIER, "base64url"),
    code_challenge_method: "S256",
  };
  const query = form({
    ...CLIENT,
    ...challenge,
    response_type: "code",
    scope: "openid",
    ...changes,
  });
  const start = await visit(`/api${OAUTH.authorizePath}?${query}`);
  return { start, visit, cookies, submit: (fields) => visit(start.next, fields) };
}

async function authorizationCode(email, cookies?) {
  const browser = await begin({}, cookies);
  await browser.submit({ email });
  const { next } = await browser.submit({ code: lastCode().replace(/^..../, "$& ") });
  expect(next).toMatch(/^https:\/\/fairlead\.test\/api\/oauth\/authorize\//);
  const end = await browser.visit(next);
  expect(end.next).toMatch(/^fairlead:\/\/signed-in\?code=/);
  return new URL(end.next).searchParams.get("code");
}

const exchange = (code, code_verifier = VERIFIER) =>
  backend.request(OAUTH.tokenPath, {
    headers: FORM,
    body: form({ ...CLIENT, grant_type: "authorization_code", code, code_verifier }),
  });
const trade = (accessToken) =>
  backend.request("/session", { body: { accessToken, platformLabel: "iPhone" } });

async function signIn(email, cookies?) {
  const { access_token } = await (await exchange(await authorizationCode(email, cookies))).json();
  return { ...(await (await trade(access_token)).json()), accessToken: access_token };
}

test("a mailed code signs in, and neither the database nor the log holds the token", async () => {
  const { token, user, accessToken } = await signIn(" Skipper@Example.org ");
  expect(inbox.at(-1).to).toEqual(["skipper@example.org"]);
  expect(await (await me(token)).json()).toEqual({
    id: user.id,
    email: "skipper@example.org",
    fullUnlocked: false,
    unlockedAt: null,
  });
  const kept = JSON.stringify([await backend.db.select().from(devices), backend.logs]);
  for (const secret of [token, accessToken, lastCode()]) expect(kept).not.toContain(secret);
  expect((await trade(accessToken)).status).toBe(401);
  expect((await signIn("skipper@example.org")).user.id).toBe(user.id);
});

test("one browser can sign in to one account and then another", async () => {
  const cookies = new Map();
  await signIn("one@example.org", cookies);
  expect((await signIn("two@example.org", cookies)).user.email).toBe("two@example.org");
});

test("an authorization code needs its verifier and works once", async () => {
  expect((await exchange(await authorizationCode("pkce@example.org"), "w".repeat(64))).status).toBe(
    400,
  );
  const code = await authorizationCode("pkce@example.org");
  const replies = await Promise.all([exchange(code), exchange(code)]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 400]);
});

test("a sign-in needs PKCE, a known return address and its own browser", async () => {
  expect((await begin({ code_challenge: "", code_challenge_method: "" })).start.next).toContain(
    "error=invalid_request",
  );
  expect((await begin({ redirect_uri: "https://elsewhere.test/" })).start).toMatchObject({
    status: 400,
    next: null,
  });
  expect((await begin({ state: "\0" })).start.status).toBe(400);
  const browser = await begin();
  browser.cookies.clear();
  expect((await browser.submit({ email: "a@example.org" })).html).toContain("has ended");
});

test("a code dies after five tries, or after 15 minutes", async () => {
  const { submit } = await begin();
  expect((await submit({ email: "tries@example.org" })).html).not.toContain(lastCode());
  for (let tries = 0; tries < 4; tries++)
    expect((await submit({ code: "1" })).html).toContain("is wrong");
  await submit({ code: "1" });
  expect((await submit({ code: lastCode() })).html).toContain("too many tries");

  await submit({ email: "tries@example.org" });
  await backend.db.execute(sql`update sign_in_codes set sent_at = sent_at - interval '16 minutes'`);
  expect((await submit({ code: lastCode() })).html).toContain("has expired");
});

test("an address gets five codes an hour", async () => {
  const { submit } = await begin();
  const statuses = [];
  for (let asked = 0; asked < 6; asked++)
    statuses.push((await submit({ email: "many@example.org" })).status);
  expect(statuses).toEqual([200, 200, 200, 200, 200, 429]);
});

test("a bad address is kept as text and mails nothing, and a failed mail is told", async () => {
  const { submit } = await begin({ theme: "</style><b>" });
  const before = inbox.length;
  for (const email of [
    '"><b>@example.org',
    "a@example.org\r\nBcc: b@example.org",
    "a@example.org,b@example.org",
  ]) {
    const { status, html } = await submit({ email });
    expect(status).toBe(400);
    expect(html).not.toContain("<b>");
  }
  expect((await submit({ email: "gone@example.org" })).html).toContain("could not be sent");
  expect(inbox).toHaveLength(before);
});

test("a token works after 90 idle days, and the device is seen again", async () => {
  const token = await tokenFor(backend, "ocean@example.org", { full: true });
  await backend.db.execute(sql`update devices set last_seen = now() - interval '91 days'`);
  expect(await (await me(token)).json()).toMatchObject({
    fullUnlocked: true,
    unlockedAt: expect.any(String),
  });
  const [device] = (await (await backend.request("/devices", { token })).json()).devices;
  expect(Date.now() - Date.parse(device.lastSeen)).toBeLessThan(60_000);
});

test("signing out and removing end one device, and deleting ends them all", async () => {
  const [first, second, third, fourth] = await Promise.all(
    [1, 2, 3, 4].map(() => tokenFor(backend, "crew@example.org")),
  );
  const stranger = await tokenFor(backend, "stranger@example.org");
  const remove = (route, token) => backend.request(route, { method: "DELETE", token });
  const statuses = () =>
    Promise.all(
      [first, second, third, fourth, stranger].map(async (token) => (await me(token)).status),
    );
  const listed = (await (await backend.request("/devices", { token: second })).json()).devices;
  const route = `/devices/${listed.find((device) => device.current).id}`;

  await remove("/session", first);
  await remove(route, stranger);
  expect(await statuses()).toEqual([401, 200, 200, 200, 200]);
  await remove(route, third);
  expect(await statuses()).toEqual([401, 401, 200, 200, 200]);
  await remove("/me", third);
  expect(await statuses()).toEqual([401, 401, 401, 401, 200]);
});

test("production has no local sign-in, and does not start without mail", async () => {
  expect(
    (await backend.request("/session/local", { body: { platformLabel: "iPad" } })).status,
  ).toBe(404);
  await expect(testBackend({ mode: "production", modules: [accountsModule] })).rejects.toThrow(
    "FAIRLEAD_SMTP_URL is not set",
  );
});
