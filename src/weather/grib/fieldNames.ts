import type { GribField } from "@/weather/grib/field";
import type { FieldQuantity } from "@/weather/quantities";

/** Common parameters: the GRIB 2 code, the number in GRIB 1's international table, name and unit. */
const NAMES: [code: string, number: number | null, name: string, symbol: string][] = [
  ["0.0.0", 11, "Temperature", "K"],
  ["0.0.4", 15, "Highest temperature", "K"],
  ["0.0.5", 16, "Lowest temperature", "K"],
  ["0.0.6", 17, "Dew point", "K"],
  ["0.1.1", 52, "Relative humidity", "%"],
  ["0.1.8", 61, "Total precipitation", "mm"],
  ["0.2.0", 31, "Wind direction", "°"],
  ["0.2.1", 32, "Wind speed", "m/s"],
  ["0.2.2", 33, "Wind u", "m/s"],
  ["0.2.3", 34, "Wind v", "m/s"],
  ["0.2.8", 39, "Vertical velocity", "Pa/s"],
  ["0.3.0", 1, "Pressure", "Pa"],
  ["0.3.5", 7, "Geopotential height", "gpm"],
  ["0.6.1", 71, "Cloud cover", "%"],
  ["0.7.6", null, "CAPE", "J/kg"],
  ["0.19.0", 20, "Visibility", "m"],
  ["10.0.4", 101, "Wind wave direction", "°"],
  ["10.0.5", 102, "Wind wave height", "m"],
  ["10.0.6", 103, "Wind wave period", "s"],
  ["10.0.7", 104, "Swell direction", "°"],
  ["10.0.8", 105, "Swell height", "m"],
  ["10.0.9", 106, "Swell period", "s"],
  ["10.0.10", 107, "Primary wave direction", "°"],
  ["10.0.12", 109, "Secondary wave direction", "°"],
  ["10.0.14", null, "Mean wave direction", "°"],
  ["10.1.0", 47, "Current direction", "°"],
  ["10.1.2", 49, "Current u", "m/s"],
  ["10.1.3", 50, "Current v", "m/s"],
  ["10.2.0", 91, "Ice cover", ""],
];

/** Product templates that hold something about the quantity, and not the quantity itself. */
const KINDS: Record<number, string | undefined> = {
  5: "probability",
  6: "percentile",
  7: "error",
  9: "probability",
  10: "percentile",
};

/** Nothing for a field of plain values. An ensemble's mean counts as plain. */
export function kindOf({ product }: GribField): string | undefined {
  const { template = 0, derivation = 0, interval } = product;
  if (derivation > 1) return derivation <= 4 ? "spread" : `statistic-${derivation}`;
  const statistic = interval?.statistic;
  return (
    KINDS[template] ?? (statistic === "maximum" || statistic === "minimum" ? statistic : undefined)
  );
}

export function fieldQuantityOf(field: GribField): FieldQuantity {
  const { code, levelType, level } = field.product;
  const kind = kindOf(field);
  return `field:${code.join(".")}@${levelType}:${level}${kind ? ` ${kind}` : ""}`;
}

/** "Geopotential height, 500 hPa (0.3.5)", and the file's unit if we know it. */
export function describeField(quantity: FieldQuantity): { title: string; symbol: string } {
  const [code, levelType, level, kind] = quantity.split(/[:@ ]/).slice(1);
  const parts = code.split(".").map(Number);
  const isEdition1 = parts.length === 2;
  const known = NAMES.find(([code2, number]) =>
    isEdition1 ? parts[0] < 128 && parts[1] === number : code === code2,
  );
  const where = levelName(isEdition1, Number(levelType), Number(level));
  return {
    title: `${[known?.[2] ?? "Field", where, kind].filter(Boolean).join(", ")} (${code})`,
    symbol: kind === "probability" ? "%" : (known?.[3] ?? ""),
  };
}

function levelName(isEdition1: boolean, type: number, level: number): string {
  if (type === 1) return "surface";
  if (type === 100) return `${isEdition1 ? level : level / 100} hPa`;
  if (type === (isEdition1 ? 105 : 103)) return `${level} m up`;
  if (type === (isEdition1 ? 102 : 101)) return "sea level";
  if (type === 160) return `${level} m deep`;
  if (type === 241 && !isEdition1) return `train ${level}`;
  return type === 10 || type === 200 ? "whole sky" : `level ${level} of type ${type}`;
}
