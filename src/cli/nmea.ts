import { createSocket } from "node:dgram";
import { once } from "node:events";
import { createReadStream } from "node:fs";
import { readFile } from "node:fs/promises";
import { createServer } from "node:net";
import { pipeline } from "node:stream/promises";
import { setTimeout as sleep } from "node:timers/promises";

import { AisReceiver } from "@/ais/receiver";
import { InputError } from "@/bytes/errors";
import { aboutFile, columns, printResult } from "@/cli/output";
import { LogReader, type TimedLine, timedLines } from "@/position/nmea/log";
import { typeOf } from "@/position/nmea/sentences";
import { formatPosition } from "@/units/coordinates";

const LOOPBACK = "127.0.0.1";

export async function printLogSummary(file: string, options: { json?: boolean }): Promise<void> {
  const receiver = new AisReceiver();
  const summary = await aboutFile(file, async () => {
    const reader = new LogReader(({ fields }) => {
      if (fields && ["VDM", "VDO"].includes(typeOf(fields))) receiver.take(fields, 0);
    });
    for await (const bytes of createReadStream(file)) reader.push(bytes);
    return reader.finish();
  });
  const targets = [...receiver.stations.values()].map(({ mmsi, name, at }) => ({
    mmsi,
    name: name ?? null,
    lat: at?.lat ?? null,
    lon: at?.lon ?? null,
  }));
  const fixCounts = Object.entries(summary.fixes).map(([type, count]) => `${count} ${type}`);
  printResult(options, { ...summary, targets }, () =>
    columns([
      ["Valid sentences", `${summary.valid}`],
      ["Bad checksum", `${summary.badChecksum}`],
      ["No checksum", `${summary.noChecksum}`],
      ["Recovered from damage", `${summary.recovered}`],
      ["Other lines", `${summary.other}`],
      ["Positions", fixCounts.join(", ")],
      ["AIS targets", `${targets.length}`],
      ["Last fix", summary.lastFix ? formatPosition(summary.lastFix) : "none"],
    ]),
  );
}

export async function replayLog(
  file: string,
  { tcp, udp, speed }: { tcp?: number; udp?: number; speed: number },
): Promise<void> {
  const port = tcp ?? udp;
  if (!port) throw new InputError("Say where to play the log, with --tcp=PORT or --udp=PORT.");
  const lines = await aboutFile(file, async () => timedLines(await readFile(file)));
  const play = () => paced(lines, speed);
  await aboutFile(`port ${port}`, () => (tcp ? serveTcp(port, play) : sendUdp(port, play())));
}

async function* paced(lines: TimedLine[], speed: number): AsyncGenerator<Buffer> {
  const startMs = performance.now();
  for (const { text, atMs } of lines) {
    const waitMs = startMs + atMs / speed - performance.now();
    if (waitMs > 0) await sleep(waitMs);
    yield Buffer.from(`${text}\r\n`, "latin1");
  }
}

async function serveTcp(port: number, play: () => AsyncIterable<Buffer>) {
  const server = createServer({ noDelay: true }, (socket) => {
    // A client may leave at any time, which is no fault.
    pipeline(play(), socket.resume()).catch(() => socket.destroy());
  });
  await once(server.listen(port, LOOPBACK), "listening");
  console.log(`Serving the log on TCP ${LOOPBACK}:${port}. Press Ctrl+C to stop.`);
}

async function sendUdp(port: number, packets: AsyncIterable<Buffer>) {
  const socket = createSocket("udp4");
  console.log(`Sending the log to UDP ${LOOPBACK}:${port}.`);
  try {
    await once(socket.bind(0, LOOPBACK), "listening");
    for await (const packet of packets) {
      await new Promise((sent, failed) =>
        socket.send(packet, port, LOOPBACK, (error) => (error ? failed(error) : sent(null))),
      );
    }
  } finally {
    socket.close();
  }
}
