import { router, useLocalSearchParams } from "expo-router";
import { useEffect, useState } from "react";
import { useSnapshot } from "valtio";

import { shareGpxFile } from "@/routes/gpx/share";
import { useFormat } from "@/settings/hooks/useFormat";
import { StartReplay } from "@/startline/components/StartReplay";
import { reportStartFault } from "@/startline/starts/fault";
import { exportName, gpxOfStart } from "@/startline/starts/gpx";
import { startLibrary, trackOfStart } from "@/startline/starts/library";
import { deleteStart } from "@/startline/starts/recorder";
import type { Sample, SavedStart } from "@/startline/starts/types";
import { kindOf, placeOf, verdictOf, wasOver } from "@/startline/starts/words";
import { Button } from "@/ui/Button";
import { ConfirmButton } from "@/ui/ConfirmButton";
import { EmptyState } from "@/ui/EmptyState";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";
import { Sheet } from "@/ui/Sheet";
import { DASH } from "@/units/missing";

const LIST = "/startline/starts";

export function SavedStartSheet() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { starts, loaded } = useSnapshot(startLibrary);
  const start = starts.find((one) => one.id === id);
  return (
    <Sheet title={start ? kindOf(start) : "Start"} parent={LIST} detent="full">
      {start ? (
        <Review key={start.id} start={start} />
      ) : (
        <EmptyState title={loaded ? "This start is no longer saved" : "Loading…"} />
      )}
    </Sheet>
  );
}

function Review({ start }: { start: SavedStart }) {
  const format = useFormat();
  const [track, setTrack] = useState<Sample[]>();
  useEffect(() => {
    trackOfStart(start.id).then(setTrack, reportStartFault);
  }, [start]);

  const { result } = start;
  const over = wasOver(result);
  const metres = (value: number | null) =>
    value === null ? DASH : `${format.number(Math.abs(value), 1)} m`;
  return (
    <>
      {track && <StartReplay start={start} track={track} />}
      <Section title={format.dateTime(start.gunMs)}>
        <Row icon={over ? "warning" : "flag"} title={verdictOf(start)} />
        <Row
          title={over ? "Over at the gun" : "Behind at the gun"}
          value={metres(result.distanceM)}
        />
        <Row title="Speed at the gun" value={format.speed(result.sogKn)} />
        <Row title="Place on the line" value={placeOf(result)} />
        <Row title="Line length" value={metres(result.lineLengthM)} />
      </Section>
      <Button
        title="Export GPX"
        icon="share"
        variant="secondary"
        disabled={!track}
        onPress={() =>
          track && shareGpxFile(exportName(start), gpxOfStart(start, track)).catch(reportStartFault)
        }
      />
      <ConfirmButton
        title="Delete"
        confirmTitle="Delete start"
        onConfirm={() => deleteStart(start.id).then(() => router.dismissTo(LIST), reportStartFault)}
      />
    </>
  );
}
