import { moved } from "@/startline/engine/plane";
import { solveStart } from "@/startline/engine/solve";
import { expectBetween, expectSame } from "../expect";

const MIDDLE = { lat: -16.8, lon: 180 };

/** Solves a start on a line that lies across 180°. */
export default function checkStartLine(): void {
  const start = solveStart({
    pin: moved(MIDDLE, 270, 200),
    committeeBoat: moved(MIDDLE, 90, 200),
    antenna: moved(MIDDLE, 180, 306),
    sogKn: 5,
    cogDeg: 0,
    headingDeg: null,
    antennaToBowM: 6,
    antennaToStarboardM: 0,
    fixAgeS: 0,
    timeToGunS: 120,
    twdDeg: 350,
    boatLengthM: 10,
    closeHauled: {
      stwKn: 5,
      targetKn: 5,
      twaDeg: 40,
      turnRateDegS: 10,
      accelTauS: 8,
      setDeg: 0,
      driftKn: 0,
    },
  });
  if ("error" in start) throw new Error(start.error);
  expectBetween("distance to the line", start.distanceM, 299.99, 300.01);
  expectBetween("time to burn", start.timeToBurnS ?? NaN, 3.36, 3.38);
  expectBetween("time on port", start.closeHauled?.port.timeToLineS ?? NaN, 134.2, 134.5);
  expectSame("favoured end", start.bias?.favoured, "pin");
}
