import { useSnapshot } from "valtio";
import { changeLayout, instrumentLayout } from "@/instruments/layout";
import { type PhoneSensor, phoneSensors, sensorFaults } from "@/instruments/phoneSensors";
import { boatData } from "@/position/store";
import { Banner } from "@/ui/Banner";
import { ChoiceRow } from "@/ui/ChoiceRow";
import { Section } from "@/ui/Section";
import { SwitchRow } from "@/ui/SwitchRow";

const MOUNTS = [
  { value: "flat", label: "Flat" },
  { value: "vertical", label: "Vertical" },
] as const;

const MOUNT_ADVICE = {
  flat: "Fix the phone face up, with its top edge toward the bow.",
  vertical: "Fix the phone upright, top edge up, with its screen facing aft.",
};

const switchSensor = (sensor: PhoneSensor) => (on: boolean) => void (phoneSensors[sensor] = on);

export function InstrumentOptions() {
  const { heelCompensation, compassMount } = useSnapshot(instrumentLayout);
  const { compass, barometer } = useSnapshot(phoneSensors);
  const faults = new Set(Object.values(useSnapshot(sensorFaults)));
  const noHeel = useSnapshot(boatData).readings.heelDeg === undefined;
  return (
    <>
      <Section title="Wind">
        <SwitchRow
          title="Heel compensation"
          subtitle={
            heelCompensation && noHeel
              ? "No heel reading, so the wind is uncorrected"
              : "Leave off if your instruments already do it"
          }
          value={heelCompensation}
          onChange={(on) => changeLayout({ heelCompensation: on })}
        />
      </Section>
      <Section
        title="This phone's sensors"
        footer={`${MOUNT_ADVICE[compassMount]} The boat's own instruments come first.`}
      >
        <SwitchRow title="Compass and heel" value={compass} onChange={switchSensor("compass")} />
        <ChoiceRow
          title="Compass mount"
          options={MOUNTS}
          value={compassMount}
          onChange={(mount) => changeLayout({ compassMount: mount })}
        />
        <SwitchRow title="Barometer" value={barometer} onChange={switchSensor("barometer")} />
      </Section>
      {[...faults].map((fault) => (
        <Banner key={fault} tone="warning" message={fault} />
      ))}
    </>
  );
}
