import { once } from "node:events";
import { createServer } from "node:net";

/** A whole line, with checksum and line end, from a body such as "IIHDT,90,T". */
export function sentence(body) {
  const sum = [...body].reduce((xor, letter) => xor ^ letter.charCodeAt(0), 0);
  const start = /^..VD[MO],/.test(body) ? "!" : "$";
  return `${start}${body}*${sum.toString(16).toUpperCase().padStart(2, "0")}\r\n`;
}

function arc(deg, width, letters) {
  const minutes = Math.round(Math.abs(deg) * 60e5) / 1e5;
  const whole = String(Math.floor(minutes / 60)).padStart(width, "0");
  return `${whole}${(minutes % 60).toFixed(5).padStart(8, "0")},${letters[deg < 0 ? 1 : 0]}`;
}

export function rmc({ lat, lon, sogKn = 0, cogDeg = 0, timeMs = Date.now(), talker = "GP" }) {
  const [year, month, day, ...clock] = new Date(timeMs).toISOString().slice(2, -1).split(/[-T:]/);
  const place = `${arc(lat, 2, "NS")},${arc(lon, 3, "EW")}`;
  const motion = `${sogKn.toFixed(2)},${cogDeg.toFixed(1)}`;
  return sentence(`${talker}RMC,${clock.join("")},A,${place},${motion},${day}${month}${year},,,A`);
}

/** A TCP server on loopback. `send` writes to whoever is connected at that moment. */
export async function standInBoat() {
  const clients = new Set();
  const server = createServer((socket) => {
    clients.add(socket);
    socket.on("close", () => clients.delete(socket)).on("error", () => socket.destroy());
    socket.resume();
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  return {
    port: server.address().port,
    clientCount: () => clients.size,
    send: (text) => clients.forEach((socket) => socket.write(text)),
    close() {
      clients.forEach((socket) => socket.destroy());
      return new Promise((resolve) => server.close(resolve));
    },
  };
}

/** A decoder with everything that it has found so far. */
export function listenTo(makeDecoder) {
  const heard = { fixes: [], readings: {}, lines: [], ais: [] };
  const decoder = makeDecoder({
    fix: (fix) => heard.fixes.push(fix),
    reading: (name, value) => (heard.readings[name] = value),
    line: (text, accepted) => heard.lines.push([text, accepted]),
    ais: (message) => heard.ais.push(message),
  });
  function send(data, nowMs = 0) {
    decoder.push(typeof data === "string" ? Buffer.from(data, "latin1") : data, nowMs);
    return heard;
  }
  return { ...heard, send };
}
