import { createHash } from "node:crypto";
import { GENERIC_POLARS } from "@/boat/polar/generic";
import { greatCircleTrack } from "@/geo/sphere";
import { boatData } from "@/position/store";
import { addTransfer, startTransfers, transferQueue } from "@/transfers/queue";
import { airtimeQuestions } from "@/transfers/satellite/airtime";
import { satelliteLink } from "@/transfers/satellite/store";
import { askAgain, isArriving } from "@/weather/greatCircle/ask/again";
import { corridorNews, corridorTransfers } from "@/weather/greatCircle/ask/corridorTransfers";
import { corridorDraft, draftFromLink } from "@/weather/greatCircle/ask/draft";
import { chainOf, orderOf } from "@/weather/greatCircle/ask/order";
import { suggestedSpeedsKn } from "@/weather/greatCircle/ask/speeds";
import { destinationOf, placeFor, trackAhead, viaText } from "@/weather/greatCircle/ask/track";

const at = (lat, lon) => ({ lat, lon });
const DOG_LEG = [at(0, 170), at(0, -175), at(10, -175)];
const TO_HORTA = [at(48, -5), at(38.5, -28)];

describe("the track", () => {
  test("a long route thins to its turns", () => {
    const [a, b, c] = [at(48, -5), at(38, -28), at(40, -60)];
    const points = [...greatCircleTrack(a, b), ...greatCircleTrack(b, c)];
    expect(viaText(points)).toBe("48,-5;38,-28;40,-60");
  });

  test("a file is named by its destination", () => {
    expect(destinationOf([at(0, 0), at(-38.54, -28)])).toBe("38.5°S 28°W");
  });

  test("a link is read whole or not at all", () => {
    expect(draftFromLink("1,2; 3,4", "225")).toEqual({
      via: [at(1, 2), at(3, 4)],
      halfWidthNm: 225,
    });
    for (const bad of ["1,2;3", "1,2;3,", "91,0;1,1", "a,b", "1,2,3"]) {
      expect(draftFromLink(bad)).toBeNull();
    }
    expect(draftFromLink("1,2;3,4", "wide")).toBeNull();
  });

  test("a tap beside a leg goes into it, and one beyond the end extends the track", () => {
    const taps = [at(2, 178), at(6, -173), at(14, -175)];
    expect(taps.map((tap) => placeFor(DOG_LEG, tap))).toEqual([1, 2, 3]);
  });

  test.each([
    [at(0.5, 179), DOG_LEG.slice(1)],
    [at(3, -175.5), DOG_LEG.slice(2)],
    [at(-1, -174), DOG_LEG.slice(2)],
    [at(11, -175), DOG_LEG.slice(2)],
  ])("from %j only the points ahead remain", (boat, ahead) => {
    expect(trackAhead(DOG_LEG, boat)).toEqual([boat, ...ahead]);
  });

  test("on a passage out and home, the course tells the legs apart", () => {
    const via = [at(0, 0), at(0, 10), at(0, 0)];
    expect(trackAhead(via, at(0, 5), 90)).toHaveLength(3);
    expect(trackAhead(via, at(0, 5), 270)).toHaveLength(2);
  });
});

