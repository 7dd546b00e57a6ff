import {
  type Listing,
  readEcmwfInventory,
  readGfsInventory,
} from "@/server/forecasts/ingest/inventory";
import type { NamedQuantity } from "@/weather/quantities";

/** For each layer, the names in the index that give it. */
export type Wanted = Partial<Record<NamedQuantity, readonly string[]>>;

/** One GRIB file of a step, with paths from the mirror's root. */
export interface StepFile {
  path: string;
  indexPath: string;
  wanted: Wanted;
}

/** How a centre names and lists the files of a run. */
export interface Layout {
  title: string;
  /** The forecast hours taken from the run that starts at this hour of the day. */
  hours(cycle: number): number[];
  /** `day` is YYYYMMDD and `cycle` HH. */
  files(day: string, cycle: string, hour: number): StepFile[];
  readInventory(text: string): Listing[];
}

/** Every 3 hours, then every 6. */
function stepsTo(lastFine: number, last: number): number[] {
  const all = Array.from({ length: last / 3 + 1 }, (_, i) => i * 3);
  return all.filter((hour) => hour <= lastFine || hour % 6 === 0);
}

// Rain and cloud are taken as moments: their averages start again every 6 hours.
const GFS_AIR: Wanted = {
  wind: ["UGRD:10 m above ground", "VGRD:10 m above ground"],
  gust: ["GUST:surface"],
  pressure: ["PRMSL:mean sea level"],
  precipitation: ["PRATE:surface"],
  cloud: ["TCDC:entire atmosphere"],
  temperature: ["TMP:2 m above ground"],
  cape: ["CAPE:surface"],
};

const GFS_SEA: Wanted = {
  waves: ["HTSGW:surface"],
  waveDirection: ["DIRPW:surface"],
  wavePeriod: ["PERPW:surface"],
  swell: ["SWELL:1 in sequence"],
  swellDirection: ["SWDIR:1 in sequence"],
  swellPeriod: ["SWPER:1 in sequence"],
};

const ECMWF_AIR: Wanted = {
  wind: ["10u", "10v"],
  // The name changes with the hours over which the maximum is taken.
  gust: ["10fg", "10fg3", "10fg6"],
  pressure: ["msl"],
  precipitation: ["tp"],
  cloud: ["tcc"],
  temperature: ["2t"],
  cape: ["mucape"],
};

const ECMWF_SEA: Wanted = { waves: ["swh"], waveDirection: ["mwd"], wavePeriod: ["mwp"] };

export const LAYOUTS = {
  gfs: {
    title: "GFS",
    hours: () => stepsTo(240, 384),
    files(day, cycle, hour) {
      const step = `f${String(hour).padStart(3, "0")}`;
      const file = (name: string, wanted: Wanted) => {
        const path = `gfs.${day}/${cycle}/${name}`;
        return { path, indexPath: `${path}.idx`, wanted };
      };
      return [
        file(`atmos/gfs.t${cycle}z.pgrb2.0p25.${step}`, GFS_AIR),
        file(`wave/gridded/gfswave.t${cycle}z.global.0p25.${step}.grib2`, GFS_SEA),
      ];
    },
    readInventory: readGfsInventory,
  },
  ecmwf: {
    title: "ECMWF IFS",
    hours: (cycle) => stepsTo(144, cycle % 12 === 0 ? 360 : 144),
    files(day, cycle, hour) {
      const file = (stream: string, wanted: Wanted) => {
        const stem = `${day}/${cycle}z/ifs/0p25/${stream}/${day}${cycle}0000-${hour}h-${stream}-fc`;
        return { path: `${stem}.grib2`, indexPath: `${stem}.index`, wanted };
      };
      return [file("oper", ECMWF_AIR), file("wave", ECMWF_SEA)];
    },
    readInventory: readEcmwfInventory,
  },
} satisfies Record<string, Layout>;
