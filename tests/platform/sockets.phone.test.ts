import { DeviceEventEmitter, NativeModules, Platform } from "react-native";

// The libraries' own JavaScript runs. Only their native modules are stood in for.
const calls = (...names) => Object.fromEntries(names.map((name) => [name, jest.fn()]));
const tcp = (NativeModules.TcpSockets = calls(
  "connect",
  "write",
  "destroy",
  "addListener",
  "removeListeners",
));
const udp = (NativeModules.UdpSockets = calls("createSocket", "bind", "addMembership", "close"));
const { openSocket } = require("@/platform/sockets");

const lastId = () => tcp.connect.mock.lastCall[0];
const emit = (name, fields = {}) => DeviceEventEmitter.emit(name, { id: lastId(), ...fields });
const textOf = (data) => String.fromCharCode(...data.mock.lastCall[0]);

function open(address) {
  const events = calls("opened", "data", "closed");
  return { events, socket: openSocket(address, events) };
}
const GATEWAY = { kind: "tcp", host: "192.168.4.1", port: 10110 };

beforeEach(() => jest.clearAllMocks());

test("TCP carries bytes both ways, and ends once", () => {
  const { events, socket } = open(GATEWAY);
  emit("connect", { connection: {} });
  socket.write("?WATCH");
  emit("data", { data: btoa("$GP") });
  emit("error", { error: "Connection reset" });
  emit("close");
  expect(events.opened).toHaveBeenCalledTimes(1);
  expect(tcp.write.mock.lastCall[1]).toBe(btoa("?WATCH"));
  expect(textOf(events.data)).toBe("$GP");
  expect(events.closed.mock.calls).toEqual([["The other end closed the connection."]]);
  expect(tcp.destroy).toHaveBeenCalledTimes(1);
});

test("Android falls back on Wi-Fi, and no socket is destroyed before it exists", () => {
  const listeners = DeviceEventEmitter.listenerCount("data");
  const { events } = open(GATEWAY);
  if (Platform.OS === "android") emit("error", { error: "failed to connect after 4000ms" });
  emit("error", { error: "Connection refused" });
  expect(tcp.connect.mock.calls.map((call) => call[3].interface)).toEqual(
    Platform.OS === "android" ? [undefined, "wifi"] : [undefined],
  );
  // A host beside the interface would tie every download to that Wi-Fi.
  expect(tcp.connect.mock.calls.filter(([, , , o]) => o.interface && o.host)).toEqual([]);
  expect(tcp.connect.mock.lastCall.slice(1, 3)).toEqual([GATEWAY.host, GATEWAY.port]);
  expect(events.closed.mock.calls).toEqual([[expect.stringMatching(/refused/)]]);
  expect(tcp.destroy).not.toHaveBeenCalled();
  expect(DeviceEventEmitter.listenerCount("data")).toBe(listeners);
});

test("a night without the boat's Wi-Fi leaves Android most of its 100 network requests", () => {
  let nowMs = Date.now();
  const clock = jest.spyOn(Date, "now").mockImplementation(() => nowMs);
  for (let minute = 0; minute < 12 * 60; minute++, nowMs += 60_000) {
    const { events } = open(GATEWAY);
    while (!events.closed.mock.lastCall) emit("error", { error: "Network is unreachable" });
  }
  clock.mockRestore();
  const requests = tcp.connect.mock.calls.filter((call) => call[3].interface).length;
  expect(requests).toBeLessThan(35);
  expect(requests > 20).toBe(Platform.OS === "android");
});

test("a socket closed while it connects is dropped when it opens", () => {
  const { events, socket } = open(GATEWAY);
  socket.close();
  emit("connect", { connection: {} });
  expect(tcp.destroy).toHaveBeenCalledTimes(1);
  expect(events.opened).not.toHaveBeenCalled();
});

test("UDP listens on the port", () => {
  const log = jest.spyOn(console, "log").mockImplementation(() => {});
  const { events, socket } = open({ kind: "udp", port: 2000 });
  const [id, port, address, , bound] = udp.bind.mock.lastCall;
  bound(null, { address, port });
  DeviceEventEmitter.emit(`udp-${id}-data`, { data: btoa("$II") });
  socket.close();
  log.mockRestore();
  expect([port, address, textOf(events.data)]).toEqual([2000, "0.0.0.0", "$II"]);
  expect(events.opened).toHaveBeenCalled();
  expect(udp.addMembership.mock.calls).toEqual(
    Platform.OS === "android" ? [[id, "224.0.0.1"]] : [],
  );
  expect(udp.close).toHaveBeenCalledTimes(1);
});
