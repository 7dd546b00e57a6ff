import type { Grid, GridKind } from "@/weather/grib/grids/grid";
import { regular1, regular2 } from "@/weather/grib/grids/regular";
import { copyOf, requireLength, unsigned } from "@/weather/grib/octets";

/** By edition and number: GRIB 1 code table 6, GRIB 2 code table 3.1. */
const GRIDS: Record<string, { name: string; read?: GridKind } | undefined> = {
  "1.0": { name: "reduced latitude and longitude", read: regular1 },
  "1.1": { name: "Mercator" },
  "1.3": { name: "Lambert" },
  "1.4": { name: "Gaussian" },
  "1.5": { name: "polar stereographic" },
  "1.10": { name: "rotated" },
  "1.50": { name: "spectral" },
  "2.0": { name: "reduced or staggered latitude and longitude", read: regular2 },
  "2.1": { name: "rotated" },
  "2.10": { name: "Mercator" },
  "2.20": { name: "polar stereographic" },
  "2.30": { name: "Lambert" },
  "2.40": { name: "Gaussian" },
  "2.50": { name: "spectral" },
  "2.101": { name: "unstructured (icosahedral)" },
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
  return { grid, problem: grid ? undefined : `The ${name} grid is not supported.` };
}

function sameBytes(a: Uint8Array, b: Uint8Array): boolean {
  if (a.length !== b.length) return false;
  for (let i = a.length - 1; i >= 0; i--) if (a[i] !== b[i]) return false;
  return true;
}
