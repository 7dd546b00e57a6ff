import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

import type { KeepAwake } from "@/platform/keepAwake";

/** Off first: Android remembers a reason beyond its window, and would not flag a new one. */
export const keepAwake: KeepAwake = async (reason, on) => {
  await Promise.all([deactivateKeepAwake(reason), on && activateKeepAwakeAsync(reason)]);
};
