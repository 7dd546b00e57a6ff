import { useFormat } from "@/settings/hooks/useFormat";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";
import { countOf } from "@/units/count";
import { quantityTitle } from "@/weather/display";
import type { Forecast } from "@/weather/forecast";
import { sortedTimes } from "@/weather/grib/summary";
import type { GribFile } from "@/weather/gribFiles";
import { isFieldQuantity } from "@/weather/quantities";

export function WeatherFileFacts({ file, forecast }: { file: GribFile; forecast?: Forecast }) {
  const format = useFormat();
  const quantities = forecast?.quantities() ?? file.params;
  const named = quantities.filter((each) => !isFieldQuantity(each)).map(quantityTitle);
  const others = quantities.length - named.length;
  const layers = others > 0 ? [...named, countOf(others, "other field")] : named;
  const times = sortedTimes(quantities.flatMap((each) => forecast?.validTimes(each) ?? []));
  return (
    <Section title="File">
      <Row title="Model" value={file.model} />
      <Row title="Run" subtitle={format.age(file.runTime)} value={format.fullTime(file.runTime)} />
      <Row title="From" value={format.dateTime(times[0])} />
      <Row
        title="Until"
        subtitle={countOf(file.steps, "step")}
        value={format.dateTime(times.at(-1))}
      />
      <Row title="Area" value={format.area(file.bbox).replace(", ", "\n")} />
      <Row title="Size" value={format.fileSize(file.sizeBytes)} />
      <Row title="Layers" subtitle={layers.join(", ")} />
    </Section>
  );
}
