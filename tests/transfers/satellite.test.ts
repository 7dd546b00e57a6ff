import { createHash } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import { signIn } from "@/account/store";
import { callApi } from "@/api/client";
import { listModels } from "@/api/forecasts";
import { backendLink } from "@/platform/backend";
import * as queue from "@/transfers/queue";
import { airtimeOf, airtimeQuestions, sizeObjection } from "@/transfers/satellite/airtime";
import { callTiming, hangUpUnit } from "@/transfers/satellite/call";
import { SATELLITE, startSatelliteLink } from "@/transfers/satellite/link";
import { satelliteCall, satelliteLink, unitSecret } from "@/transfers/satellite/store";
import { downloadForecast, forecastTransfers } from "@/weather/download/forecastTransfers";
import { orderForecast } from "@/weather/download/order";
import { deleteWeatherFile, weatherLibrary } from "@/weather/store";
import { message } from "@tests/support/grib";

const FILE = Buffer.from(message((lat) => lat / 10, { hour: 0 }));
const request = { bbox: [40, -10, 50, 0], model: "m", resolution: 1, step: 3, params: ["wind"] };
const order = { name: "Model", request };
let events, faults, unit, dialled, asked, allowed;

/** A stand-in for both the unit and the backend. */
const server = createServer(async (incoming, reply) => {
  const body = Buffer.concat(await incoming.toArray()).toString();
  if (incoming.url === "/sdk/sdk.php") return reply.end(unitReply(body));
  events.push("ask");
  asked = body && JSON.parse(body);
  const fault = faults.shift();
  const start = parseInt(incoming.headers.range?.slice(6) ?? "0");
  reply.writeHead(start ? 206 : 200, {
    "X-Forecast-Length": fault === "large" ? 50_001 : FILE.length,
    "X-Forecast-Sha256": createHash("sha256").update(FILE).digest("hex"),
    "X-Forecast-Run": "first",
    "Content-Range": `bytes ${start}-`,
  });
  if (fault === "quiet") return reply.write(FILE.subarray(start, start + 50));
  reply.end(FILE.subarray(start, fault === "cut" ? start + 50 : undefined));
});

function unitReply(body) {
  const state = /set state<\/name><value>(\d)/.exec(body)?.[1];
  if (state) events.push(state === "1" ? "dial" : "hang up");
  if (state === "1") [unit.status, dialled] = [unit.afterDial, body];
  if (state === "0" && !unit.stuck) unit.status = 0;
  const name = state ? "performTaskResponse" : "getStatusResponse";
  const status = `<status><name>Internet connection status</name><value>${unit.status}</value></status>`;
  const error = body.includes("<password>a&lt;b<") ? 0 : 1;
  const part = `<out><error>${error}</error><errorMessage>Bad login</errorMessage>${status}</out>`;
  return `<s:Envelope><s:Body><n:${name}>${part}</n:${name}></s:Body></s:Envelope>`;
}

const first = () => queue.transferQueue.transfers[0];
async function until(holds) {
  while (!holds()) await new Promise((resolve) => setTimeout(resolve, 2));
}
async function answer(agreed) {
  await until(() => airtimeQuestions.open[0]);
  airtimeQuestions.open[0].answer(agreed);
}
const send = (agreed = true) => Promise.all([orderForecast(order), answer(agreed)]);
const outcome = () =>
  until(() => !first() || first().state === "error").then(() => first()?.message);

beforeAll(async () => {
  await once(server.listen(0, "127.0.0.1"), "listening");
  const unitAddress = `127.0.0.1:${server.address().port}`;
  backendLink.origin = () => `http://${unitAddress}`;
  await startSatelliteLink(() => allowed);
  Object.assign(satelliteLink, { unitAddress, serverIp: "127.0.0.1", hotspot: "iridiumGo" });
  callTiming.pollMs = 1;
  await queue.startTransfers([forecastTransfers]);
});
beforeEach(() => {
  [events, faults, unit, allowed] = [[], [], { status: 0, afterDial: 4 }, true];
  Object.assign(SATELLITE, { retryMs: 1, stallMs: 5000 });
  Object.assign(satelliteLink, { on: true, rehearsing: false });
  unitSecret.password = "a<b";
});
afterEach(async () => {
  for (const { id } of queue.transferQueue.transfers) await queue.cancelTransfer(id);
  for (const { id } of weatherLibrary.files) await deleteWeatherFile(id);
});
afterAll(() => server.close().closeAllConnections());

