import { useEffect, useState } from "react";
import { keepAwake } from "@/platform/keepAwake";

/** Keeps the screen on while the caller is mounted. False when the device refuses. */
export function useAwake(): boolean {
  const [granted, setGranted] = useState(true);
  useEffect(() => {
    keepAwake("startLine", true).catch(() => setGranted(false));
    return () => void keepAwake("startLine", false).catch(() => {});
  }, []);
  return granted;
}
