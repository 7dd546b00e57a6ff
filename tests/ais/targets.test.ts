import { positionPayload, vdmFields } from "@tests/support/ais";
import fc from "fast-check";

import { account } from "@/account/store";
import { approachOf, velocityOf } from "@/ais/approach";
import { currentTargets, ownStation, refreshTargets, startAis } from "@/ais/store";
import { reviewTargets } from "@/ais/targets";
import { approachWords, dangerWords, nearestMiss } from "@/ais/words";
import { travel } from "@/geo/sphere";
import { sinkFor } from "@/position/store";
import { formatters } from "@/settings/store";

const here = { lat: 50, lon: 179.99 };
const own = { at: here, velocity: velocityOf(6, 0), ageMs: 0 };
const station = (mmsi, more = {}) => ({
  mmsi,
  kind: "vessel",
  at: travel(here, 0, 3704),
  sogKn: 6,
  cogDeg: 180,
  heardMs: 0,
  placedMs: 0,
  ...more,
});
const review = (list, ours = own, nowMs = 0) =>
  reviewTargets(new Map(list.map((one) => [one.mmsi, one])), ours, here, nowMs);

test("a banner counts the others beside the name, and says where a beacon is", () => {
  const [beacon, ship] = review([
    station("970000001", { sogKn: 0 }),
    station("1", { name: "TERN" }),
  ]);
  expect(dangerWords(ship, 6, formatters())).toBe(
    "Collision risk: TERN and 6 more\nCPA 0.00 nm · TCPA 10 min",
  );
  expect(dangerWords(beacon, 0, formatters())).toBe(
    "Distress beacon: SART 970000001\n2.00 nm, bearing 000°",
  );
  expect(dangerWords({ ...beacon, rangeM: null }, 0, formatters())).toBe(
    "Distress beacon: SART 970000001",
  );
});

test("the warning names a collision before a nearer moored boat, with its CPA in miles", () => {
  const moored = station("2", { at: travel(here, 60, 800), sogKn: 0 });
  const targets = review([station("1"), moored]);
  expect(targets.map(({ mmsi, dangerous }) => dangerous && mmsi)).toEqual(["2", "1"]);
  expect(approachWords(nearestMiss(targets), formatters())).toBe("CPA 0.00 nm · TCPA 10 min");
});

test("head on at 12 knots from 2 miles meets in 10 minutes, less the report's age", () => {
  expect(review([station("1")])[0]).toMatchObject({
    cpaM: expect.closeTo(0),
    tcpaMs: expect.closeTo(600_000),
    dangerous: true,
  });
  expect(review([station("1")], own, 120_000)[0].tcpaMs).toBeCloseTo(540_000);
});

test.each([
  ["over 15 minutes off", { at: travel(here, 0, 5600) }],
  ["passing wide", { at: travel(travel(here, 0, 3704), 90, 940) }],
  ["past", { at: travel(here, 180, 100) }],
  ["keeping station", { at: travel(here, 0, 100), cogDeg: 0 }],
])("a target %s is not dangerous", (_, more) => {
  expect(review([station("1", more)])[0].dangerous).toBe(false);
});

test("no CPA without a fix or either motion", () => {
  const cases = [
    review([station("1")], null),
    review([station("1")], { ...own, velocity: null }),
    review([station("1", { cogDeg: null })]),
  ];
  for (const [target] of cases)
    expect(target).toMatchObject({ cpaM: null, tcpaMs: null, dangerous: false });
});

test("two that sail to one place meet there, across 180° too", () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 20, max: 340 }),
      fc.integer({ min: 1, max: 25 }),
      (course, knots) => {
        const at = travel(travel(here, 0, 1852), course + 180, (knots * 1852) / 6);
        const { cpaM, dangerous } = approachOf(own, {
          at,
          velocity: velocityOf(knots, course),
          ageMs: 0,
        });
        expect(cpaM).toBeLessThan(20);
        expect(dangerous).toBe(true);
      },
    ),
    { seed: 3 },
  );
});

test("distress leads, then danger, then range, and a test is no distress", () => {
  const away = (metres, more?) => ({ at: travel(here, 180, metres), ...more });
  const targets = review([
    station("2", away(50)),
    station("972000001", away(9000, { status: 15 })),
    station("1"),
    station("970000001", away(9000, { status: 14, text: "SART TEST" })),
  ]);
  expect(targets.map(({ mmsi, beacon }) => [mmsi, beacon])).toEqual([
    ["970000001", "distress"],
    ["1", null],
    ["2", null],
    ["972000001", "test"],
  ]);
});

test("targets and old positions go after 10 minutes", () => {
  expect(review([station("1")], own, 599_999)).toHaveLength(1);
  expect(review([station("1"), station("2", { heardMs: 1 })], own, 600_000)).toMatchObject([
    { mmsi: "2", at: undefined },
  ]);
});

test("the nearest 5,000 are kept", () => {
  const targets = review(
    Array.from({ length: 5200 }, (_, i) => station(`0${i}`, { at: travel(here, 180, 6000 - i) })),
    null,
  );
  expect([targets.length, targets[0].mmsi, targets[4999].mmsi]).toEqual([5000, "05199", "0200"]);
});

test("the store publishes in batches, in the full tier, without the sailor's own boat", () => {
  const stop = startAis();
  const send = (mmsi) => sinkFor("network").ais(vdmFields(positionPayload({ mmsi, ...here })));
  send(1);
  account.fullUnlocked = true;
  ownStation.mmsi = "000000003";
  [2, 3].forEach(send);
  expect(currentTargets()).toEqual([]);
  refreshTargets();
  stop();
  expect(currentTargets()).toMatchObject([{ mmsi: "000000002" }]);
});

test.each(["base", "aid"])(
  "a station of kind %s dead ahead has figures but is no danger",
  (kind) => {
    const [target] = review([station("1", { kind, at: travel(here, 0, 1852) })]);
    expect(target).toMatchObject({ tcpaMs: expect.closeTo(600_000), dangerous: false });
  },
);
