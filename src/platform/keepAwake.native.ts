import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

import type { KeepAwake } from "@/platform/keepAwake";

export const keepAwake: KeepAwake = (reason, on) =>
  on ? activateKeepAwakeAsync(reason) : deactivateKeepAwake(reason);
