import { describeBrowser, openApp } from "@tests/support/browser";
import { chartSettled, savedCamera, screenPointOf, viewChart } from "@tests/support/chart";

const SOLENT = { lat: 50.77, lon: -1.3 };

describeBrowser("the chart", () => {
  test("follows a drag, the wheel and a double tap, and is where it was left after a reload", async () => {
    const app = await openApp();
    const { mouse } = app.page;
    await viewChart(app, SOLENT, 9);

    await mouse.move(200, 400);
    await mouse.down();
    await mouse.move(100, 300, { steps: 20 });
    await app.page.waitForTimeout(300);
    await mouse.move(100, 301);
    await mouse.up();
    const dragged = await screenPointOf(app, SOLENT);
    expect(dragged.x).toBeLessThan(195 - 80);
    expect(dragged.y).toBeLessThan(422 - 80);

    await mouse.move(dragged.x, dragged.y);
    await mouse.wheel(0, -240);
    const zoomed = await screenPointOf(app, SOLENT);
    expect(Math.hypot(zoomed.x - dragged.x, zoomed.y - dragged.y)).toBeLessThan(2);
    expect((await savedCamera(app)).zoom).toBeCloseTo(10);

    await mouse.dblclick(200, 400);
    await chartSettled(app);
    const left = await savedCamera(app);
    expect(left.zoom).toBeCloseTo(11);

    await app.page.goto("/");
    await chartSettled(app);
    expect(await savedCamera(app)).toEqual(left);
  });

  test("a fling carries on past the finger, and over 180°", async () => {
    const app = await openApp();
    await viewChart(app, { lat: -17, lon: 179.5 }, 7);
    // The events carry their own times, so the finger's speed does not depend on the machine's.
    const input = await app.context.newCDPSession(app.page);
    const startS = Date.now() / 1000;
    for (let step = 0; step <= 11; step++) {
      await input.send("Input.dispatchMouseEvent", {
        type: step === 0 ? "mousePressed" : step <= 10 ? "mouseMoved" : "mouseReleased",
        x: 340 - 20 * Math.min(step, 10),
        y: 400,
        button: "left",
        buttons: step <= 10 ? 1 : 0,
        timestamp: startS + step * 0.016,
      });
    }
    await chartSettled(app);
    // The drag alone is 2.2° at this zoom.
    const lon = ((await savedCamera(app)).x - 0.5) * 360;
    expect(lon).toBeGreaterThan(-177);
    expect(lon).toBeLessThan(-160);
  });

  test("two fingers zoom", async () => {
    const app = await openApp({ hasTouch: true });
    await viewChart(app, SOLENT, 8);
    const touch = await app.context.newCDPSession(app.page);
    const fingers = (type, gap) =>
      touch.send("Input.dispatchTouchEvent", {
        type,
        touchPoints: gap ? [-1, 1].map((side, id) => ({ id, x: 195, y: 400 + side * gap })) : [],
      });
    await fingers("touchStart", 40);
    for (let gap = 50; gap <= 200; gap += 10) await fingers("touchMove", gap);
    await fingers("touchEnd", 0);
    await chartSettled(app);
    expect((await savedCamera(app)).zoom).toBeGreaterThan(9.5);
  });

  test("warns when the base map is too close, and draws no frames while still", async () => {
    const app = await openApp();
    const warning = app.page.getByText("Base map: no depths or rocks");
    await viewChart(app, SOLENT, 11);
    expect(await warning.count()).toBe(0);
    await app.button("Zoom in").click();
    await warning.waitFor();

    await chartSettled(app);
    const clears = await app.page.evaluate(async () => {
      let count = 0;
      WebGL2RenderingContext.prototype.clear = () => void count++;
      await new Promise((resolve) => setTimeout(resolve, 1000));
      return count;
    });
    expect(clears).toBe(0);
  });
});
