import { bboxContains } from "@/geo/bbox";
import { DAY_MS, HOUR_MS } from "@/units/measures";
import { PRODUCTS } from "@/weather/cut/products";
import { corridorOutline } from "@/weather/greatCircle/corridor";
import { EARLY_HOURS, OUTER, type Part, type Passage } from "@/weather/greatCircle/plan";
import type { CorridorChoice } from "@/weather/greatCircle/request";
import type { NamedQuantity } from "@/weather/quantities";

/** How many times coarser than in an area download the values of a quantity are kept. */
export function looseness(quantity: NamedQuantity): number {
  return quantity === "wind" || quantity === "gust" || quantity === "pressure" ? 8 : 4;
}

/** Says what the parts hold, and where they hold less than was asked for. */
export function choiceOf(passage: Passage, parts: Part[], coarseness: number): CorridorChoice {
  const { request, fromMs, toMs } = passage;
  const later = parts.find(({ role }) => role === "later");
  const windErrorMps = (PRODUCTS.wind[0].precision * looseness("wind") * coarseness) / 2;
  const used = Array.from(new Set(parts.map(({ model }) => model)));
  const span = (ms: number) =>
    ms % DAY_MS === 0 && ms > DAY_MS ? `${ms / DAY_MS} days` : `${+(ms / HOUR_MS).toFixed(2)} h`;

  const sentences = parts.map(({ role, model, resolution, stepHours, steps }) => {
    const detail = `${resolution}° every ${stepHours} h`;
    if (role === "outer") return `Pressure for ${OUTER.halfWidthNm} nm either side at ${detail}.`;
    const until = span((steps.at(-1)?.timeMs ?? fromMs) - fromMs);
    return `${role === "later" ? "Then" : `${model.name} at`} ${detail}, out to ${until}.`;
  });
  if (request.params.includes("wind")) sentences.push(`Wind within ${windErrorMps} m/s.`);
  const gaps = passage.models
    .filter((model) => !used.includes(model))
    .map(({ name }) => `${name} has nothing for this corridor.`);
  const edge = corridorOutline(request.corridor);
  const cut = request.params.filter((param) => {
    const holders = used.filter(({ params }) => params.includes(param));
    return !edge.every((point) => holders.some(({ bbox }) => bboxContains(bbox, point)));
  });
  if (cut.length > 0)
    gaps.push(`Part of the corridor will have no ${cut.join(", ").replace(/, (\w+)$/, " or $1")}.`);

  return {
    resolution: parts[0].resolution,
    stepHours: parts[0].stepHours,
    later: later && {
      afterHours: EARLY_HOURS,
      resolution: later.resolution,
      stepHours: later.stepHours,
    },
    windErrorMps,
    days: (toMs - fromMs) / DAY_MS,
    models: used.map(({ id }) => id),
    summary: [...sentences, ...gaps].join(" "),
    shortfall: gaps.join(" ") || undefined,
  };
}
