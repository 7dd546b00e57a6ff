import type { ThemeName } from "@/ui/themeName";

interface Ink {
  barb: string;
  arrow: string;
  isobar: string;
  label: string;
  /** Behind text and symbols, to part them from the colour field. */
  halo: string;
  high: string;
  low: string;
  outline: string;
}

export const INK: Record<ThemeName, Ink> = {
  day: {
    barb: "#1D2B3A",
    arrow: "#0B4A9E",
    isobar: "#3A4654B8",
    label: "#27323E",
    halo: "#FFFFFFD0",
    high: "#1150B4",
    low: "#B81E1A",
    outline: "#44566A",
  },
  dusk: {
    barb: "#D5DBE1",
    arrow: "#8FD0FF",
    isobar: "#C3C9CF99",
    label: "#D5DBE1",
    halo: "#0C141CD0",
    high: "#8FC2FA",
    low: "#FA958C",
    outline: "#8C99A8",
  },
  night: {
    barb: "#E06A14",
    arrow: "#DB9A00",
    isobar: "#C4401099",
    label: "#E85A1C",
    halo: "#000000D0",
    high: "#DB9A00",
    low: "#FF3C14",
    outline: "#9A3C0C",
  },
};
