import { router } from "expo-router";

import type { ChartInfo } from "@/charts/chart";
import { SSE, type SseCode, sseLabel } from "@/charts/s63/scheme/sse";
import { Row } from "@/ui/Row";
import { countOf } from "@/units/count";

/** Those that a permit or another administrator key puts right. */
const FOR_PERMITS_SHEET = [5, 6, 8, 10, 11, 12, 13, 15, 19, 20, 21, 22, 25, 26];

/** Each SSE code of a set once, with its next step. */
export function SetProtection({ charts }: { charts: readonly ChartInfo[] }) {
  const codes = [...new Set(charts.flatMap(({ sse }) => sse ?? []))] as SseCode[];
  return codes.map((code) => {
    const count = charts.filter(({ sse }) => sse?.includes(code)).length;
    const leads = FOR_PERMITS_SHEET.includes(code);
    return (
      <Row
        key={code}
        title={sseLabel(code) + (charts.length > 1 ? ` · ${countOf(count, "chart")}` : "")}
        subtitle={`${SSE[code].meaning} ${SSE[code].nextStep}`}
        chevron={leads}
        onPress={leads ? () => router.push("/charts/permits") : undefined}
      />
    );
  });
}