describe("the order", () => {
  const common = { isSample: false, steps: [3, 6], params: ["wind"] };
  const world = {
    ...common,
    id: "world",
    bbox: [-90, -180, 90, 180],
    resolutions: [0.5],
    days: 16,
  };
  const fine = { ...common, id: "fine", bbox: [40, -10, 55, 5], resolutions: [0.1], days: 2 };
  const models = [{ ...world, id: "sample", isSample: true }, fine, world];
  const boat = { nowMs: 1000, speedsKn: { slowest: 3, fastest: 9 } };
  function ordered(change) {
    const draft = { ...corridorDraft, via: DOG_LEG, ...change };
    return orderOf(draft, chainOf(draft, models), boat);
  }

  test("by default it follows the boat, keeps its start and chains to a real global model", () => {
    expect(ordered({}).order).toMatchObject({
      corridor: { departureMs: 1000, speedRangeKn: [3, 9], keepsStart: true },
      models: ["world"],
      days: 10,
    });
    expect(ordered({ via: TO_HORTA }).order.models).toEqual(["fine", "world"]);
    expect(ordered({ model: "fine" }).order.models).toEqual(["fine", "world"]);
    expect(ordered({ via: TO_HORTA, beyond: "" }).order).toMatchObject({
      models: ["fine"],
      days: 2,
    });
    expect(ordered({ followsBoat: false }).order.corridor.speedRangeKn).toBeUndefined();
  });

  test("with no global model, it chains to one that holds the rest of the track", () => {
    const ocean = { ...world, id: "ocean", bbox: [30, -40, 60, 10] };
    const chained = (via) => chainOf({ ...corridorDraft, via }, [fine, ocean]).map(({ id }) => id);
    expect(chained(TO_HORTA)).toEqual(["fine", "ocean"]);
    expect(chained([at(48, -5), at(44, -8)])).toEqual(["fine"]);
  });

  test.each([
    [{ via: [at(10, 20), at(-10, -160)] }, /point between/],
    [{ speedsKn: { slowest: 8, fastest: 4 } }, /slowest speed first/],
    [{ halfWidthNm: null }, /width/],
    [{ fitsBudget: true, budgetKb: null }, /budget/],
    [{ params: [] }, /parameter/],
  ])("%j is objected to", (change, words) => {
    expect(ordered(change)).toEqual({ objection: expect.stringMatching(words) });
  });

  test("the suggested speeds reach the polar's best in 25 kn", () => {
    const polar = {
      twsBins: [6, 25],
      twaBins: [45, 180],
      speeds: [
        [5, 7],
        [4, 8.4],
      ],
    };
    expect(suggestedSpeedsKn(polar)).toEqual({ slowest: 3, fastest: 9 });
    for (const each of GENERIC_POLARS) expect(suggestedSpeedsKn(each).slowest).toBeGreaterThan(0);
  });
});

test("asking again starts at the boat and now, names the run on board, and queues once", async () => {
  await startTransfers([]);
  const corridor = { via: DOG_LEG, halfWidthNm: 100, departureMs: 1000, speedRangeKn: [3, 9] };
  const runs = "2027-01-05T00:00:00Z";
  const past = { name: "Passage", request: { corridor }, runs, sizeBytes: 20_000 };
  boatData.fix = { ...at(3, -175.5), cogDeg: 0 };
  const nowMs = 150 * 3_600_000;
  await askAgain(past, nowMs);
  await askAgain(past, nowMs + 1000);
  const via = [at(3, -175.5), DOG_LEG[2]];
  expect(transferQueue.transfers.map(({ request }) => request)).toEqual([
    { corridor: { ...corridor, via, departureMs: nowMs }, newerThan: runs },
  ]);
  expect(corridorNews.message).toMatch(/already being asked for/);
});

test("a boat that has left her corridor gets a new one even from the same run", async () => {
  const corridor = { via: DOG_LEG, halfWidthNm: 100 };
  boatData.fix = { ...at(5, 175), cogDeg: 0 };
  await askAgain({ name: "Astray", request: { corridor }, runs: "same", sizeBytes: 20_000 });
  const { request } = transferQueue.transfers.find(({ name }) => name === "Astray");
  expect([request.corridor.via[0], request.newerThan]).toEqual([at(5, 175), undefined]);
});

test.each([
  [20_000, undefined, undefined],
  [44_000, undefined, 50_000],
  [44_000, 45_000, 45_000],
  [35_000, 80_000, 50_000],
])(
  "by satellite, a file of %d bytes on a budget of %s is asked for within %s",
  async (sizeBytes, maxBytes, asked) => {
    const name = `${sizeBytes} ${maxBytes}`;
    satelliteLink.on = true;
    const asking = askAgain({
      name,
      request: { corridor: { via: DOG_LEG, halfWidthNm: sizeBytes / 100 }, maxBytes },
      sizeBytes,
    });
    airtimeQuestions.open[0].answer(true);
    await asking;
    satelliteLink.on = false;
    expect(transferQueue.transfers.find((each) => each.name === name).request.maxBytes).toBe(asked);
  },
);

test("asking again is held back from the moment a file is listed until its download has ended", async () => {
  const arriving = (name) => isArriving({ name }, transferQueue.transfers);
  const headers = {
    "X-Forecast-Length": "4",
    "X-Forecast-Sha256": createHash("sha256").update("GRIB").digest("hex"),
  };
  let whenListed;
  const kind = {
    ...corridorTransfers,
    name: "stand-in",
    ask: async () => new Response("GRIB", { headers }),
    complete: async () => void (whenListed = [arriving("Horta"), arriving("Brest")]),
  };
  await startTransfers([kind]);
  const id = await addTransfer(kind.name, "Horta", {});
  while (transferQueue.transfers.some((other) => other.id === id && other.state !== "error"))
    await new Promise(setImmediate);
  expect([whenListed, arriving("Horta")]).toEqual([[true, false], false]);
});