test("airtime includes dialling and TLS, and the cap is 50,000 bytes", () => {
  expect([0, 20_000, 50_000].map((bytes) => airtimeOf(bytes).minutes)).toEqual([2, 3, 5]);
  expect(sizeObjection(50_000)).toBeUndefined();
  expect(sizeObjection(50_001)).toMatch("over the satellite link's 50 kB");
});

test("a call that is cut, then goes quiet, is redialled and resumes on the same run", async () => {
  faults = ["cut", "quiet"];
  SATELLITE.stallMs = 700;
  await send();
  expect(await outcome()).toBeUndefined();
  expect(events).toEqual(Array(3).fill(["dial", "ask", "hang up"]).flat());
  expect(asked).toMatchObject({ run: "first", bySatellite: true });
  expect(dialled).toMatch(/exceptions<\/name><value>127.0.0.1-all<.*forwarding<\/name><value>true/);
  expect(weatherLibrary.files).toMatchObject([{ source: "satellite" }]);
});

test("nothing else is called, and a declined request is not queued", async () => {
  await expect(callApi(listModels, {})).rejects.toThrow("weather files only");
  await expect(signIn()).rejects.toThrow("weather files only");
  await send(false);
  expect([first(), events]).toEqual([undefined, []]);
});

test("an error hangs up, and Retry warns again", async () => {
  faults = ["large"];
  await send();
  expect(await outcome()).toMatch("at most");
  await queue.resumeTransfer(first().id);
  await answer(false);
  expect(await outcome()).toMatch("no airtime");
  expect(events).toEqual(["dial", "ask", "hang up"]);
});

test.each([
  ["dialling", 1, () => events.includes("dial")],
  ["receiving", 4, () => first().receivedBytes > 0],
])("cancelling while %s hangs up", async (_, afterDial, reached) => {
  [faults, unit.afterDial] = [["quiet"], afterDial];
  await send();
  await until(reached);
  await queue.cancelTransfer(first().id);
  expect([events.at(-1), unit.status]).toEqual(["hang up", 0]);
});

test("a hang-up that the unit does not confirm is shown and stays owed", async () => {
  unit.stuck = true;
  await send();
  expect(await outcome()).toBeUndefined();
  expect([satelliteLink.owesHangUp, satelliteCall.hangUpProblem]).toEqual([
    true,
    "The unit reports a call.",
  ]);
  unit.stuck = false;
  await hangUpUnit();
  expect([satelliteLink.owesHangUp, satelliteCall.hangUpProblem]).toEqual([false, null]);
});

test.each([
  ["no sky", () => (unit.afterDial = 0), "could not connect"],
  ["a wrong password", () => (unitSecret.password = "x"), "Bad login"],
  ["the free tier", () => (allowed = false), "full tier"],
])("%s fails with its cause", async (_, arrange, cause) => {
  arrange();
  await send();
  expect(await outcome()).toMatch(cause);
  expect(events).not.toContain("ask");
});

test("Retry dials nothing when the whole file is on board already", async () => {
  jest.spyOn(forecastTransfers, "complete").mockRejectedValueOnce(new Error("The disk is full."));
  await send();
  expect(await outcome()).toBe("The disk is full.");
  await queue.resumeTransfer(first().id);
  expect(await outcome()).toBeUndefined();
  expect(events).toEqual(["dial", "ask", "hang up"]);
});

test("a rehearsal dials nothing", async () => {
  satelliteLink.rehearsing = true;
  await send();
  expect([await outcome(), events]).toEqual([undefined, ["ask"]]);
});

test("switching on stops an internet download, which then asks before it dials", async () => {
  [satelliteLink.on, faults] = [false, ["quiet"]];
  await downloadForecast(order);
  await until(() => first().receivedBytes > 0);
  satelliteLink.on = true;
  await until(() => airtimeQuestions.open[0]);
  expect([airtimeQuestions.open[0].bytes, events]).toEqual([FILE.length - 50, ["ask"]]);
  await answer(true);
  expect(await outcome()).toBeUndefined();
});
