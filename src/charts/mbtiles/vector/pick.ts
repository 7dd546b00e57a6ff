import type { Finding, PickQuery } from "@/charts/chart";
import { nameOf, type VectorContent, valueText } from "@/charts/mbtiles/vector/content";
import type { Properties } from "@/charts/mbtiles/vector/decode";
import type { Cell, Feature } from "@/charts/s57/cell";
import { capitalised } from "@/charts/s57/describeAttributes";
import { pickCell } from "@/charts/s57/pick";
import { Reach } from "@/charts/s57/pickReach";
import type { Job } from "@/jobs/job";

const WITHOUT_DEPTH = new Map([
  ["DEPARE", "Depth area, depth not given"],
  ["DRGARE", "Dredged area, depth not given"],
  ["SOUNDG", "Sounding, depth not given"],
]);
/** On the scale of S-57 findings. */
const RANKS = { point: 7, ground: 5, line: 3, area: 2 };

/** What neighbouring tiles have within a finger's reach, most important first. */
export function* pickContents(contents: VectorContent[], query: PickQuery): Job<Finding[]> {
  if (contents.length === 0) return [];
  const search: Cell["search"] = (...box) =>
    contents.flatMap(({ nautical }) => nautical.search(...box));
  const charted = yield* pickCell({ ...contents[0].nautical, search }, query);
  // Tiles carry no notes or pictures.
  const findings = charted.map((finding): Finding => ({ ...finding, attachments: [] }));
  const reach = new Reach(query.at);
  for (const { general, properties } of contents) {
    for (const feature of general.search(...reach.box(query.radiusM))) {
      yield;
      const distanceM = reach.to(feature.geometry);
      if (distanceM > (feature.geometry.kind === "area" ? 0 : query.radiusM)) continue;
      const nearness = 0.9 * (1 - distanceM / query.radiusM);
      findings.push(findingOf(feature, properties[feature.index], nearness));
    }
  }
  // A line or an area comes once from each tile that it crosses.
  const seen = new Set<string>();
  return findings
    .sort((a, b) => b.importance - a.importance)
    .filter(({ summary, attributes }) => {
      const key = JSON.stringify([summary, attributes]);
      return !seen.has(key) && seen.add(key);
    });
}

function findingOf(feature: Feature, properties: Properties, nearness: number): Finding {
  const { kind } = feature.geometry;
  const depthless = WITHOUT_DEPTH.get(feature.class);
  const layer = depthless ?? capitalised(feature.class.replace(/_/g, " "));
  const name = nameOf(properties);
  const shape = kind === "point" || kind === "line" ? kind : depthless ? "ground" : "area";
  return {
    summary: name ? `${name} (${layer})` : layer,
    importance: RANKS[shape] + nearness,
    role: kind === "point" ? "mark" : "place",
    class: feature.class,
    attributes: { ...properties },
    details: Object.entries(properties).map(([label, value]) => ({
      label,
      value: valueText(value),
    })),
    attachments: [],
  };
}
