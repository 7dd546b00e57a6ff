import { rmc } from "@tests/support/nmea";

/** Opens the Position source sheet from the chart, fills it in and connects, all on loopback. */
export async function connectFeed(app, kind: "TCP" | "UDP" | "GPSD", port: number) {
  await app.button("Menu").click();
  await app.page
    .getByRole("button", { name: /^Position source/ })
    .last()
    .click();
  await app.page.getByRole("radio", { name: kind, exact: true }).click();
  if (kind !== "UDP") await app.page.getByLabel("Host", { exact: true }).fill("127.0.0.1");
  await app.page.getByLabel("Port", { exact: true }).fill(String(port));
  await app.button("Connect").click();
}

/** It leaves the sheet open. */
export const connectTcp = (app, port: number) => connectFeed(app, "TCP", port);

export function sourceShows(app, state: string) {
  return app.page.getByTestId("source-state").filter({ hasText: state }).waitFor();
}

export const fixAt = (lat, timeMs = Date.now()) =>
  `${rmc({ lat, lon: -1.3, sogKn: 6.2, cogDeg: 0, timeMs }).trim()}\r\n`;
export const shows = (app, text) => app.page.getByText(text).first().waitFor({ state: "attached" });

/** Reads the boat's position where a sailor does, in the unfolded data bar. */
export async function boatIsAt(app, latitude) {
  const bar = app.page.getByTestId("data-bar");
  if ((await bar.getAttribute("aria-expanded")) !== "true") await bar.click();
  await shows(app, latitude);
}

/** Sends a new fix twice a second until the returned function is called. */
export function emitFixes(send, lat = () => 50.75) {
  let timeMs = Date.now();
  const timer = setInterval(() => send(fixAt(lat(), (timeMs += 1000))), 500).unref();
  return () => clearInterval(timer);
}
