import type { ThemeName } from "@/ui/themeName";

export interface BasePalette {
  sea: string;
  land: string;
  /** Where the chart is not drawn yet, which must not pass for open sea. */
  undrawn: string;
  coast: string;
  graticule: string;
  city: string;
  town: string;
  halo: string;
}

// Weather is multiplied over the chart by day and added to it in the dark, so the sea stays near
// white or near black, and the coast keeps its contrast under any wind colour.
export const BASE_PALETTES: Record<ThemeName, BasePalette> = {
  day: {
    sea: "#E2F0F7",
    land: "#F5EBD0",
    undrawn: "#E6E6E3",
    coast: "#4A565E",
    graticule: "#2A56701F",
    city: "#262E33",
    town: "#4A5358",
    halo: "#FBF7EBD9",
  },
  dusk: {
    sea: "#101D29",
    land: "#31332F",
    undrawn: "#22262A",
    coast: "#A3B0BB",
    graticule: "#9DB8CC1C",
    city: "#D5D9D9",
    town: "#AAB2B5",
    halo: "#141B21D9",
  },
  night: {
    sea: "#040100",
    land: "#1E0C00",
    undrawn: "#110600",
    coast: "#B84400",
    graticule: "#C8400026",
    city: "#D98200",
    town: "#BC6A00",
    halo: "#040100D9",
  },
};
