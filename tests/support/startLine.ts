import { moved } from "@/startline/engine/plane";
import { KNOTS_PER_MPS } from "@/units/measures";
import { openApp } from "@tests/support/browser";
import { rmc, standInBoat } from "@tests/support/nmea";
import { connectTcp, sourceShows } from "@tests/support/source";

const MID_LINE = { lat: 50.77, lon: -1.29 };
/** The default boat carries its antenna amidships. */
const ANTENNA_TO_BOW_M = 5;

/**
 * The start screen, fed over TCP by a boat that heads north to a line that runs east and west.
 * `sail` puts its bow `offM` behind the line at `atMs`, `eastM` from the middle.
 */
export async function openStart(options = {}) {
  const feed = await standInBoat();
  let leg = { eastM: 0, offM: 300, sogKn: 0, atMs: 0 };
  const send = () => {
    const { eastM, offM, sogKn, atMs } = leg;
    const behindM =
      offM + ANTENNA_TO_BOW_M - ((Date.now() - atMs) / 1000) * (sogKn / KNOTS_PER_MPS);
    feed.send(rmc({ ...moved(moved(MID_LINE, 90, eastM), 180, behindM), sogKn }));
  };
  const timer = setInterval(send, 500).unref();
  const app = await openApp({ tier: "full", ...options });
  app.context.on("close", () => (clearInterval(timer), feed.close()));
  await connectTcp(app, feed.port);
  await sourceShows(app, "Live");
  await app.page.goto("/startline");

  const start = {
    ...app,
    sail(next) {
      leg = { eastM: 0, sogKn: 0, atMs: Date.now(), ...next };
    },
    panel: (name) => app.page.getByRole("radio", { name, exact: true }).click(),
    reads: (id, text) =>
      app.page
        .getByTestId(id)
        .filter({ hasText: text instanceof RegExp ? text : new RegExp(`^${text}$`) })
        .waitFor(),
    async ping(end, eastM) {
      start.sail({ eastM, offM: 0, sogKn: 0.5 });
      await app.page.getByText(/^GPS /).waitFor();
      // Held on the line, so that a slow tap does not move the end.
      const hold = setInterval(() => start.sail({ eastM, offM: 0, sogKn: 0.5 }), 50);
      await app.page.waitForTimeout(1500);
      await app.button(`Ping ${end}`).click();
      clearInterval(hold);
    },
    async pingLine() {
      await start.ping("pin", -100);
      await start.ping("committee boat", 100);
      await app.page.getByRole("img", { name: "Line-up" }).waitFor();
    },
  };
  return start;
}
