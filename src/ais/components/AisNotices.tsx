import type { Href } from "expo-router";

import { targetLink } from "@/ais/components/links";
import { useTargets } from "@/ais/hooks/useTargets";
import type { Target } from "@/ais/targets";
import { dangerWords, nearestMiss } from "@/ais/words";
import { useFormat } from "@/settings/hooks/useFormat";
import { Notice } from "@/ui/Notice";

export function AisNotices({ onOpen }: { onOpen: (href: Href) => void }) {
  const targets = useTargets();
  const format = useFormat();
  function noticeOf(group: Target[]) {
    if (group.length === 0) return null;
    const named = nearestMiss(group);
    const others = group.length - 1;
    const text = dangerWords(named, others, format);
    const href = others > 0 ? "/ais" : targetLink(named.mmsi);
    return <Notice tone="danger" text={text} onPress={() => onOpen(href)} />;
  }
  return (
    <>
      {noticeOf(targets.filter(({ beacon }) => beacon === "distress"))}
      {noticeOf(targets.filter(({ dangerous, beacon }) => dangerous && beacon !== "distress"))}
    </>
  );
}
