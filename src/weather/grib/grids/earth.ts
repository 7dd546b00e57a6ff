import { DEGREES, RADIANS } from "@/geo/position";
import { senseless } from "@/weather/grib/grids/grid";
import { unsigned } from "@/weather/grib/octets";

/** The sphere or ellipsoid that a grid is projected from. */
export interface Earth {
  radiusM: number;
  eccentricity: number;
}

/** Semi-axes in metres, by GRIB 2 code table 3.2. */
const SHAPES: Record<number, [major: number, minor?: number]> = {
  0: [6367470],
  2: [6378160, 6356775],
  4: [6378137, 6356752.314],
  5: [6378137, 6356752.314],
  6: [6371229],
  8: [6371200],
  9: [6377563.396, 6356256.909],
};

function earthOf(major: number, minor = major): Earth {
  if (!(minor > 6.3e6 && minor <= major && major < 6.4e6)) throw senseless("axes of the Earth");
  return { radiusM: major, eccentricity: Math.sqrt(1 - (minor / major) ** 2) };
}

export const earthOf1 = (section: Uint8Array) => earthOf(...SHAPES[section[16] & 0x40 ? 2 : 0]);

export function earthOf2(section: Uint8Array): Earth {
  // Kilometres and metres get mixed up, but cannot be mistaken for each other.
  const axis = (at: number) => {
    const length = unsigned(section, at + 1, 4) / 10 ** (section[at] % 0xff);
    return length < 7000 ? length * 1000 : length;
  };
  const shape = section[14];
  if (shape === 1) return earthOf(axis(15));
  if (shape === 3 || shape === 7) return earthOf(axis(20), axis(25));
  return earthOf(...(SHAPES[shape] ?? [NaN]));
}

export function parallelRadiusM({ radiusM, eccentricity }: Earth, lat: number): number {
  const squashed = eccentricity * Math.sin(lat * RADIANS);
  return (radiusM * Math.cos(lat * RADIANS)) / Math.sqrt(1 - squashed * squashed);
}

const { atanh, sin } = Math;
const TO_RADIANS = RADIANS;

/** Mercator's northing on an Earth of radius 1, from which every conformal projection is made. */
export function isometric(lat: number, eccentricity: number): number {
  const sine = sin(lat * TO_RADIANS);
  return eccentricity ? atanh(sine) - eccentricity * atanh(eccentricity * sine) : atanh(sine);
}

export function latOfIsometric(northing: number, eccentricity: number): number {
  let sine = Math.tanh(northing);
  for (let pass = 0; eccentricity && pass < 5; pass++) {
    sine = Math.tanh(northing + eccentricity * atanh(eccentricity * sine));
  }
  return Math.asin(sine) * DEGREES;
}

export const METRES_PER_DEGREE = 111_195;
