import { messageOf } from "@/bytes/errors";
import type { ChartInfo } from "@/charts/chart";
import { DEPTH_UNITS, type DepthReading } from "@/charts/shapefile/depths";
import { LAYER_COLOURS, type LayerLook } from "@/charts/shapefile/layer";
import { changeLook } from "@/charts/shapefile/store";
import { reportProblem } from "@/files/imports";
import { ChoiceRow } from "@/ui/ChoiceRow";

const COLOURS = Object.entries(LAYER_COLOURS).map(([value, label]) => ({
  value: value as LayerLook["colour"],
  label,
}));
const UNITS = Object.entries(DEPTH_UNITS).map(([value, { title }]) => ({
  value: value as DepthReading["unit"],
  label: title,
}));
const SIGNS: { value: DepthReading["sign"]; label: string }[] = [
  { value: 1, label: "Positive" },
  { value: -1, label: "Negative" },
];

/** How a shapefile is drawn. Nothing for any other chart. */
export function LayerLookRows({ chart }: { chart: ChartInfo }) {
  if (!chart.shapefile) return null;
  const { fields, look } = chart.shapefile;
  const { colour, labelField, depths } = look;
  const change = (changes: Partial<LayerLook>) =>
    changeLook(chart.id, changes).catch((error) =>
      reportProblem(chart.name, `The change could not be saved. ${messageOf(error)}`),
    );
  if (depths) {
    return (
      <>
        <ChoiceRow
          title="File’s unit"
          options={UNITS}
          value={depths.unit}
          onChange={(unit) => change({ depths: { ...depths, unit } })}
        />
        <ChoiceRow
          title="Depths are"
          options={SIGNS}
          value={depths.sign}
          onChange={(sign) => change({ depths: { ...depths, sign } })}
        />
      </>
    );
  }
  const labels = [
    { value: null, label: "None" },
    ...fields.map((value) => ({ value, label: value })),
  ];
  return (
    <>
      <ChoiceRow
        title="Colour"
        options={COLOURS}
        value={colour}
        onChange={(colour) => change({ colour })}
      />
      {fields.length > 0 && (
        <ChoiceRow<string | null>
          title="Label"
          options={labels}
          value={labelField}
          onChange={(labelField) => change({ labelField })}
        />
      )}
    </>
  );
}
