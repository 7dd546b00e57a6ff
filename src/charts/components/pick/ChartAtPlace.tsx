import { router } from "expo-router";

import type { Finding } from "@/charts/chart";
import type { ChartAnswer } from "@/charts/pick/ask";
import { openFindings } from "@/charts/pick/opened";
import { Banner } from "@/ui/Banner";
import type { IconName } from "@/ui/icons";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";
import type { JobAnswer } from "@/ui/useJob";
import type { GeoPoint } from "@/geo/position";
import { toLinkParam } from "@/geo/link";

const MOST_ROWS = 6;
const ICONS: Partial<Record<Finding["role"], IconName>> = { danger: "warning", mark: "pin" };

interface Props extends JobAnswer<ChartAnswer | null> {
  at: GeoPoint;
}

/** What the chart has at a place, in plain words. Each row leads to all that is known of it. */
export function ChartAtPlace({ at, value, error }: Props) {
  if (error) return <Banner tone="danger" message={error} />;
  if (!value) return null;
  return [value, ...(value.overlays ?? [])].map((answer) => (
    <Findings key={answer.chart.id} at={at} answer={answer} />
  ));
}

function Findings({ at, answer }: { at: GeoPoint; answer: ChartAnswer }) {
  const { chart, findings } = answer;
  const main = findings.filter(({ role }) => role !== "survey" && role !== "background");
  // The depth under the finger stays in the list however many marks crowd it.
  const ground = main.filter(({ role }) => role === "place").slice(0, 2);
  const listed = main.filter((finding, i) => i < MOST_ROWS || ground.includes(finding));
  const open = (shown: Finding[]) => {
    openFindings(answer, shown);
    router.push({ pathname: "/finding", params: { at: toLinkParam(at) } });
  };
  return (
    <Section>
      {listed.map((finding, i) => (
        <Row
          key={i}
          title={finding.summary}
          subtitle={finding.attachments.length > 0 ? "Has a note or picture" : undefined}
          icon={ICONS[finding.role] ?? "chart"}
          tone={finding.role === "danger" ? "danger" : undefined}
          chevron
          onPress={() => open([finding])}
        />
      ))}
      <Row
        title="Everything charted here"
        subtitle={chart.name}
        value={String(findings.length)}
        icon="info"
        chevron
        onPress={() => open(findings)}
      />
    </Section>
  );
}
