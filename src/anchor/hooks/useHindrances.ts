import { useEffect, useState } from "react";
import { useSnapshot } from "valtio";

import { anchorWatch, watchReach } from "@/anchor/store";
import type { Hindrance } from "@/platform/boatTypes";
import { vigil } from "@/platform/vigil";
import { useNow } from "@/ui/useNow";
import { SECOND_MS } from "@/units/measures";

/** Asked again every few seconds, so that one put right in the device's settings goes away. */
export function useHindrances(): Hindrance[] {
  const [found, setFound] = useState<Hindrance[]>([]);
  const { state } = useSnapshot(anchorWatch);
  const { appOpenOnly } = useSnapshot(watchReach);
  const nowMs = useNow(3 * SECOND_MS);
  useEffect(() => {
    vigil
      .hindrances()
      .then(setFound, (error: Error) =>
        setFound([{ message: `The device's settings could not be checked: ${error.message}` }]),
      );
  }, [state, appOpenOnly, nowMs]);
  return found;
}
