import type { Href } from "expo-router";

import { targetLink } from "@/ais/components/links";
import { useTargets } from "@/ais/hooks/useTargets";
import type { Target } from "@/ais/targets";
import { approachWords, titleOf } from "@/ais/words";
import { useFormat } from "@/settings/hooks/useFormat";
import { Notice } from "@/ui/Notice";

export function AisNotices({ onOpen }: { onOpen: (href: Href) => void }) {
  const targets = useTargets();
  const format = useFormat();
  function noticeOf(group: Target[], words: (first: Target) => string) {
    const [first, ...others] = group;
    if (!first) return null;
    const text = words(first) + (others.length > 0 ? `, and ${others.length} more` : "");
    const href = others.length > 0 ? "/ais" : targetLink(first.mmsi);
    return <Notice tone="danger" text={text} onPress={() => onOpen(href)} />;
  }
  return (
    <>
      {noticeOf(
        targets.filter(({ beacon }) => beacon === "distress"),
        (first) => `Distress beacon: ${titleOf(first)}`,
      )}
      {noticeOf(
        targets.filter(({ dangerous }) => dangerous),
        (first) => `Collision risk: ${titleOf(first)}, ${approachWords(first, format)}`,
      )}
    </>
  );
}
