import { etaTable } from "@/routing/etaTable";
import { createFormatters } from "@/units/format";

const leg = { courseDeg: 250, speedKn: 5.24, twsKn: 15, twdDeg: 208, twaDeg: -42 };
const pointsAt = (minutes) =>
  minutes.map((minute, i) => ({
    lat: 50 - minute / 600,
    lon: -5,
    timeMs: Date.UTC(2027, 0, 6, 9, minute),
    leg: i < minutes.length - 1 ? leg : null,
  }));

test("a short route shows every leg", () => {
  const { header, rows } = etaTable(pointsAt([0, 2, 600]), createFormatters());
  expect(header).toEqual(["Time UTC", "Course", "TWA", "Wind kn", "From", "Boat kn", "To go"]);
  expect(rows[0].slice(0, 6)).toEqual(["Wed 09:00", "250°", "42° P", "15", "208°", "5.2"]);
  expect(rows.map(([time]) => time)).toEqual(["Wed 09:00", "Wed 09:02", "Wed 19:00"]);
});

test("thinning keeps a short tack, and the tack back", () => {
  const points = pointsAt(Array.from({ length: 200 }, (_, i) => i * 10));
  points[2].leg = { ...leg, courseDeg: 166, twaDeg: 42 };
  const { rows } = etaTable(points, createFormatters());
  expect(rows.slice(0, 4).map((row) => row.slice(0, 3).join(" "))).toEqual([
    "Wed 09:00 250° 42° P",
    "Wed 09:20 166° 42° S",
    "Wed 09:30 250° 42° P",
    "Wed 10:00 250° 42° P",
  ]);
});

test("a long route is thinned by time, however its points crowd, and keeps its end", () => {
  const crowded = Array.from({ length: 120 }, (_, i) => i);
  const hourly = Array.from({ length: 47 }, (_, i) => (i + 2) * 60);
  const { rows } = etaTable(pointsAt([...crowded, ...hourly, 2890]), createFormatters());
  expect(rows.slice(0, 3).map(([time]) => time)).toEqual(["Wed 09:00", "Wed 10:00", "Wed 11:00"]);
  expect([rows.length, rows.at(-1)[0]]).toEqual([50, "Fri 09:10"]);
});
