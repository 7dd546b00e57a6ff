import { useChosenRoute } from "@/charts/harbour/hooks/useChosenRoute";
import type { HarbourFilter } from "@/charts/harbour/hooks/useHarbourSearch";
import { useFormat } from "@/settings/hooks/useFormat";
import { ChoiceRow } from "@/ui/ChoiceRow";
import { Section } from "@/ui/Section";
import { Segments } from "@/ui/Segments";
import { TextField } from "@/ui/TextField";
import { METRES_PER_NM } from "@/units/measures";

const SCOPES = [
  { value: "all", label: "All" },
  { value: "boat", label: "Near boat" },
  { value: "view", label: "In view" },
  { value: "route", label: "Along route" },
] as const;
const REACHES_M = [2, 10, 25, 50, 200].map((miles) => miles * METRES_PER_NM);

export const NO_FILTER: HarbourFilter = { name: "", scope: "all", withinM: REACHES_M[2] };

interface HarbourFiltersProps {
  filter: HarbourFilter;
  onChange: (change: Partial<HarbourFilter>) => void;
}

export function HarbourFilters({ filter, onChange }: HarbourFiltersProps) {
  const { name, scope, withinM } = filter;
  const { routeId, options } = useChosenRoute(filter.routeId);
  const format = useFormat();
  return (
    <>
      <Segments
        title="Where"
        options={SCOPES}
        value={scope}
        onChange={(next) => onChange({ scope: next })}
      />
      <Section>
        <TextField
          label="Harbour or country"
          autoCorrect={false}
          returnKeyType="search"
          value={name}
          onChange={(next) => onChange({ name: next })}
        />
        {scope === "route" && !!routeId && (
          <ChoiceRow
            title="Route"
            options={options}
            value={routeId}
            onChange={(next) => onChange({ routeId: next })}
          />
        )}
        {(scope === "boat" || scope === "route") && (
          <ChoiceRow
            title="Within"
            options={REACHES_M.map((value) => ({ value, label: format.distance(value) }))}
            value={withinM}
            onChange={(next) => onChange({ withinM: next })}
          />
        )}
      </Section>
    </>
  );
}
