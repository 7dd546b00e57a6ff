import { isAllowed, purchasePrompt, takeWish, whenAllowed } from "@/account/gate";
import { account } from "@/account/store";
import { FEATURES, isFeature, tierAllows } from "@/account/tiers";
import { importFiles, startImports } from "@/files/imports";
import { TILE_TYPES, TILES } from "@/instruments/tiles";
import { fileStore } from "@/platform/files";
import { createGribReader } from "@/weather/gribReader";
import { outside, text } from "@tests/support/archives";
import { message } from "@tests/support/grib";

beforeEach(() => {
  account.fullUnlocked = false;
  purchasePrompt.feature = null;
});

test("the free tier has these features and no others", () => {
  expect(Object.keys(FEATURES).filter((feature) => tierAllows(feature, null))).toEqual([
    ...["weather", "weatherDownloads", "baseChart", "shapefiles", "positionSources", "boat"],
    ...["basicInstruments", "anchor", "waypoints", "simulation"],
  ]);
  const tiles = TILE_TYPES.filter((type) => isAllowed(TILES[type].feature));
  expect(tiles).toEqual(["sog", "cog", "position", "time"]);
});

test("the full tier has every feature", () => {
  account.fullUnlocked = true;
  expect(Object.keys(FEATURES).filter((feature) => !isAllowed(feature))).toEqual([]);
});

test("a link names a feature only by the table's own keys", () => {
  const names = ["routing", "constructor", "", undefined, ["routing"]];
  expect(names.filter(isFeature)).toEqual(["routing"]);
});

test("an allowed action runs at once", () => {
  const action = jest.fn();
  whenAllowed("anchor", action);
  expect(action).toHaveBeenCalledTimes(1);
  expect(purchasePrompt.feature).toBeNull();
});

test("a locked action waits for the purchase of its own feature, and is given out once", () => {
  const action = jest.fn();
  whenAllowed("routing", action);
  expect(action).not.toHaveBeenCalled();
  expect(purchasePrompt.feature).toBe("routing");
  expect([takeWish("routing"), takeWish("routing")]).toEqual([action, undefined]);
  whenAllowed("routing", action);
  expect(takeWish("ais")).toBeUndefined();
});

describe("a file of a full-tier kind", () => {
  const grib = message(() => 1);
  let entry;
  const reader = createGribReader((file) => (entry = file));
  // The weather reader judges each file itself. Without that, the reader's own feature decides.
  function* read(set, newEntry) {
    return { ...(yield* reader.read(set, newEntry)), features: undefined };
  }
  beforeAll(() => startImports([{ ...reader, read, feature: "greatCircle" }]));

  test("is kept, and the purchase sheet is asked for", async () => {
    await importFiles([outside("given.grb", grib)]);
    expect(entry.status).toBe("ready");
    expect((await fileStore.open(entry.path)).size).toBe(grib.length);
    expect(purchasePrompt.feature).toBe("greatCircle");
  });

  test("asks for no purchase when it is broken, or already paid for", async () => {
    await importFiles([outside("given.grb", text("not a forecast"))]);
    expect(entry.status).toBe("error");
    account.fullUnlocked = true;
    await importFiles([outside("given.grb", grib)]);
    expect(purchasePrompt.feature).toBeNull();
  });
});
