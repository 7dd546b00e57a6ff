import { useCallback } from "react";
import { useSnapshot } from "valtio";

import { chartLibrary } from "@/charts/library/store";
import { awaited } from "@/jobs/job";
import { fileStore } from "@/platform/files";
import { useJob } from "@/ui/useJob";

/** Asked again when the library changes. Undefined until the device has said. */
export function useFreeBytes(): number | undefined {
  const { revision } = useSnapshot(chartLibrary);
  const measure = useCallback(
    function* () {
      return { revision, bytes: yield* awaited(fileStore.freeBytes()) };
    },
    [revision],
  );
  return useJob(measure).value?.bytes;
}
