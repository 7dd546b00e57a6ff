import { useSnapshot } from "valtio";

import type { ForecastModel } from "@/api/forecasts";
import { useFormat } from "@/settings/hooks/useFormat";
import { ChoiceRow } from "@/ui/ChoiceRow";
import { NumberField } from "@/ui/NumberField";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";
import { SwitchRow } from "@/ui/SwitchRow";
import { labelled, ParamSwitches } from "@/weather/download/components/ForecastOptions";
import { BUDGET_KB, changeDraft, corridorDraft } from "@/weather/greatCircle/ask/draft";
import { modelsBeyond, optionsOf } from "@/weather/greatCircle/ask/order";

interface Props {
  models: readonly ForecastModel[];
  chain: readonly ForecastModel[];
  /** What the budget buys. */
  summary?: string;
}

const named = ({ id, name, isGreatCircle }: ForecastModel) => ({
  value: id,
  label: isGreatCircle ? `${name} (great-circle only)` : name,
});

export function ContentSections({ models, chain, summary }: Props) {
  const format = useFormat();
  const draft = useSnapshot(corridorDraft);
  const { offered, mostDays, resolution, step, days, params } = optionsOf(draft, chain);
  const [first, second] = chain;
  const others = modelsBeyond(models, first);
  const runs = Array.from(new Set(chain.map(({ run }) => format.dateTime(Date.parse(run))))).join(
    " and ",
  );
  return (
    <>
      <Section footer={`Last known run: ${runs}. Days count from the run.`}>
        <ChoiceRow
          title="Model"
          options={models.map(named)}
          value={first.id}
          onChange={(model) => changeDraft({ model, beyond: null })}
        />
        {others.length > 0 && (
          <ChoiceRow
            title="Beyond it"
            options={[{ value: "", label: "Nothing" }, ...others.map(named)]}
            value={second?.id ?? ""}
            onChange={(beyond) => changeDraft({ beyond })}
          />
        )}
        <ChoiceRow
          title="Days"
          options={Array.from({ length: mostDays }, (_, i) => ({
            value: i + 1,
            label: `${i + 1}`,
          }))}
          value={days}
          onChange={(count) => changeDraft({ days: count })}
        />
        <SwitchRow
          title="Fit a budget"
          subtitle="Picks resolution, step and precision"
          value={draft.fitsBudget}
          onChange={(fitsBudget) => changeDraft({ fitsBudget })}
        />
        {draft.fitsBudget && (
          <NumberField
            label="Best forecast in (kB)"
            {...BUDGET_KB}
            value={draft.budgetKb ?? undefined}
            onChange={(kb) => changeDraft({ budgetKb: kb ?? null })}
          />
        )}
        {draft.fitsBudget && !!summary && <Row title="You get" subtitle={summary} />}
        {!draft.fitsBudget && (
          <ChoiceRow
            title="Resolution"
            options={labelled(first.resolutions, "°")}
            value={resolution}
            onChange={(deg) => changeDraft({ resolution: deg })}
          />
        )}
        {!draft.fitsBudget && (
          <ChoiceRow
            title="Step"
            options={labelled(first.steps, " h")}
            value={step}
            onChange={(hours) => changeDraft({ step: hours })}
          />
        )}
      </Section>
      <Section>
        <SwitchRow
          title="See what is coming"
          subtitle="Coarse pressure for 600 nm either side"
          value={draft.outerPressure}
          onChange={(outerPressure) => changeDraft({ outerPressure })}
        />
      </Section>
      <ParamSwitches
        offered={offered}
        chosen={params}
        onChange={(chosen) => changeDraft({ params: chosen })}
      />
    </>
  );
}
