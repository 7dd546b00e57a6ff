import { router, useFocusEffect } from "expo-router";
import { useCallback, useRef, useState } from "react";
import { useSnapshot } from "valtio";

import { usePolarOptions } from "@/boat/hooks/usePolarOptions";
import { polarChoice } from "@/boat/polar/store";
import { chartTime, showTime } from "@/map/time";
import { PastRuns } from "@/routing/components/PastRuns";
import { RoutingEnds } from "@/routing/components/RoutingEnds";
import { RoutingLimits } from "@/routing/components/RoutingLimits";
import type { LimitName } from "@/routing/limits";
import {
  cancelRouting,
  changeRoutingChoice,
  routingChoice,
  routingPolar,
  routingRun,
  startRouting,
} from "@/routing/store";
import { useFormat } from "@/settings/hooks/useFormat";
import { Banner } from "@/ui/Banner";
import { Button } from "@/ui/Button";
import { ChoiceRow } from "@/ui/ChoiceRow";
import { EmptyState } from "@/ui/EmptyState";
import { IconButton } from "@/ui/IconButton";
import { ProgressBar } from "@/ui/ProgressBar";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";
import { Sheet } from "@/ui/Sheet";
import { SwitchRow } from "@/ui/SwitchRow";
import { HOUR_MS } from "@/units/measures";
import { CorridorWarningBanner } from "@/weather/greatCircle/passage/components/CorridorWarningBanner";
import { weatherLibrary } from "@/weather/store";

const STEPS = [15, 30, 60, 180].map((value) => ({
  value,
  label: value < 60 ? `${value} min` : `${value / 60} h`,
}));

/** Apart from the form, which costs more to draw fifty times than the routing does. */
function RoutingProgress() {
  return <ProgressBar value={useSnapshot(routingRun).progress} label="Finding the route" />;
}

export function RoutingSheet() {
  const format = useFormat();
  const { from, to, polarId, stepMin, skippedGribIds } = useSnapshot(routingChoice);
  const { running, failure, failureWarning, answer } = useSnapshot(routingRun);
  const polars = usePolarOptions();
  const boatPolarId = useSnapshot(polarChoice).polarId;
  const { timeMs } = useSnapshot(chartTime);
  const files = useSnapshot(weatherLibrary).files.filter(({ status }) => status === "ready");
  const [wrongLimits, setWrongLimits] = useState<LimitName[]>([]);
  // Reading the result moves the slider, which must not move the next run's departure.
  const ranFromMs = useRef<number>(undefined);
  useFocusEffect(
    useCallback(() => {
      if (ranFromMs.current !== undefined) showTime(ranFromMs.current);
      ranFromMs.current = undefined;
    }, []),
  );

  if (files.length === 0) {
    return (
      <Sheet title="Routing">
        <EmptyState
          icon="route"
          title="Routing needs a weather file"
          message="Import one that covers your departure, or load the sample forecast."
          action={{ title: "Weather files", onPress: () => router.push("/weather") }}
        />
        <PastRuns />
      </Sheet>
    );
  }

  const run = async () => {
    const used = files.map(({ id }) => id).filter((id) => !skippedGribIds.includes(id));
    if (!(await startRouting(used, timeMs))) return;
    ranFromMs.current = timeMs;
    // In a task of its own, since this one already renders the form and the pins.
    setTimeout(() => router.navigate("/routing/result"));
  };
  const include = (id: string, on: boolean) => {
    const others = skippedGribIds.filter((skipped) => skipped !== id);
    changeRoutingChoice({ skippedGribIds: on ? others : [...others, id] });
  };
  const footer = running ? (
    <>
      <RoutingProgress />
      <Button title="Cancel" variant="secondary" onPress={cancelRouting} />
    </>
  ) : (
    <>
      {failure && <Banner tone="danger" message={failure} />}
      {failure && failureWarning && <CorridorWarningBanner warning={failureWarning} />}
      {wrongLimits.length > 0 && <Banner tone="warning" message="Correct the limits first." />}
      <Button title="Run routing" disabled={!from || !to || wrongLimits.length > 0} onPress={run} />
    </>
  );

  return (
    <Sheet title="Routing" footer={footer}>
      <RoutingEnds />
      <Section>
        <Row title="Departure" subtitle={format.dateTime(timeMs)}>
          <IconButton
            icon="minus"
            label="Leave an hour earlier"
            onPress={() => showTime((Math.ceil(timeMs / HOUR_MS) - 1) * HOUR_MS)}
          />
          <IconButton
            icon="plus"
            label="Leave an hour later"
            onPress={() => showTime((Math.floor(timeMs / HOUR_MS) + 1) * HOUR_MS)}
          />
        </Row>
        <ChoiceRow
          title="Polar"
          options={polars}
          value={routingPolar(polarId, boatPolarId).id}
          onChange={(id) => changeRoutingChoice({ polarId: id === boatPolarId ? null : id })}
        />
        <ChoiceRow
          title="Time step"
          options={STEPS}
          value={stepMin}
          onChange={(minutes) => changeRoutingChoice({ stepMin: minutes })}
        />
      </Section>
      <Section title="Weather files">
        {files.map(({ id, name, model }) => (
          <SwitchRow
            key={id}
            title={name}
            subtitle={model}
            value={!skippedGribIds.includes(id)}
            onChange={(on) => include(id, on)}
          />
        ))}
      </Section>
      <RoutingLimits onWrong={setWrongLimits} />
      {answer && (
        <Section>
          <Row title="Last result" chevron onPress={() => router.push("/routing/result")} />
        </Section>
      )}
      <PastRuns />
    </Sheet>
  );
}
