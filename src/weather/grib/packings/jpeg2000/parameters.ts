import { InputError } from "@/bytes/errors";
import type { Cursor } from "@/weather/grib/packings/jpeg2000/cursor";
import { damagedValues } from "@/weather/grib/packings/packing";

/** Code-block styles. Predictable termination (16) asks nothing of a decoder. */
export const Style = { bypass: 1, reset: 2, terminate: 4, causal: 8, segmentMarks: 32 };

/** Progression orders. With one component, the last order (4) is the same as `position`. */
export const Order = { layer: 0, resolution: 1, resolutionPosition: 2, position: 3 };

export interface Coding {
  levels: number;
  /** Width and height as powers of two, as are the precincts of each resolution. */
  block: number[];
  precincts: number[][];
  style: number;
  reversible: boolean;
}

/** A run of packets. Ends are exclusive. */
export interface Progression {
  order: number;
  fromResolution: number;
  toResolution: number;
  layers: number;
}

export interface Quantization {
  guardBits: number;
  /** Only the first step is listed, and the others follow from it. */
  derived: boolean;
  steps: { exponent: number; mantissa: number }[];
}

/** What the main header or a tile's headers state. */
export interface Parameters {
  progression?: Progression;
  changes?: Progression[];
  coding?: Coding;
  componentCoding?: Coding;
  quantization?: Quantization;
  componentQuantization?: Quantization;
}

export function unsupported(feature: string): InputError {
  return new InputError(`JPEG 2000 packing with ${feature} is not supported.`);
}

/** Reads one marker segment. Comments and length indexes are passed over. */
export function readParameter(marker: number, body: Cursor, into: Parameters): void {
  switch (marker) {
    case 0xff52: {
      const flags = body.uint(1);
      const [order, layers] = [body.uint(1), body.uint(2), body.uint(1)];
      if (layers === 0) throw damagedValues();
      into.progression = { order, layers, fromResolution: 0, toResolution: 33 };
      into.coding = readCoding(body, flags);
      break;
    }
    case 0xff53:
      body.take(1);
      into.componentCoding = readCoding(body, body.uint(1));
      break;
    case 0xff5c:
      into.quantization = readQuantization(body);
      break;
    case 0xff5d:
      body.take(1);
      into.componentQuantization = readQuantization(body);
      break;
    case 0xff5f:
      into.changes ??= [];
      while (body.left > 0) {
        const [fromResolution, , layers, toResolution, , order] = [1, 1, 2, 1, 1, 1].map((size) =>
          body.uint(size),
        );
        if (into.changes.push({ order, layers, fromResolution, toResolution }) > 32) {
          throw unsupported("over 32 changes of order");
        }
      }
      break;
    case 0xff5e:
      throw unsupported("a region of interest");
    case 0xff60:
    case 0xff61:
      throw unsupported("packed packet headers");
    default:
      if (marker < 0xff00) throw damagedValues();
  }
}

function readCoding(body: Cursor, flags: number): Coding {
  const [levels, width, height, style, wavelet] = [1, 1, 1, 1, 1].map((size) => body.uint(size));
  if (levels > 32 || width + height > 8) throw damagedValues();
  if (style > 63 || wavelet > 1) throw unsupported("extensions to Part 1");
  const precincts = Array.from({ length: levels + 1 }, (_, resolution) => {
    const sizes = flags & 1 ? body.uint(1) : 0xff;
    const powers = [sizes & 15, sizes >> 4];
    if (resolution > 0 && powers.includes(0)) throw damagedValues();
    return powers;
  });
  return { levels, block: [width + 2, height + 2], precincts, style, reversible: wavelet === 1 };
}

function readQuantization(body: Cursor): Quantization {
  const flags = body.uint(1);
  const kind = flags & 31;
  if (kind > 2) throw damagedValues();
  const steps = [];
  while (body.left > 0) {
    const step = kind === 0 ? (body.uint(1) >> 3) << 11 : body.uint(2);
    steps.push({ exponent: step >> 11, mantissa: step & 0x7ff });
  }
  return { guardBits: flags >> 5, derived: kind === 1, steps };
}
