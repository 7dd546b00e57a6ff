import { openStart } from "@tests/support/startLine";

const FIXES = 21;

/** The median time from a fix's arrival at the page's socket to the frame that shows it. */
export async function fixToScreenMs() {
  const start = await openStart();
  await start.context.addInitScript(() => {
    window.WebSocket = class extends WebSocket {
      constructor(...args) {
        super(...args);
        this.addEventListener("message", (event) => (window.arrivedMs = event.timeStamp));
      }
    };
  });
  await start.pingLine();
  await start.page.reload();
  await start.reads("start-distance", /\d/);
  start.sail({ offM: 300, sogKn: 8 });
  const times = await start.page.getByTestId("start-distance").evaluate(
    (distance, count) =>
      new Promise((done) => {
        const times = [];
        new MutationObserver(() => {
          const { arrivedMs } = window;
          requestAnimationFrame(() => {
            if (times.push(performance.now() - arrivedMs) === count) done(times);
          });
        }).observe(distance, { characterData: true, childList: true, subtree: true });
      }),
    FIXES,
  );
  await start.close();
  return times.sort((a, b) => a - b)[FIXES >> 1];
}
