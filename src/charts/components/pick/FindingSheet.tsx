import { Redirect } from "expo-router";
import { Fragment, useState } from "react";

import type { ChartInfo, Finding } from "@/charts/chart";
import { AttachmentView } from "@/charts/components/pick/AttachmentView";
import { openedFindings } from "@/charts/pick/opened";
import { scaleWords } from "@/charts/summary";
import { toLinkParam } from "@/geo/link";
import { useLinkedPlace } from "@/map/hooks/useLinkedPlace";
import { Banner } from "@/ui/Banner";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";
import { Sheet } from "@/ui/Sheet";
import { DASH } from "@/units/missing";

/** A longer value goes under its label, where it has the whole width. */
const LONGEST_BESIDE = 24;

/** All that the chart knows of a finding, and how far the chart can be trusted there. */
export function FindingSheet() {
  const at = useLinkedPlace();
  const [answer] = useState(openedFindings);
  if (!answer) return <Redirect href={at ? `/place?at=${toLinkParam(at)}` : "/"} />;
  const { chart, findings, shown } = answer;
  const only = shown.length === 1 ? shown[0] : null;
  const things = shown.flatMap((finding) => [finding, ...(finding.parts ?? [])]);
  const firstToName = (name: string) => things.find((each) => each.attachments.includes(name));
  return (
    <Sheet title={only?.summary ?? "Charted here"}>
      {things.map((thing, i) => (
        <Fragment key={i}>
          <Section title={thing === only ? undefined : thing.summary}>
            {thing.details.length === 0 && <Row title="No further details" tone="secondary" />}
            {thing.details.map(({ label, value }, row) => (
              <Detail key={row} label={label} value={value} />
            ))}
          </Section>
          {thing.attachments
            .filter((name) => firstToName(name) === thing)
            .map((name) => (
              <AttachmentView key={name} chart={chart} name={name} />
            ))}
        </Fragment>
      ))}
      <ChartSource chart={chart} survey={findings.find(({ role }) => role === "survey")} />
    </Sheet>
  );
}

function Detail({ label, value }: Finding["details"][number]) {
  const isLong = value.length > LONGEST_BESIDE;
  return isLong ? <Row title={label} subtitle={value} /> : <Row title={label} value={value} />;
}

function ChartSource({ chart, survey }: { chart: ChartInfo; survey?: Finding }) {
  const { name, edition, updateNumber, date, warnings } = chart;
  const update = updateNumber ? `, update ${updateNumber}` : "";
  return (
    <>
      <Section title="Chart" footer={survey?.summary ?? "The chart gives no survey quality here."}>
        <Detail label="Name" value={name} />
        <Detail label="Edition" value={edition === null ? DASH : `${edition}${update}`} />
        <Detail label="Date" value={date ?? DASH} />
        <Detail label="Scale" value={scaleWords([chart]) || DASH} />
        {chart.facts?.map((fact) => (
          <Detail key={fact.label} {...fact} />
        ))}
      </Section>
      {warnings.map((warning) => (
        <Banner key={warning} tone="warning" message={warning} />
      ))}
    </>
  );
}
