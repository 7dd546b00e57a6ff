import { useSnapshot } from "valtio";
import { StorageBanner } from "@/settings/components/StorageBanner";
import { useFormat } from "@/settings/hooks/useFormat";
import { changeSetting, SETTING_CHOICES, type Settings, settings } from "@/settings/store";
import { ChoiceRow } from "@/ui/ChoiceRow";
import { Section } from "@/ui/Section";
import { Sheet } from "@/ui/Sheet";
import { LENGTH_UNITS, PRESSURE_UNITS, SPEED_UNITS, TEMPERATURE_UNITS } from "@/units/preferences";

type Choosable = Exclude<keyof Settings, "noticeAccepted">;

const UNITS = { ...SPEED_UNITS, ...LENGTH_UNITS, ...TEMPERATURE_UNITS, ...PRESSURE_UNITS };

const WORDS: Record<Exclude<Settings[Choosable], keyof typeof UNITS>, string> = {
  auto: "Auto",
  day: "Day",
  dusk: "Dusk",
  night: "Night",
  minutes: "Degrees, minutes",
  seconds: "Degrees, minutes, seconds",
  degrees: "Decimal degrees",
  utc: "UTC",
  local: "Local",
  "24h": "24-hour",
  "12h": "12-hour",
  dayFirst: "31 Dec",
  monthFirst: "Dec 31",
};

const LABELS: Record<string, string> = {
  ...WORDS,
  ...Object.fromEntries(Object.entries(UNITS).map(([id, { symbol }]) => [id, symbol])),
};

function SettingRow({ title, name }: { title: string; name: Choosable }) {
  return (
    <ChoiceRow<Settings[Choosable]>
      title={title}
      options={SETTING_CHOICES[name].map((value) => ({ value, label: LABELS[value] }))}
      value={useSnapshot(settings)[name]}
      onChange={(value) => changeSetting(name, value)}
    />
  );
}

const SAMPLE_POSITION = { lat: 50.1523, lon: -5.0661 };

export function SettingsSheet() {
  const format = useFormat();
  const { timeZone } = useSnapshot(settings);
  return (
    <Sheet title="Settings" detent="full" parent="/menu">
      <StorageBanner />
      <Section footer="Auto follows the sun. Night uses only red and amber, to spare your night vision.">
        <SettingRow title="Theme" name="theme" />
      </Section>
      <Section title="Units">
        <SettingRow title="Boat speed" name="speed" />
        <SettingRow title="Wind speed" name="wind" />
        <SettingRow title="Distance" name="distance" />
        <SettingRow title="Depth" name="depth" />
        <SettingRow title="Height" name="height" />
        <SettingRow title="Temperature" name="temperature" />
        <SettingRow title="Pressure" name="pressure" />
      </Section>
      <Section footer={`For example ${format.position(SAMPLE_POSITION)}`}>
        <SettingRow title="Position" name="position" />
      </Section>
      <Section title="Time" footer="Local is this device's time zone, wherever the chart is.">
        <SettingRow title="Time zone" name="timeZone" />
        {timeZone === "local" && <SettingRow title="Clock" name="clock" />}
        <SettingRow title="Date" name="dateOrder" />
      </Section>
    </Sheet>
  );
}
