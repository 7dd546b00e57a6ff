import { once } from "node:events";
import { createServer } from "node:http";
import { WebSocket } from "ws";
import { relayUpgrades } from "@/server/launcher/relay";
import { standInBoat } from "@tests/support/nmea";

let server, boat, own;
beforeAll(async () => {
  boat = await standInBoat();
  server = createServer().on("upgrade", relayUpgrades("secret")).listen(0, "127.0.0.1");
  await once(server, "listening");
  own = `127.0.0.1:${server.address().port}`;
});
afterAll(() => Promise.all([boat.close(), server.close()]));

function dial(query = {}, headers: object = { origin: `http://${own}` }) {
  const search = { token: "secret", kind: "tcp", host: "127.0.0.1", port: boat.port, ...query };
  return new WebSocket(`ws://${own}/api/relay?${new URLSearchParams(search)}`, {
    headers,
  } as never);
}
const refusal = async (socket) => (await once(socket, "error"))[0].message;

test("it opens a feed for the launcher's own page", async () => {
  const page = dial();
  expect(JSON.parse((await once(page, "message"))[0])).toEqual({ event: "opened" });
  page.close();
});

test("it wants the token, a loopback Host and its own Origin", async () => {
  expect(await refusal(dial({ token: "terces" }))).toMatch("403");
  expect(await refusal(dial({ token: "" }))).toMatch("403");
  expect(await refusal(dial({}, {}))).toMatch("403");
  expect(await refusal(dial({}, { origin: "http://other.test" }))).toMatch("403");
  expect(await refusal(dial({}, { host: "other.test", origin: "http://other.test" }))).toMatch(
    "403",
  );
});

test.each([{ port: 0 }, { port: 65536 }, { kind: "file" }])("it refuses %j", async (query) => {
  expect(await refusal(dial(query))).toMatch("400");
});
