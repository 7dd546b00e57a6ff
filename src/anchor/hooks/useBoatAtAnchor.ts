import { useSnapshot } from "valtio";

import { isTooRough, SILENCE_MS } from "@/anchor/rules";
import { anchorWatch } from "@/anchor/store";
import { bearingDeg, distanceM } from "@/geo/sphere";
import { positionSource } from "@/position/sources/store";
import { boatData } from "@/position/store";
import { useFormat } from "@/settings/hooks/useFormat";
import { useNow } from "@/ui/useNow";
import { SECOND_MS } from "@/units/measures";
import { formatMinutesSeconds } from "@/units/times";

/** Where the boat lies from the anchor. An old fix gives nothing, so that it never reassures. */
export function useBoatAtAnchor() {
  const format = useFormat();
  const nowMs = useNow(SECOND_MS);
  const { anchor, radiusM, silencedUntilMs } = useSnapshot(anchorWatch);
  const { fix } = useSnapshot(boatData);
  const { kind } = useSnapshot(positionSource);
  const quietS =
    silencedUntilMs && Math.ceil(Math.min(SILENCE_MS, silencedUntilMs - nowMs) / SECOND_MS);
  return {
    fix,
    awayM: fix && anchor && distanceM(fix, anchor),
    /** From the boat to the anchor. */
    towardDeg: fix && anchor && bearingDeg(fix, anchor),
    tooRough: !!fix && isTooRough(fix, radiusM),
    onBackupGps: kind !== "internal" && fix?.origin === "internal",
    /** What is left of a silence, as "1:59". */
    quietFor: quietS && quietS > 0 ? formatMinutesSeconds(quietS) : null,
    /** In whole metres or feet, which suit a rode better than miles. */
    length: (metres: number | null | undefined) => format.height(metres, 0),
  };
}
