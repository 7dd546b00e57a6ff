import { useFocusEffect } from "expo-router";
import { useCallback } from "react";

import { type HarbourMarks, showHarbourMarks } from "@/charts/harbour/layer";

/** Draws on the chart while this sheet is on top. Keep each list the same between renders. */
export function useHarbourMarks({ offered, chosen, gaps }: HarbourMarks): void {
  useFocusEffect(
    useCallback(() => showHarbourMarks({ offered, chosen, gaps }), [offered, chosen, gaps]),
  );
}
