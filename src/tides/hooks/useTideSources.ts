import { useEffect } from "react";
import { useSnapshot } from "valtio";

import { readTideFiles, tideLibrary } from "@/tides/store";

/** The sources, for a sheet that shows their stations. */
export function useTideSources() {
  const { sources, loaded } = useSnapshot(tideLibrary);
  useEffect(() => void readTideFiles(), [sources]);
  return { sources, loaded: loaded && !sources.some(({ unread }) => unread) };
}
