import { proxy } from "valtio/vanilla";
import { keyValue } from "@/platform/keyValue";
import { defaultUnits } from "@/settings/defaults";
import { persisted, saveAgain, storageFaults } from "@/settings/persisted";
import { changeSetting, formatters, loadSettings, settings } from "@/settings/store";
import { appearance } from "@/ui/theme";

const written = () => new Promise((resolve) => setImmediate(resolve));

test("a store comes back as it was left", async () => {
  const first = proxy({ layers: { wind: true }, scale: 1 });
  await persisted("kept", first);
  first.layers.wind = false;
  await written();
  const second = proxy({ layers: { wind: true }, scale: 1, added: 2 });
  await persisted("kept", second);
  expect(second).toEqual({ layers: { wind: false }, scale: 1, added: 2 });
});

test("a change made while loading wins, and is saved", async () => {
  await keyValue.setItem("early", '{"a":1,"b":1}');
  const store = proxy({ a: 0, b: 0 });
  const loading = persisted("early", store);
  store.a = 2;
  await loading;
  await written();
  expect(JSON.parse(await keyValue.getItem("early"))).toEqual({ a: 2, b: 1 });
});

test("damaged text leaves the defaults, and is reported", async () => {
  await keyValue.setItem("damaged", '{"a":');
  const store = proxy({ a: 0 });
  await persisted("damaged", store);
  expect(store.a).toBe(0);
  expect(storageFaults.damaged).toMatch(/"damaged" settings were damaged/);
});

test("a newer format is neither read nor overwritten", async () => {
  const newer = '{"format":2,"a":7}';
  await keyValue.setItem("newer", newer);
  const store = proxy({ a: 0 });
  await persisted("newer", store);
  expect(store.a).toBe(0);
  store.a = 1;
  saveAgain();
  await written();
  expect(await keyValue.getItem("newer")).toBe(newer);
  expect(storageFaults.newer).toMatch(/newer Fairlead/);
  delete storageFaults.newer;
});

test("a field of the wrong shape takes its default alone, until saving settles it", async () => {
  const usual = { view: { x: 1 }, ids: ["a"], via: [], on: true, mode: "wind", width: 5, step: 1 };
  const saved = {
    view: { x: null },
    ids: [7],
    via: {},
    on: "no",
    mode: null,
    width: null,
    step: 3,
  };
  await keyValue.setItem("shape", JSON.stringify(saved));
  const store = proxy({ ...usual });
  await persisted("shape", store);
  expect(store).toEqual({ ...usual, mode: null, step: 3 });
  expect(storageFaults.shape).toMatch(/damaged/);
  saveAgain();
  await written();
  expect([storageFaults, JSON.parse(await keyValue.getItem("shape"))]).toEqual([{}, store]);
});

test("a failed save is reported until one succeeds", async () => {
  const store = proxy({ a: 0 });
  await persisted("full", store);
  jest.spyOn(keyValue, "setItem").mockRejectedValueOnce(new Error("Disk full"));
  store.a = 1;
  await written();
  expect(storageFaults.full).toBe("Disk full");
  store.a = 2;
  await written();
  expect(storageFaults.full).toBeUndefined();
});

test("saved settings drive the theme and the formatters, and unknown values are dropped", async () => {
  await keyValue.setItem("settings", '{"theme":"night","depth":"fathom","speed":"warp"}');
  await loadSettings();
  expect([appearance.name, settings.speed]).toEqual(["night", "kn"]);
  expect(formatters().depth(18.288)).toBe("10.0 fm");
  expect(formatters()).toBe(formatters());
  changeSetting("depth", "m");
  changeSetting("theme", "day");
  expect([appearance.name, formatters().depth(5)]).toEqual(["day", "5.0 m"]);
});

test("defaults follow the device's own choices before its region", () => {
  expect(defaultUnits({ regionCode: "US" })).toMatchObject({
    speed: "kn",
    depth: "ft",
    temperature: "f",
  });
  expect(defaultUnits({ regionCode: "GB", measurementSystem: "uk" }).depth).toBe("m");
  expect(
    defaultUnits({ regionCode: "US", measurementSystem: "metric", temperatureUnit: "celsius" }),
  ).toMatchObject({ depth: "m", temperature: "c", dateOrder: "monthFirst" });
});
