import type { GribField, Product } from "@/weather/grib/field";
import type { EnsembleChoice } from "@/weather/quantities";

const MEAN = 0;
const SPREAD = 2;
const UNKNOWN = 255;

/** GRIB 1 has no ensembles, so ECMWF and NCEP each extend its product section. */
export function ensembleOfEdition1(section: Uint8Array): Pick<Product, "member" | "derivation"> {
  const centre = section[4];
  if (centre === 98 && section.length >= 51) {
    const type = section[42];
    if (type === 10 || type === 11) return { member: section[49] };
    if (type === 17 || type === 18) return { derivation: type === 17 ? MEAN : SPREAD };
  }
  if (centre === 7 && section[25] === 2 && section.length >= 44 && section[40] === 1) {
    const [type, number, statistic] = section.subarray(41, 44);
    if (type === 1) return { member: 0 };
    // Members come in pairs, perturbed down and up.
    if (type === 2 || type === 3) return { member: 2 * number + type - 3 };
    return { derivation: type !== 5 ? UNKNOWN : statistic <= 2 ? MEAN : SPREAD };
  }
  return {};
}

/** How well a field answers a choice: 0 is best, and Infinity not at all. */
export function rankFor({ product }: GribField, choice: EnsembleChoice): number {
  const { member, derivation } = product;
  if (member !== undefined) return choice === "mean" || choice === member ? 1 : Infinity;
  if (derivation === undefined) return 2;
  // A spread or the like is a quantity of its own, and the same for every member.
  return choice === "mean" || derivation > 1 ? 0 : Infinity;
}
