import { namePayload, positionPayload, vdm } from "@tests/support/ais";
import { chartSettled, viewChart } from "@tests/support/chart";
import { rmc, standInBoat } from "@tests/support/nmea";
import { connectTcp } from "@tests/support/source";

import { travel } from "@/geo/sphere";

export const HERE = { lat: 50, lon: -4 };
const TARGETS = 2000;
/** Each target reports every 10 s, as a ship under way does. */
const ROUND_S = 10;

export function reportOf(i: number, second: number, count = TARGETS): string {
  const ship = { mmsi: 235_000_000 + i, sogKn: 2 + (i % 17), cogDeg: (i * 71) % 360 };
  const start = travel(HERE, i * 137.5, 18_000 * Math.sqrt((i + 1) / count));
  const at = travel(start, ship.cogDeg, (ship.sogKn * 1852 * second) / 3600);
  const name = second < 3 * ROUND_S ? vdm(namePayload(ship.mmsi, `VESSEL ${i}`)) : "";
  return vdm(positionPayload({ ...ship, ...at })) + name;
}

/** Runs the work with 2,000 moving targets on the chart, fed over TCP. */
export async function amongTargets<T>(app, work: () => Promise<T>): Promise<T> {
  const boat = await standInBoat();
  let second = 0;
  const ticker = setInterval(() => {
    let text = rmc({ ...travel(HERE, 0, second * 3.087), sogKn: 6 });
    for (let i = second % ROUND_S; i < TARGETS; i += ROUND_S) text += reportOf(i, second);
    boat.send(text);
    second++;
  }, 1000);
  try {
    await connectTcp(app, boat.port);
    await viewChart(app, HERE, 10);
    await app.page.waitForTimeout((ROUND_S + 2) * 1000);
    await chartSettled(app);
    return await work();
  } finally {
    clearInterval(ticker);
    await boat.close();
  }
}
