import { positionPayload, vdmFields } from "@tests/support/ais";

import { account } from "@/account/store";
import { CueRule } from "@/ais/cue";
import { aisChoice, currentTargets, refreshTargets, startAis } from "@/ais/store";
import { anchorWatch } from "@/anchor/store";
import { cueRecord } from "@/platform/startCues";
import { setSimulated, sinkFor } from "@/position/store";

const danger = (mmsi, more = {}) => ({
  mmsi,
  dangerous: true,
  beacon: null,
  sogKn: 10,
  cpaM: 600,
  rangeM: 3000,
  ...more,
});
const harbour = [1, 2, 3, 4, 5].map((i) => danger(`m${i}`, { sogKn: 0, cpaM: 20, rangeM: 200 }));

test("a danger is heard once, even if it comes and goes, and again after ten clear minutes", () => {
  const rule = new CueRule();
  const minutes = [0, 2, 11, 20, 31];
  const heard = minutes.filter((minute) => rule.isDue([danger("1")], 6, minute * 60_000));
  expect(heard).toEqual([0, 31]);
});

test("a second danger waits for the minute, and a beacon does not", () => {
  const rule = new CueRule();
  const two = [danger("1"), danger("2")];
  const beacon = danger("970", { beacon: "distress", dangerous: false, sogKn: 0, cpaM: null });
  expect(rule.isDue([danger("1")], 6, 0)).toBe(true);
  expect(rule.isDue(two, 6, 59_000)).toBe(false);
  expect(rule.isDue(two, 6, 60_000)).toBe(true);
  expect(rule.isDue([beacon, ...two], 6, 61_000)).toBe(true);
  expect(rule.isDue([beacon, ...two], 6, 200_000)).toBe(false);
});

test.each([
  ["moored boats in a harbour", harbour, 4, false],
  ["a ferry that passes clear in a harbour", [...harbour, danger("1")], 4, false],
  ["a ferry that comes close in a harbour", [...harbour, danger("1", { cpaM: 90 })], 4, true],
  ["a ship that passes our anchorage", [danger("1")], 0.3, false],
  ["a ship that heads for us at rest", [danger("1", { cpaM: 90 })], 0.3, true],
  ["a neighbour that swings at anchor", [danger("1", { cpaM: 30, sogKn: 0.4 })], 0.3, false],
  ["a lone ship at anchor dead ahead", [danger("1", { cpaM: 30, sogKn: 0 })], 6, true],
])("%s", (_, targets, ownSogKn, heard) => {
  expect(new CueRule().isDue(targets, ownSogKn, 0)).toBe(heard);
});

test("the cue waits for the siren and the switch, and a simulation has no targets", () => {
  account.fullUnlocked = true;
  const stop = startAis();
  const sink = sinkFor("network");
  sink.ais(vdmFields(positionPayload({ mmsi: 970000001, lat: 50, lon: -4.1, status: 14 })));
  stop();
  anchorWatch.state = "alarming";
  refreshTargets();
  anchorWatch.state = "off";
  aisChoice.cue = false;
  refreshTargets();
  expect(cueRecord.given).toEqual([]);
  aisChoice.cue = true;
  refreshTargets();
  refreshTargets();
  expect(cueRecord.given).toEqual(["traffic"]);
  setSimulated(true);
  refreshTargets();
  expect(currentTargets()).toEqual([]);
});
