import { useFocusEffect, useLocalSearchParams } from "expo-router";
import { useCallback, useEffect } from "react";
import { useSnapshot } from "valtio";

import { bboxOfTrack } from "@/geo/bbox";
import { mapView, showArea } from "@/map/store";
import {
  changeDraft,
  corridorDraft,
  corridorEditing,
  draftFromLink,
} from "@/weather/greatCircle/ask/draft";
import { corridorOutline, corridorProblem } from "@/weather/greatCircle/corridor";

/** Long enough for the sheet to have said how much it covers. */
const SETTLES_MS = 120;

function frameDraft(): void {
  const corridor = { via: corridorDraft.via, halfWidthNm: corridorDraft.halfWidthNm ?? 0 };
  if (!corridorProblem(corridor)) showArea(bboxOfTrack(corridorOutline(corridor)));
}

/** Takes the link's track, and shows the draft while this sheet is on top. */
export function useDraftOnChart(): { isLinkBad: boolean } {
  const { via, halfWidthNm } = useLocalSearchParams();
  const hasChart = useSnapshot(mapView).size.width > 0;
  const [viaText, widthText] = [via && String(via), halfWidthNm && String(halfWidthNm)];
  useEffect(() => {
    if (viaText) changeDraft(draftFromLink(viaText, widthText) ?? { via: [] });
  }, [viaText, widthText]);
  useFocusEffect(
    useCallback(() => {
      corridorEditing.isOpen = true;
      const framing = hasChart ? setTimeout(frameDraft, SETTLES_MS) : undefined;
      return () => {
        clearTimeout(framing);
        corridorEditing.isOpen = false;
      };
    }, [hasChart]),
  );
  return { isLinkBad: !!viaText && !draftFromLink(viaText, widthText) };
}
