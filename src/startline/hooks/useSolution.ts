import { useSnapshot } from "valtio";
import { liveStart } from "@/startline/live";

export function useSolution() {
  const { solution, timeToGunS } = useSnapshot(liveStart);
  return { solution, timeToGunS };
}
