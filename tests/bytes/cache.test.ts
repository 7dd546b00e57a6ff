import fc from "fast-check";
import { boundedCache, reserve, SHARE_BYTES } from "@/bytes/cache";

const MB = 2 ** 20;
const { routingCoast, symbols, fileBlocks, ...cached } = SHARE_BYTES;
const live = new Set<{ mb: number }>();
const caches = Object.fromEntries(
  Object.keys(cached).map((share: any) => [
    share,
    boundedCache<{ mb: number }>(
      share,
      ({ mb }) => mb * MB,
      (value) => expect(live.delete(value)).toBe(true),
    ),
  ]),
);
const liveMb = () => [...live].reduce((sum, { mb }) => sum + mb, 0);

function put(share, key, mb) {
  const value = { mb };
  live.add(value);
  caches[share].set(String(key), value);
}

beforeEach(() => {
  reserve("routingCoast", 0);
  for (const cache of Object.values(caches)) [...cache.keys()].forEach(cache.delete);
});

test("all the caches together stay within 256 MB, and each within its share", () => {
  const step = fc.tuple(fc.constantFrom(...Object.keys(cached)), fc.nat(60), fc.nat(3));
  fc.assert(
    fc.property(fc.array(step, { minLength: 500, maxLength: 500 }), (steps) => {
      for (const [share, key, mb] of steps) put(share, key, mb + 1);
      expect(liveMb() * MB + symbols + fileBlocks).toBeLessThanOrEqual(256 * MB);
      for (const [share, cache] of Object.entries(caches)) {
        const mb = [...cache.keys()].reduce((sum, key) => sum + cache.get(key).mb, 0);
        expect(mb * MB).toBeLessThanOrEqual(cached[share]);
      }
    }),
    { seed: 1, numRuns: 10 },
  );
  expect(liveMb()).toBeGreaterThan(200);
});

test("a routing takes its room from stale entries, and leaves the view alone", () => {
  for (let i = 0; i < 112; i++) put("tiles", i, 1);
  put("charts", "cell", 64);
  caches.tiles.get("0");
  reserve("routingCoast", routingCoast);
  for (let i = 0; i < 20; i++) put("weather", i, 4);
  expect(liveMb()).toBe(256 - 16 - 4 - 48);
  expect([...caches.weather.keys()]).toHaveLength(20);
  expect(caches.charts.get("cell")).toBeDefined();
  expect(caches.tiles.get("0")).toBeDefined();
  expect(caches.tiles.get("1")).toBeUndefined();
});
