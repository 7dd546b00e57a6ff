import { router } from "expo-router";
import { useSnapshot } from "valtio";

import { useFormat } from "@/settings/hooks/useFormat";
import { startLibrary } from "@/startline/starts/library";
import { verdictOf, wasOver } from "@/startline/starts/words";
import { EmptyState } from "@/ui/EmptyState";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";
import { Sheet } from "@/ui/Sheet";
import { usePages } from "@/ui/usePages";

export function StartsSheet() {
  const { starts, loaded } = useSnapshot(startLibrary);
  const format = useFormat();
  const { first, end, pager } = usePages(starts.length, "Starts");
  return (
    <Sheet title="Saved starts" parent="/startline" detent="full">
      {pager}
      {starts.length > 0 ? (
        <Section>
          {starts.slice(first, end).map((start) => (
            <Row
              key={start.id}
              icon={wasOver(start.result) ? "warning" : "flag"}
              title={verdictOf(start)}
              subtitle={`${start.practice ? "Practice · " : ""}${format.dateTime(start.gunMs)}`}
              value={format.speed(start.result.sogKn)}
              chevron
              onPress={() => router.push(`/startline/starts/replay?id=${start.id}`)}
            />
          ))}
        </Section>
      ) : (
        <EmptyState
          icon="flag"
          title={loaded ? "No starts yet" : "Loading…"}
          message="Set the line and run the timer. Each start is saved at the gun."
        />
      )}
    </Sheet>
  );
}
