import { type ChartFact, FACT_LABELS } from "@/charts/chart";
import type { KapHeader } from "@/charts/kap/header";

/** A field of `BSB/`, which old charts call `NOS/`. */
export const imageField = (header: KapHeader, key: string) =>
  header.field("BSB", key) ?? header.field("NOS", key);

/** Of the last correction, or else of the edition. */
export function chartDate(header: KapHeader): string | null {
  const isDayFirst = header.comments.some((line) => /imgkap/i.test(line));
  return (
    isoDate(header.field("NTM", "ND"), isDayFirst) ?? isoDate(header.field("CED", "ED"), isDayFirst)
  );
}

/** Chart offices write the month first, and imgkap the day. */
function isoDate(text: string | undefined, isDayFirst: boolean): string | null {
  const parts = /^(\d\d?)\/(\d\d?)\/(\d{4}|\d\d)$/.exec(text ?? "");
  if (!parts) return null;
  const [first, second, year] = parts.slice(1).map(Number);
  const [day, month] =
    (isDayFirst && second <= 12) || first > 12 ? [first, second] : [second, first];
  const fullYear = year >= 100 ? year : year + (year < 50 ? 2000 : 1900);
  const date = new Date(Date.UTC(fullYear, month - 1, day));
  return date.getUTCMonth() === month - 1 ? date.toISOString().slice(0, 10) : null;
}

export function chartFacts(header: KapHeader, isShifted: boolean): ChartFact[] {
  const datum = header.field("KNP", "GD") ?? "Unknown";
  const units = header.field("KNP", "UN")?.toLowerCase().replace("meter", "metre");
  const facts = [
    [FACT_LABELS.depthUnits, units ?? "unknown"],
    ["Sounding datum", header.field("KNP", "SD")],
    [FACT_LABELS.datum, isShifted ? `${datum}, shifted to WGS 84` : datum],
    ["Projection", header.field("KNP", "PR")],
    ["Chart number", imageField(header, "NU")],
    ["Edition", header.field("CED", "SE")],
  ];
  return facts.flatMap(([label, value]) => (label && value ? [{ label, value }] : []));
}
