import type { Finding, PickQuery } from "@/charts/chart";
import { classOf, partsAt } from "@/charts/s52/aids/attributes";
import { isDanger, isObstacle } from "@/charts/s52/dangers";
import { isDoubtful } from "@/charts/s52/soundings";
import { graceOf, isInForce } from "@/charts/s52/visibility";
import type { Cell, Feature } from "@/charts/s57/cell";
import { isOverhead, summaryOf } from "@/charts/s57/describe";
import {
  attachmentsOf,
  capitalised,
  detailsOf,
  typedAttributes,
} from "@/charts/s57/describeAttributes";
import { depthWords } from "@/charts/s57/describeMeasures";
import { Reach } from "@/charts/s57/pickReach";
import type { Job } from "@/jobs/job";

const EQUIPMENT = ["LIGHTS", "FOGSIG", "RTPBCN", "TOPMAR", "DAYMAR", "RADRFL", "RETRFL"];
/** What can carry equipment, likeliest first. */
const CARRIERS = [/^(BOY|BCN|LITFLT|LITVES)/, /^(LNDMRK|PILPNT|OFSPLF|MORFAC|BUISGL|SILTNK)$/];
const WARNINGS =
  /^(RESARE|CTNARE|MIPARE|UNSARE|MARCUL|FSHFAC|DMPGRD|CBL|PIP|TS[SE]|PRCARE|ACHARE|FAIRWY)/;
const BACKGROUND = /^(M_|C_|\$|(ADMARE|CONZNE|COSARE|EXEZNE|FSHZNE|TESARE|MAGVAR|COALNE)$)/;
const GROUND = /^(DEPARE|DRGARE|LNDARE)$/;

/** Within one rank the nearer comes first. */
// prettier-ignore
const RANKS = {
  hazardOrAid: 9, overhead: 8, point: 7, sounding: 6, ground: 5, warning: 4, line: 3, area: 2,
  survey: 1, background: 0,
};

/** What a cell has within a finger's reach of a place, most important first. */
export function* pickCell(cell: Cell, query: PickQuery): Job<Finding[]> {
  const reach = new Reach(query.at);
  const near = cell.search(...reach.box(query.radiusM));
  const findings = nearestSounding(near, reach, query);
  for (const feature of near) {
    yield;
    const distanceM = reach.to(feature.geometry);
    // An area counts only under the finger itself, unless it is one that a sailor aims at.
    const isAimedAt = feature.geometry.kind !== "area" || isDanger(feature) || isOverhead(feature);
    if (distanceM > (isAimedAt ? query.radiusM : 0)) continue;
    const [first, ...parts] = assemblyOf(feature, cell);
    if (first !== feature || [first, ...parts].every((each) => isTooSmall(each, query))) continue;
    const finding = findingOf(feature, parts, query);
    finding.importance += nearness(distanceM, query);
    findings.push(finding);
  }
  return findings.sort((a, b) => b.importance - a.importance);
}

const nearness = (distanceM: number, { radiusM }: PickQuery) => 0.9 * (1 - distanceM / radiusM);

/** A symbol left off the chart at this scale cannot be what was tapped. Hazards always count. */
function isTooSmall(feature: Feature, { scale }: PickQuery): boolean {
  const { geometry, attributes } = feature;
  if (geometry.kind === "area" || isDanger(feature) || isObstacle(feature)) return false;
  return scale / graceOf(feature) > (Number(attributes.SCAMIN) || Infinity);
}

/** The one thing that a feature belongs to: its structure first, then the equipment on it. */
function assemblyOf(feature: Feature, cell: Cell): Feature[] {
  const place = (each: Feature) => {
    const kind = classOf(each);
    const equipment = EQUIPMENT.indexOf(kind);
    return equipment >= 0 ? CARRIERS.length + equipment : CARRIERS.findIndex((c) => c.test(kind));
  };
  if (place(feature) < 0) return [feature];
  const [first, ...rest] = [feature, ...partsAt(feature, cell)]
    .filter((each) => place(each) >= 0)
    .sort((a, b) => place(a) - place(b) || a.index - b.index);
  const equipment = rest.filter((each) => place(each) >= CARRIERS.length);
  return first === feature || equipment.includes(feature) ? [first, ...equipment] : [feature];
}

function standingOf(feature: Feature, parts: Feature[]): [Finding["role"], number] {
  const kind = classOf(feature);
  const shape = feature.geometry.kind;
  if (isDanger(feature)) return ["danger", RANKS.hazardOrAid];
  if (parts.length > 0 || CARRIERS[0].test(kind) || EQUIPMENT.includes(kind)) {
    return ["mark", RANKS.hazardOrAid];
  }
  if (isOverhead(feature)) return ["mark", RANKS.overhead];
  if (kind === "M_QUAL") return ["survey", RANKS.survey];
  if (BACKGROUND.test(kind)) return ["background", RANKS.background];
  if (shape === "point") return ["mark", RANKS.point];
  if (GROUND.test(kind)) return ["place", RANKS.ground];
  if (WARNINGS.test(kind)) return ["place", RANKS.warning];
  return ["place", shape === "line" ? RANKS.line : RANKS.area];
}

function findingOf(feature: Feature, parts: Feature[], query: PickQuery): Finding {
  const [role, importance] = standingOf(feature, parts);
  const isInSeason = isInForce(feature, query.style.today);
  const { geometry } = feature;
  // Every buoy swings, so offices mark them all approximate.
  const isRough =
    geometry.kind === "point" &&
    !classOf(feature).startsWith("BOY") &&
    isApproximate(geometry.quality);
  return {
    summary:
      summaryOf(feature, parts, query) +
      (isRough ? ", position approximate" : "") +
      (isInSeason ? "" : " (not in effect today)"),
    importance,
    role,
    class: feature.class,
    attributes: typedAttributes(feature.attributes),
    details: detailsOf(feature.attributes, query.format),
    attachments: attachmentsOf(feature.attributes),
    parts: parts.map((part) => findingOf(part, [], query)),
  };
}

/** Any QUAPOS but surveyed, precisely known or calculated. */
const isApproximate = (quality: number) => ![0, 1, 10, 11].includes(quality);

function nearestSounding(near: Feature[], reach: Reach, query: PickQuery): Finding[] {
  let nearest: { feature: Feature; depthM: number; quality: number } | undefined;
  let leastM = query.radiusM;
  for (const feature of near) {
    if (feature.geometry.kind !== "soundings") continue;
    const { points, qualities } = feature.geometry;
    for (let i = 0; i < points.length; i += 3) {
      const distanceM = reach.toPoint(points[i], points[i + 1]);
      if (distanceM > leastM) continue;
      leastM = distanceM;
      nearest = { feature, depthM: points[i + 2], quality: qualities[i / 3] };
    }
  }
  if (!nearest) return [];
  const { feature, depthM, quality } = nearest;
  const { format } = query;
  const depth = depthWords(depthM, format.units.depth);
  const finding = findingOf(feature, [], query);
  const doubt = isDoubtful(feature, quality) ? ", doubtful" : "";
  return [
    {
      ...finding,
      summary: `Nearest sounding ${depth.replace("depth ", "")}${doubt}`,
      importance: RANKS.sounding,
      role: "place",
      attributes: { ...finding.attributes, DEPTH: depthM },
      details: [
        { label: "Sounding", value: capitalised(depth) },
        { label: "From the tapped place", value: format.distance(leastM) },
        ...finding.details,
      ],
    },
  ];
}
