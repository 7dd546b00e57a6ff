import { useSyncExternalStore } from "react";
import { subscribe } from "valtio/vanilla";
import { formatters, settings } from "@/settings/store";
import type { Formatters } from "@/units/format";

const onSettings = (listener: () => void) => subscribe(settings, listener);

/** Formatters in the user's units. */
export function useFormat(): Formatters {
  return useSyncExternalStore(onSettings, formatters);
}
