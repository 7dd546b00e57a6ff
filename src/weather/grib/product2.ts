import type { Interval, Product } from "@/weather/grib/field";
import { requireLength, signed, unsigned } from "@/weather/grib/octets";
import { addTime, dateAt } from "@/weather/grib/times";

/** Where a product template keeps what it adds to template 4.0. */
interface Layout {
  memberAt?: number;
  derivationAt?: number;
  intervalAt?: number;
}

const LAYOUTS: Record<number, Layout | undefined> = {
  0: {},
  1: { memberAt: 35 },
  2: { derivationAt: 34 },
  5: {},
  6: {},
  7: {},
  8: { intervalAt: 34 },
  9: { intervalAt: 47 },
  10: { intervalAt: 35 },
  11: { memberAt: 35, intervalAt: 37 },
  12: { derivationAt: 34, intervalAt: 36 },
  15: {},
  60: { memberAt: 35 },
  61: { memberAt: 35, intervalAt: 44 },
};

/** Code table 4.10. */
const STATISTICS: Record<number, Interval["statistic"] | undefined> = {
  0: "average",
  1: "accumulation",
  2: "maximum",
  3: "minimum",
  255: "unstated",
};

const MISSING = 255;

/** Reads GRIB 2 section 4. Of a template that we do not know, only the code is meaningful. */
export function readProduct(section: Uint8Array, discipline: number, runTimeMs: number): Product {
  const template = unsigned(section, 7, 2);
  const product: Product = {
    code: [discipline, section[9], section[10]],
    levelType: MISSING,
    level: 0,
    process: MISSING,
    template,
    validTimeMs: runTimeMs,
    interval: undefined,
    member: undefined,
    derivation: undefined,
  };
  const layout = LAYOUTS[template];
  if (!layout) return product;

  const { memberAt, derivationAt, intervalAt } = layout;
  const length = intervalAt ? intervalAt + 19 : (memberAt ?? derivationAt ?? 33) + 1;
  requireLength(section, length, "product definition");
  product.process = section[13];
  product.levelType = section[22];
  product.level = readLevel(section);
  product.validTimeMs = addTime(runTimeMs, timeCount(section, 18), section[17], 2);
  if (memberAt) product.member = section[memberAt];
  if (derivationAt) product.derivation = section[derivationAt];
  if (intervalAt) readInterval(section, intervalAt, product);
  return product;
}

export function productProblem({ template = 0 }: Product): string | undefined {
  return LAYOUTS[template] ? undefined : `Product template 4.${template} is not supported.`;
}

/** GRIB has a sign bit, but NCEP and Canada also write negative times in two's complement. */
function timeCount(section: Uint8Array, at: number): number {
  const bits = unsigned(section, at, 4);
  return bits >= 0xc0000000 ? bits - 2 ** 32 : signed(section, at, 4);
}

function readLevel(section: Uint8Array): number {
  if (unsigned(section, 24, 4) === 0xffffffff) return 0;
  const value = signed(section, 24, 4);
  return section[23] === 0 || section[23] === MISSING
    ? value
    : value / 10 ** signed(section, 23, 1);
}

/** The forecast time is the interval's start, and the field is valid at its end. */
function readInterval(section: Uint8Array, at: number, product: Product): void {
  let startMs = product.validTimeMs;
  const statedEndMs = dateAt(section, at + 2, unsigned(section, at, 2));
  const length = timeCount(section, at + 15);
  if (statedEndMs !== undefined && statedEndMs >= startMs) product.validTimeMs = statedEndMs;
  else if (length >= 0) product.validTimeMs = addTime(startMs, length, section[at + 14], 2);
  else {
    // An analysis of the hours just past counts back from its end.
    product.validTimeMs = statedEndMs ?? startMs;
    startMs = addTime(product.validTimeMs, length, section[at + 14], 2);
  }
  product.interval = { statistic: STATISTICS[section[at + 12]] ?? "other", startMs };
}
