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
