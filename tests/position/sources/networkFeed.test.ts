import { choiceFaults } from "@/position/sources/address";
import { openNetworkFeed } from "@/position/sources/networkFeed";
import { rmc, sentence } from "@tests/support/nmea";

function rig(kind = "tcp", { answers = true } = {}) {
  let nowMs = 0;
  const sockets = [];
  const fixes = [];
  const feed = openNetworkFeed({
    address: { kind, host: "gateway", port: 10110 } as never,
    isGpsd: false,
    clock: () => nowMs,
    sink: { fix: (fix) => fixes.push(fix), reading() {}, line() {}, ais() {} },
    open(_address, events) {
      const socket = { events, atMs: nowMs, isNew: true, write() {}, close: jest.fn() };
      sockets.push(socket);
      return socket;
    },
  });
  const answer = () => {
    const socket = sockets.at(-1);
    if (answers && socket.isNew) socket.events.opened();
    socket.isNew = false;
  };
  answer();
  const send = (text) => sockets.at(-1).events.data(Buffer.from(text));
  const line = (text) => send(`${text.trim()}\r\n`);
  const report = (timeMs = nowMs) => rmc({ lat: 50, lon: -1, sogKn: 1, cogDeg: 9, timeMs });
  function pass(seconds, each = () => {}) {
    for (let i = 0; i < seconds; i++) {
      nowMs += 1000;
      each();
      feed.check();
      answer();
    }
    return feed.status().state;
  }
  const tries = () => sockets.map(({ atMs }) => atMs / 1000);
  return { feed, sockets, fixes, send, line, report, pass, tries };
}

const DEPTH = sentence("SDDPT,4.2,0.0");

test("an open but silent socket goes stale, then to error, and is retried every 10 s", () => {
  const { line, report, pass, tries, sockets } = rig();
  expect(pass(0)).toBe("connecting");
  line(report());
  expect([pass(10), pass(1), pass(49), pass(1), pass(25)]).toEqual([
    "live",
    "stale",
    "stale",
    "error",
    "error",
  ]);
  expect(tries()).toEqual([0, 61, 71, 81]);
  expect(sockets[0].close).toHaveBeenCalled();
  expect(pass(30, () => line(report()))).toBe("live");
  expect(tries()).toHaveLength(4);
});

test("a refusal is an error at once, with its cause", () => {
  const { feed, sockets, pass, tries } = rig("tcp", { answers: false });
  sockets[0].events.closed("Refused.");
  expect(feed.status()).toMatchObject({ state: "error", problem: "Refused." });
  pass(25);
  expect(tries()).toEqual([0, 10, 20]);
  expect(feed.status().problem).toMatch(/does not answer/);
});

test("a dropped connection keeps the fix's own timers, and is reopened before the error", () => {
  const { line, report, pass, sockets, tries } = rig();
  pass(30, () => line(report()));
  sockets[0].events.closed("Closed.");
  expect([pass(10), pass(1)]).toEqual(["live", "stale"]);
  expect(tries()).toEqual([0, 31]);
});

test("a frozen receiver does not come alive by reconnecting", () => {
  const { line, report, pass, fixes, tries } = rig();
  expect(pass(90, () => line(report(0)))).toBe("error");
  expect(tries().length).toBeGreaterThan(2);
  expect(fixes).toHaveLength(1);
});

test("instruments alone keep a feed up and call for the internal GPS until it has a fix", () => {
  const { feed, line, report, pass, tries } = rig();
  expect(pass(200, () => line(DEPTH))).toBe("live");
  expect(feed.status().lacksPosition).toBe(true);
  pass(2, () => line(report()));
  expect(feed.status().lacksPosition).toBe(false);
  expect(pass(200, () => line(DEPTH))).toBe("error");
  expect(feed.status().lacksPosition).toBe(true);
  expect(tries()).toEqual([0]);
});

test("a datagram needs no line end", () => {
  const { send, report, fixes } = rig("udp");
  send(report().trim());
  expect(fixes).toHaveLength(1);
});

test("ports are 1 to 65535, and a host stands alone", () => {
  const faults = (host, port) => choiceFaults({ kind: "tcp", host, port });
  for (const port of [1, 65535]) expect(faults("a", port).port).toBeUndefined();
  for (const port of [0, 65536, 1.5, undefined]) expect(faults("a", port).port).toMatch(/65535/);
  for (const host of [" 10.0.0.1 ", "boat.local", "::1"])
    expect(faults(host, 1).host).toBeUndefined();
  for (const host of ["", "10.0.0.1:2000", "tcp://a", "a b"])
    expect(faults(host, 1).host).toBeDefined();
});
