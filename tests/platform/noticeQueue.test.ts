import { batteryHindrances, phoneHindrances } from "@/platform/hindrances";
import { noticeQueue } from "@/platform/noticeQueue";

const words = { title: "No fix", message: "Look outside" };

function setUp(waiting = new Map()) {
  const post = jest.fn(async (id, notice) => void waiting.set(id, notice));
  const withdraw = async (id) => void waiting.delete(id);
  const queue = noticeQueue("q", { count: 3, everyMs: 20_000 }, { post, withdraw });
  const seconds = () => [...waiting.values()].map((n) => n.timeMs / 1000).sort((a, b) => a - b);
  return { queue, post, waiting, seconds };
}

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

test("an hour of postponements leaves nothing early, at about one call each", async () => {
  const { queue, post, seconds } = setUp();
  for (let s = 0; s <= 3600; s++) {
    jest.setSystemTime(s * 1000);
    await queue.set({ timeMs: (s + 60) * 1000, ...words });
    expect(seconds()[0]).toBe(s + 60);
  }
  expect(seconds()).toEqual([3660, 3680, 3700, 3720]);
  expect(post.mock.calls.length).toBeLessThan(3600 * 1.1);
});

test("topping up adds repeats, and spares one that is about to be delivered", async () => {
  const { queue, seconds } = setUp();
  await queue.set({ timeMs: 0, ...words });
  jest.setSystemTime(19_500);
  await queue.topUp();
  expect(seconds()).toEqual([0, 20, 40, 60, 80]);
});

test("clearing wins over a posting under way, and takes what an earlier run left", async () => {
  const earlier = setUp();
  await earlier.queue.set({ timeMs: 60_000, ...words });
  const { queue, seconds } = setUp(earlier.waiting);
  await Promise.all([queue.set({ timeMs: 90_000, ...words }), queue.clear()]);
  expect(seconds()).toEqual([]);
});

test("a refused notice is reported, stops no other, and is tried again", async () => {
  const { queue, post, seconds } = setUp();
  post.mockRejectedValueOnce(new Error("Not allowed"));
  await expect(queue.set({ timeMs: 60_000, ...words })).rejects.toThrow("Not allowed");
  expect(seconds()).toEqual([80, 100, 120]);
  await queue.topUp();
  expect(seconds()).toEqual([60, 80, 100, 120]);
});

test("a refused permission is listed once, and a low battery only when unplugged", () => {
  const faults = { locationRefused: true, backgroundRefused: true, locationCoarse: true };
  expect(phoneHindrances(faults as never, () => undefined)).toHaveLength(1);
  expect(batteryHindrances({ level: 0.2, pluggedIn: false })[0]?.message).toContain("20%");
  expect(batteryHindrances({ level: 0.2, pluggedIn: true })).toEqual([]);
  expect(batteryHindrances({ level: -1, pluggedIn: false })).toEqual([]);
});
