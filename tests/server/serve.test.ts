import { once } from "node:events";
import { existsSync } from "node:fs";
import { request } from "node:http";
import path from "node:path";
import { setTimeout } from "node:timers/promises";
import { postgresUrl, testDatabase } from "@tests/support/backend";
import { launch } from "@tests/support/launcher";
import { localHeaders, serve } from "@tests/support/serve";

test("production does not start without its settings", async () => {
  await expect(serve([])).rejects.toThrow(/Exit 1: .*production.*FAIRLEAD_PUBLIC_URL is not set/);
});

test("a server keeps its folder to itself, and finishes a request before it stops", async () => {
  const server = await serve(["--local"]);
  try {
    const second = serve(["--local"], { FAIRLEAD_DATA_DIR: server.dataDir });
    await expect(second).rejects.toThrow("is using the embedded database");
    const foreign = await fetch(`${server.api}/health`, { headers: { Origin: "http://a.test" } });
    expect(foreign.status).toBe(403);

    const headers = { "Content-Type": "application/json", Expect: "100-continue" };
    const slow = request(`${server.api}/session/local`, { method: "POST", headers });
    await once(slow, "continue");
    const stopped = server.stop();
    await setTimeout(200);
    const [reply] = await once(slow.end('{"platformLabel":"Test"}'), "response");
    expect([reply.resume().statusCode, await stopped]).toEqual([200, 0]);
  } finally {
    await server.stop();
  }
});

test("the launcher describes every endpoint, and starts no database until it is needed", async () => {
  const launcher = await launch({ env: { FAIRLEAD_WEB_DIR: path.resolve("public") } });
  try {
    const { paths } = await (await fetch(`${launcher.url}/api/openapi.json`)).json();
    expect(Object.keys(paths)).toEqual(expect.arrayContaining(["/me", "/grib/request"]));
    expect(existsSync(path.join(launcher.dataFolder, "database"))).toBe(false);
    expect((await fetch(`${launcher.url}/api/health`)).status).toBe(200);
    expect(existsSync(path.join(launcher.dataFolder, "database"))).toBe(true);
    // It closes the database and exits, and is not killed by the signal.
    expect(await launcher.stop()).toBe(0);
  } finally {
    await launcher.stop();
  }
});

// PGlite belongs to one process, so this has no meaning there.
if (postgresUrl) {
  test("two servers that start at once share accounts and rate limits", async () => {
    const database = await testDatabase();
    const start = () => serve(["--local"], { DATABASE_URL: database.url });
    const servers = await Promise.all([start(), start()]);
    try {
      const headers = await localHeaders(servers[0].api);
      const statuses = [];
      for (let i = 0; i < 302; i++) {
        const reply = await fetch(`${servers[i % 2].api}/me`, { headers });
        await reply.text();
        statuses.push(reply.status);
      }
      expect(statuses).toEqual([...Array(300).fill(200), 429, 429]);
    } finally {
      await Promise.all(servers.map((server) => server.stop()));
      await database.drop();
    }
  });
}
