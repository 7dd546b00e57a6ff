import { createSocket } from "node:dgram";
import { once } from "node:events";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { printLogSummary, replayLog } from "@/cli/nmea";
import { namePayload, positionPayload, vdm } from "@tests/support/ais";
import { rmc } from "@tests/support/nmea";

const folder = mkdtempSync(path.join(tmpdir(), "fairlead-nmea-"));
const file = path.join(folder, "boat.nmea");
afterAll(() => rmSync(folder, { recursive: true }));

test("a replay over UDP sends each line as a datagram", async () => {
  const lines = [0, 1000].map((timeMs) => rmc({ lat: 50, lon: -4, timeMs }));
  writeFileSync(file, lines.join(""));
  const socket = createSocket("udp4");
  const heard = [];
  socket.on("message", (packet) => heard.push(`${packet}`));
  await once(socket.bind(0, "127.0.0.1"), "listening");
  await replayLog(file, { udp: socket.address().port, speed: 100 });
  while (heard.length < lines.length) await once(socket, "message");
  socket.close();
  expect(heard).toEqual(lines);
});

test("a file with no sentences is refused by name", async () => {
  writeFileSync(file, "Dear diary");
  await expect(replayLog(file, { tcp: 1, speed: 1 })).rejects.toThrow(/boat.nmea: .*no NMEA/);
});

test("a summary gives each target at its last position", async () => {
  const reports = [50, 51].map((lat) => positionPayload({ mmsi: 1, lat, lon: -4 }));
  writeFileSync(file, [...reports, namePayload(2, "TERN")].map(vdm).join(""));
  const log = jest.spyOn(process.stdout, "write").mockImplementation(() => true);
  await printLogSummary(file, { json: true });
  const { targets } = JSON.parse(log.mock.lastCall[0]);
  log.mockRestore();
  expect(targets).toEqual([
    { mmsi: "000000001", name: null, lat: 51, lon: -4 },
    { mmsi: "000000002", name: "TERN", lat: null, lon: null },
  ]);
});
