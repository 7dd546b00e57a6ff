import { Children, type ReactNode, useEffect, useState } from "react";

/** More rows than a phone's screen holds. */
const BATCH = 16;
/** Kept in hand, so that a few added children do not push out the last for a moment. */
const SPARE = 8;

/** Mounts many children a batch at a time, so that they hold up no touch. */
export function InBatches({ children }: { children: ReactNode }) {
  const all = Children.toArray(children);
  const [room, setRoom] = useState(BATCH);
  const needsMore = room < all.length + SPARE;
  useEffect(() => {
    if (!needsMore) return;
    const timer = setTimeout(() => setRoom(room + BATCH));
    return () => clearTimeout(timer);
  }, [needsMore, room]);
  return all.slice(0, room);
}
