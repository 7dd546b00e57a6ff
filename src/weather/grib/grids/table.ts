import type { Grid, GridKind } from "@/weather/grib/grids/grid";
import { lambert1, latLon1, mercator1, polar1 } from "@/weather/grib/grids/sections1";
import { lambert2, latLon2, mercator2, polar2 } from "@/weather/grib/grids/sections2";
import { copyOf, requireLength, unsigned } from "@/weather/grib/octets";

const SPECTRAL = {
  name: "spectral",
  reason: "It holds spherical harmonics, not values at places.",
};
const ICOSAHEDRAL = {
  name: "unstructured (icosahedral)",
  reason: "The file does not say where its points are.",
};

/** By edition and number: GRIB 1 code table 6, GRIB 2 code table 3.1. */
const GRIDS: Record<string, { name: string; read?: GridKind; reason?: string } | undefined> = {
  "1.0": { name: "latitude and longitude", read: latLon1 },
  "1.1": { name: "Mercator", read: mercator1 },
  "1.3": { name: "Lambert", read: lambert1 },
  "1.4": { name: "Gaussian", read: latLon1 },
  "1.5": { name: "polar stereographic", read: polar1 },
  "1.10": { name: "rotated", read: latLon1 },
  "1.14": { name: "rotated Gaussian", read: latLon1 },
  "1.50": SPECTRAL,
  "1.60": SPECTRAL,
  "1.70": SPECTRAL,
  "1.80": SPECTRAL,
  "2.0": { name: "latitude and longitude", read: latLon2 },
  "2.1": { name: "rotated", read: latLon2 },
  "2.10": { name: "Mercator", read: mercator2 },
  "2.12": { name: "transverse Mercator" },
  "2.20": { name: "polar stereographic", read: polar2 },
  "2.30": { name: "Lambert", read: lambert2 },
  "2.31": { name: "Albers" },
  "2.40": { name: "Gaussian", read: latLon2 },
  "2.41": { name: "rotated Gaussian", read: latLon2 },
  "2.50": SPECTRAL,
  "2.51": SPECTRAL,
  "2.52": SPECTRAL,
  "2.53": SPECTRAL,
  "2.90": { name: "satellite view" },
  "2.100": { name: "triangular (icosahedral)" },
  "2.101": ICOSAHEDRAL,
  "2.140": { name: "Lambert equal-area" },
  "2.150": { name: "HEALPix" },
  "2.32768": { name: "NCEP rotated" },
  "2.32769": { name: "NCEP rotated" },
};

/** A grid, or why there is none. */
export interface GridReading {
  grid: Grid | undefined;
  problem: string | undefined;
}

/** Reads the grids of one file, giving the same object for the same bytes. */
export class GridReader {
  private readonly known = new Map<string, GridReading>();
  private last?: { section: Uint8Array; reading: GridReading };

  read(edition: 1 | 2, section: Uint8Array): GridReading {
    if (this.last && sameBytes(this.last.section, section)) return this.last.reading;
    const key = section.join();
    const reading = this.known.get(key) ?? readGrid(edition, section);
    this.known.set(key, reading);
    this.last = { section: copyOf(section), reading };
    return reading;
  }
}

function readGrid(edition: 1 | 2, section: Uint8Array): GridReading {
  requireLength(section, 14, "grid definition");
  const number = edition === 1 ? section[5] : unsigned(section, 12, 2);
  const kind = GRIDS[`${edition}.${number}`];
  const grid = kind?.read?.(section);
  const name = kind?.name ?? `GRIB ${edition} number ${number}`;
  if (grid) return { grid, problem: undefined };
  const sentences = [
    `${kind?.read ? "This variant of the" : "The"} ${name} grid is not supported.`,
    kind?.reason,
    "Ask for the forecast on a regular latitude and longitude grid.",
  ];
  return { grid, problem: sentences.filter(Boolean).join(" ") };
}

function sameBytes(a: Uint8Array, b: Uint8Array): boolean {
  if (a.length !== b.length) return false;
  for (let i = a.length - 1; i >= 0; i--) if (a[i] !== b[i]) return false;
  return true;
}
