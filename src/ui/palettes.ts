import type { ThemeName } from "@/ui/themeName";

export interface Colors {
  /** The ground of a sheet. */
  surface: string;
  /** A group of rows on a sheet. */
  card: string;
  /** A surface over the chart. */
  floating: string;
  /** Tracks, fields and pressed rows. */
  fill: string;
  /** The chosen segment, and a switch's knob on its empty track. */
  raised: string;
  separator: string;
  shadow: string;
  text: string;
  secondary: string;
  accent: string;
  /** Text on a solid accent or danger ground. */
  onAccent: string;
  success: string;
  warning: string;
  danger: string;
  accentFill: string;
  warningFill: string;
  dangerFill: string;
}

export const PALETTES: Record<ThemeName, Colors> = {
  day: {
    surface: "#F2F4F7",
    card: "#FFFFFF",
    floating: "#FCFDFE",
    fill: "#E6E9EE",
    raised: "#FFFFFF",
    separator: "#D8DDE4",
    shadow: "#0B1F332E",
    text: "#0E1A26",
    secondary: "#556270",
    accent: "#0A60C8",
    onAccent: "#FFFFFF",
    success: "#17703A",
    warning: "#855000",
    danger: "#BF1F1A",
    accentFill: "#E1EDFC",
    warningFill: "#FFF0CC",
    dangerFill: "#FDE5E3",
  },
  dusk: {
    surface: "#141A22",
    card: "#1F2732",
    floating: "#1B232D",
    fill: "#2B3542",
    raised: "#465466",
    separator: "#343F4D",
    shadow: "#00000073",
    text: "#D9E0E8",
    secondary: "#9CA9B8",
    accent: "#72B1F5",
    onAccent: "#0A1420",
    success: "#68C48A",
    warning: "#EDB95A",
    danger: "#F58A80",
    accentFill: "#1B324D",
    warningFill: "#3A2F17",
    dangerFill: "#43211F",
  },
  // Only red and amber, which spare a watchkeeper's night vision.
  night: {
    surface: "#070100",
    card: "#160603",
    floating: "#110402",
    fill: "#250B05",
    raised: "#3A1206",
    separator: "#3A1208",
    shadow: "#000000A6",
    text: "#F56A30",
    secondary: "#DC5626",
    accent: "#E08E0B",
    onAccent: "#0D0300",
    success: "#C9961A",
    warning: "#EBAA00",
    danger: "#FF4224",
    accentFill: "#281502",
    warningFill: "#2B1C00",
    dangerFill: "#2E0502",
  },
};
