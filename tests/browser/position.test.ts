import { spawn, spawnSync } from "node:child_process";
import { createSocket } from "node:dgram";
import { once } from "node:events";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import os from "node:os";
import path from "node:path";
import { describeBrowser, openApp } from "@tests/support/browser";
import { standInBoat } from "@tests/support/nmea";
import { boatIsAt, connectFeed, emitFixes, fixAt, shows, sourceShows } from "@tests/support/source";

const hasGpsfake = !spawnSync("gpsfake", ["-V"]).error;

async function freeUdpPort() {
  const probe = createSocket("udp4").bind(0, "127.0.0.1");
  await once(probe, "listening");
  const { port } = probe.address();
  await once(probe.close(), "close");
  return port;
}

describeBrowser("position sources", () => {
  test("UDP goes live, after a wrong port is explained", async () => {
    const app = await openApp({ device: "tablet" });
    await connectFeed(app, "UDP", 65536);
    await shows(app, "Enter a port from 1 to 65535.");
    const port = await freeUdpPort();
    await app.page.getByLabel("Port", { exact: true }).fill(String(port));
    await app.button("Connect").click();
    await app.button("Disconnect").waitFor();
    const sender = createSocket("udp4");
    const stop = emitFixes((text) => sender.send(text, port, "127.0.0.1"));
    try {
      await sourceShows(app, "Live");
      await boatIsAt(app, /50°\s?45\.0/);
    } finally {
      stop();
      sender.close();
    }
  });

  test("the internal GPS is left alone until Connect", async () => {
    const app = await openApp({ at: "/position", permissions: ["geolocation"] });
    await sourceShows(app, "Off");
    expect(await app.page.getByTestId("gps-state").count()).toBe(0);
    await app.button("Connect").click();
    await app.context.setGeolocation({ latitude: 50.75, longitude: -1.3 });
    await sourceShows(app, "Live");
    await shows(app, /^\d+ s ago$/);
    await app.screenshot("position-internal");
  });

  (hasGpsfake ? test : test.skip)("a real gpsd goes live", async () => {
    const folder = mkdtempSync(path.join(os.tmpdir(), "fairlead-gpsd-"));
    const log = path.join(folder, "boat.nmea");
    const lines = Array.from({ length: 600 }, (_, i) => fixAt(50.75, Date.now() + i * 1000));
    writeFileSync(log, lines.join(""));
    const spare = await standInBoat();
    const { port } = spare;
    await spare.close();
    // In a group of its own, so that its gpsd ends with it.
    const gpsfake = spawn("gpsfake", ["-q", "-1", "-c", "0.2", "-P", String(port), log], {
      detached: true,
      stdio: "ignore",
      env: { ...process.env, TMPDIR: folder },
    });
    try {
      const app = await openApp({ device: "tablet" });
      await connectFeed(app, "GPSD", port);
      await sourceShows(app, "Live");
      await shows(app, /"class":"TPV"/);
      await boatIsAt(app, /50°\s?45\.0/);
    } finally {
      process.kill(-gpsfake.pid, "SIGKILL");
      rmSync(folder, { recursive: true, force: true });
    }
  });
});
