import { Platform, StyleSheet } from "react-native";
import { useSnapshot } from "valtio";
import { monotonicMs } from "@/position/clock";
import { positionSource } from "@/position/sources/store";
import type { SourceState } from "@/position/sources/timers";
import { useFormat } from "@/settings/hooks/useFormat";
import { Banner } from "@/ui/Banner";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";
import { Text, type Tone } from "@/ui/Text";
import { useNow } from "@/ui/useNow";
import { SECOND_MS } from "@/units/measures";

const STATES: Record<SourceState, [label: string, tone: Tone]> = {
  off: ["Off", "secondary"],
  connecting: ["Connecting", "secondary"],
  live: ["Live", "success"],
  stale: ["Stale", "warning"],
  error: ["Error", "danger"],
};

function StateRow({ title, state, testID }: { title: string; state: SourceState; testID: string }) {
  const [label, tone] = STATES[state];
  return (
    <Row title={title}>
      <Text testID={testID} role="status" tone={tone} bold>
        {label}
      </Text>
    </Row>
  );
}

export function SourceStatus() {
  const source = useSnapshot(positionSource);
  const format = useFormat();
  useNow(SECOND_MS);
  const { state, problem, lastFixMs, gpsState, gpsProblem, droppedCount } = source;
  const isInternal = source.kind === "internal";
  const isGpsExtra = gpsState !== "off" && !(isInternal && source.active);
  return (
    <>
      {!!problem && (
        <Banner
          tone={state === "error" ? "danger" : "warning"}
          title={problem}
          message={
            state === "error" && !source.lacksPosition
              ? "Trying again every 10 seconds."
              : undefined
          }
        />
      )}
      {source.lacksPosition && !gpsProblem && (
        <Banner message="This feed gives no position, so the internal GPS is on." />
      )}
      {isGpsExtra && !!gpsProblem && (
        <Banner tone="warning" title="Internal GPS" message={gpsProblem} />
      )}
      <Section>
        <StateRow title="State" state={state} testID="source-state" />
        <Row
          title={isInternal ? "Fixes" : "Sentences"}
          subtitle={droppedCount > 0 ? `${droppedCount} dropped` : undefined}
          value={String(source.sentenceCount)}
        />
        <Row
          title="Last fix"
          value={lastFixMs === null ? "None" : `${format.duration(monotonicMs() - lastFixMs)} ago`}
        />
        {isGpsExtra && <StateRow title="Internal GPS" state={gpsState} testID="gps-state" />}
      </Section>
    </>
  );
}

export function SourceTraffic() {
  const { rawLines } = useSnapshot(positionSource);
  if (rawLines.length === 0) return null;
  return (
    <Section title="Latest lines, newest first" padded>
      {[...rawLines].reverse().map(({ text, accepted }, index) => (
        <Text
          key={index}
          selectable
          numberOfLines={3}
          tone={accepted ? "text" : "danger"}
          style={styles.raw}
        >
          {accepted ? text : `Dropped: ${text}`}
        </Text>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  raw: { fontFamily: Platform.OS === "ios" ? "Menlo" : "monospace", fontSize: 13, lineHeight: 18 },
});
