import { useEffect, useState } from "react";
import { useSnapshot } from "valtio";

import { boatProfile } from "@/boat/store";
import { useChartsOf } from "@/charts/hooks/useChartsOf";
import { chartChoice, safetyDepthOf } from "@/charts/style";
import { followsSafetyDepth } from "@/charts/summary";
import { bboxesMeet } from "@/geo/bbox";
import { useProjection } from "@/map/hooks/useProjection";
import { useFormat } from "@/settings/hooks/useFormat";
import { Notice } from "@/ui/Notice";

const BRIEFLY_MS = 8000;

/** Says what the shading means when a vector chart comes into view, and asks for a missing draught. */
export function SafetyDepthNotice({ onAsk }: { onAsk: () => void }) {
  const format = useFormat();
  const { draughtM } = useSnapshot(boatProfile);
  const { marginM } = useSnapshot(chartChoice);
  const view = useProjection().bbox;
  const isInView = useChartsOf().some(
    (chart) => followsSafetyDepth(chart) && chart.bbox && bboxesMeet(chart.bbox, view),
  );
  if (!isInView) return null;
  const text = `Safety depth ${format.depth(safetyDepthOf(draughtM, marginM))}`;
  if (draughtM !== null) return <BriefNotice key={text} text={text} />;
  return <Notice tone="warning" text={`${text}: set your draught`} onPress={onAsk} />;
}

function BriefNotice({ text }: { text: string }) {
  const [isShown, setShown] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setShown(false), BRIEFLY_MS);
    return () => clearTimeout(timer);
  }, []);
  return isShown && <Notice text={text} />;
}
