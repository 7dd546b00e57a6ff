import { useSnapshot } from "valtio";

import type { ForecastModel, ForecastParam, ForecastRequest } from "@/api/forecasts";
import { useFormat } from "@/settings/hooks/useFormat";
import { satelliteLink } from "@/transfers/satellite/store";
import { ChoiceRow } from "@/ui/ChoiceRow";
import { Section } from "@/ui/Section";
import { SwitchRow } from "@/ui/SwitchRow";
import { quantitiesOf } from "@/weather/cut/products";
import { quantityTitle } from "@/weather/display";
import { downloadChoice } from "@/weather/download/choice";

interface Props {
  models: readonly ForecastModel[];
  model: ForecastModel;
  request: ForecastRequest;
}

export const labelled = (values: readonly number[], unit: string) =>
  values.map((value) => ({ value, label: `${Number(value.toFixed(3))}${unit}` }));

export function ForecastOptions({ models, model, request }: Props) {
  const format = useFormat();
  const runMs = Date.parse(model.run);
  // On the satellite link the list is a stored one, so the server's run is not known.
  const run = useSnapshot(satelliteLink).on
    ? "You get the server's newest run"
    : `Run ${format.fullTime(runMs)} · ${format.age(runMs)}`;
  const days = Array.from({ length: Math.max(1, model.days) }, (_, i) => i + 1);
  return (
    <>
      <Section footer={`${run}. Days count from the run.`}>
        <ChoiceRow
          title="Model"
          options={models.map(({ id, name }) => ({ value: id, label: name }))}
          value={model.id}
          onChange={(id) => (downloadChoice.model = id)}
        />
        <ChoiceRow
          title="Resolution"
          options={labelled(model.resolutions, "°")}
          value={request.resolution}
          onChange={(deg) => (downloadChoice.resolution = deg)}
        />
        <ChoiceRow
          title="Step"
          options={labelled(model.steps, " h")}
          value={request.step}
          onChange={(hours) => (downloadChoice.step = hours)}
        />
        <ChoiceRow
          title="Days"
          options={labelled(days, "")}
          value={request.days ?? model.days}
          onChange={(count) => (downloadChoice.days = count)}
        />
      </Section>
      <ParamSwitches
        offered={model.params}
        chosen={request.params}
        onChange={(params) => Object.assign(downloadChoice, { params })}
      />
    </>
  );
}

interface ParamProps {
  offered: readonly ForecastParam[];
  chosen: readonly ForecastParam[];
  onChange: (chosen: ForecastParam[]) => void;
}

export function ParamSwitches({ offered, chosen, onChange }: ParamProps) {
  const toggle = (param: ForecastParam, isOn: boolean) => {
    const others = chosen.filter((each) => each !== param);
    onChange(isOn ? [...others, param] : others);
  };
  return (
    <Section title="Parameters">
      {offered.map((param) => (
        <SwitchRow
          key={param}
          title={quantityTitle(quantitiesOf(param)[0])}
          value={chosen.includes(param)}
          onChange={(isOn) => toggle(param, isOn)}
        />
      ))}
    </Section>
  );
}
