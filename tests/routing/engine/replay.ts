// Judges a route without the engine's code: great circles, two-minute steps and brute force.
import { bearingDeg, distanceM, travel } from "@/geo/sphere";

const RAD = Math.PI / 180;

function between(bins, value) {
  const i = Math.min(
    bins.length - 2,
    Math.max(
      0,
      bins.findLastIndex((bin) => bin <= value),
    ),
  );
  return [i, Math.min(1, (value - bins[i]) / (bins[i + 1] - bins[i]))];
}

function tableSpeed({ twsBins, twaBins, speeds }, tws, twa) {
  if (twa < twaBins[0]) return 0;
  const [c, s] = between(twsBins, tws);
  const [r, a] = between(twaBins, twa);
  const row = (kn) => kn[c] * (1 - s) + kn[c + 1] * s;
  return row(speeds[r]) * (1 - a) + row(speeds[r + 1]) * a;
}

/** The speed made good on a course by a boat that tacks or gybes, at no cost, where that is quicker. */
export function tackingSpeed(polar, tws, twa) {
  let best = tableSpeed(polar, tws, twa);
  for (let deg = 1; deg < 180; deg++) {
    const isInside = deg < 90 ? twa < deg : deg > 90 && twa > deg;
    const vmg = tableSpeed(polar, tws, deg) * Math.cos(deg * RAD);
    if (isInside) best = Math.max(best, vmg / Math.cos(twa * RAD));
  }
  return best;
}

/** Hours to sail the points in turn, holding each leg's course whatever the wind does. */
export function replayHours(points, polar, sampler, speedOf = tableSpeed) {
  const wind = new Float64Array(2);
  let timeMs = points[0].timeMs;
  for (let i = 1; i < points.length; i++) {
    let at = points[i - 1];
    for (let left = distanceM(at, points[i]); left > 0.01; left = distanceM(at, points[i])) {
      if (!sampler.read(at.lat, at.lon, timeMs + 60_000, wind)) return Infinity;
      const course = bearingDeg(at, points[i]);
      const from = Math.atan2(-wind[0], -wind[1]);
      const twa = Math.acos(Math.cos(from - course * RAD)) / RAD;
      const run = (speedOf(polar, Math.hypot(wind[0], wind[1]), twa) * 1852) / 30;
      timeMs += 120_000 * Math.min(1, left / run);
      if (timeMs > points[0].timeMs + 20 * 86_400_000) return Infinity;
      if (run >= left) break;
      at = travel(at, course, run);
    }
  }
  return (timeMs - points[0].timeMs) / 3_600_000;
}

/** Whether the route, straight in degrees or along great circles, cuts a ring of [lon, lat]. */
export function crossesLand(points, rings) {
  const side = (a, b, c) =>
    Math.sign((b[0] - a[0]) * (c[1] - a[1]) - (b[1] - a[1]) * (c[0] - a[0]));
  const cuts = (a, b) =>
    rings.some((ring) =>
      ring.some((p, i) => {
        const q = ring[(i + 1) % ring.length];
        return side(a, b, p) !== side(a, b, q) && side(p, q, a) !== side(p, q, b);
      }),
    );
  return points.slice(1).some((to, i) => {
    const from = points[i];
    const middle = travel(from, bearingDeg(from, to), distanceM(from, to) / 2);
    const [a, m, b] = [from, middle, to].map(({ lat, lon }) => [lon, lat]);
    return Math.abs(a[0] - b[0]) < 180 && (cuts(a, b) || cuts(a, m) || cuts(m, b));
  });
}
