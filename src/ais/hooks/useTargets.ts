import { useSyncExternalStore } from "react";

import { currentTargets, onTargets } from "@/ais/store";

export const useTargets = () => useSyncExternalStore(onTargets, currentTargets, currentTargets);
