import { useEffect, useState } from "react";
import { useSnapshot } from "valtio";

import { boatData, fixAgeMs } from "@/position/store";
import { useFormat } from "@/settings/hooks/useFormat";
import { Notice } from "@/ui/Notice";
import { SECOND_MS } from "@/units/measures";

interface NoPositionProps {
  onPress: () => void;
}

export function NoPositionNotice({ onPress }: NoPositionProps) {
  const { fix, lastFix } = useSnapshot(boatData);
  if (fix) return null;
  return lastFix ? (
    <LostNotice onPress={onPress} />
  ) : (
    <Notice stays text="No position" onPress={onPress} />
  );
}

function LostNotice({ onPress }: NoPositionProps) {
  const format = useFormat();
  const [ageMs, setAgeMs] = useState(() => fixAgeMs());
  useEffect(() => {
    const timer = setInterval(() => setAgeMs(fixAgeMs()), SECOND_MS);
    return () => clearInterval(timer);
  }, []);
  const text = `No position for ${format.duration(ageMs)}`;
  return <Notice tone="danger" text={text} onPress={onPress} />;
}
