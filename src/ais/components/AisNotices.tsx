import type { Href } from "expo-router";

import { targetLink } from "@/ais/components/links";
import { useTargets } from "@/ais/hooks/useTargets";
import type { Target } from "@/ais/targets";
import { approachWords, nearestMiss, titleOf } from "@/ais/words";
import { useFormat } from "@/settings/hooks/useFormat";
import { Notice } from "@/ui/Notice";

export function AisNotices({ onOpen }: { onOpen: (href: Href) => void }) {
  const targets = useTargets();
  const format = useFormat();
  function noticeOf(group: Target[], words: (named: Target) => string) {
    if (group.length === 0) return null;
    const named = nearestMiss(group);
    const others = group.length - 1;
    const text = words(named) + (others > 0 ? `, and ${others} more` : "");
    const href = others > 0 ? "/ais" : targetLink(named.mmsi);
    return <Notice tone="danger" text={text} onPress={() => onOpen(href)} />;
  }
  return (
    <>
      {noticeOf(
        targets.filter(({ beacon }) => beacon === "distress"),
        (named) => `Distress beacon: ${titleOf(named)}`,
      )}
      {noticeOf(
        targets.filter(({ dangerous }) => dangerous),
        (named) => `Collision risk: ${titleOf(named)}\n${approachWords(named, format)}`,
      )}
    </>
  );
}
