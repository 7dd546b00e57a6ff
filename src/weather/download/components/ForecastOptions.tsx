import type { ForecastModel, ForecastParam, ForecastRequest } from "@/api/forecasts";
import { useFormat } from "@/settings/hooks/useFormat";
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

const labelled = (values: readonly number[], unit: string) =>
  values.map((value) => ({ value, label: `${Number(value.toFixed(3))}${unit}` }));

export function ForecastOptions({ models, model, request }: Props) {
  const format = useFormat();
  const runMs = Date.parse(model.run);
  const days = Array.from({ length: Math.max(1, model.days) }, (_, i) => i + 1);
  const toggle = (param: ForecastParam, isOn: boolean) => {
    const others = request.params.filter((each) => each !== param);
    Object.assign(downloadChoice, { params: isOn ? [...others, param] : others });
  };
  return (
    <>
      <Section
        footer={`Run ${format.fullTime(runMs)} · ${format.age(runMs)}. Days count from the run.`}
      >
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
      <Section title="Parameters">
        {model.params.map((param) => (
          <SwitchRow
            key={param}
            title={quantityTitle(quantitiesOf(param)[0])}
            value={request.params.includes(param)}
            onChange={(isOn) => toggle(param, isOn)}
          />
        ))}
      </Section>
    </>
  );
}
