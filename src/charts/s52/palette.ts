import type { ThemeName } from "@/ui/themeName";

// The tokens mean what they mean in S-52; the values are ours. By day deep water is nearly white,
// so that blue always says "shoal". Night has no white and no blue.
const COLOURS = {
  NODTA: ["#C5CBCF", "#2C3135", "#16110D"],
  DEPDW: ["#F6FAFC", "#080E14", "#020100"],
  DEPMD: ["#E2F0F7", "#101D29", "#0B0402"],
  DEPMS: ["#B4DAF2", "#18344E", "#200606"],
  DEPVS: ["#8EC5EC", "#1E466B", "#330909"],
  DEPIT: ["#B2D2A6", "#25493C", "#101C03"],
  DEPSC: ["#2B587C", "#8FB0C9", "#B0401A"],
  DEPCN: ["#7BA5C2", "#3F5F78", "#54200E"],
  SNDG1: ["#5A6F7E", "#8194A3", "#A04E22"],
  SNDG2: ["#0E1A26", "#D9E0E8", "#F0802E"],
  LANDA: ["#F5EBD0", "#31332F", "#241603"],
  LANDF: ["#8A6A3A", "#A88C5C", "#94600E"],
  CSTLN: ["#4A565E", "#A3B0BB", "#A85A08"],
  CHBRN: ["#D3BF94", "#575240", "#422A06"],
  CHBLK: ["#17212B", "#C3CDD6", "#D9742A"],
  CHWHT: ["#FFFFFF", "#C9D1D8", "#C08A40"],
  CHGRD: ["#505D67", "#98A5B0", "#A85A24"],
  CHGRF: ["#8B98A1", "#66737E", "#6A3814"],
  CHRED: ["#DC2F36", "#E2595C", "#D42414"],
  CHGRN: ["#149A4A", "#3DB36A", "#2E8F14"],
  CHYLW: ["#F5CB1B", "#D4B734", "#B89400"],
  CHCOR: ["#EE8420", "#D98638", "#C05C00"],
  CHMGD: ["#B02A9B", "#D583CB", "#C42040"],
  CHMGF: ["#D48BCB", "#8E5489", "#741A30"],
  LITRD: ["#EE3B44", "#E2595C", "#D42414"],
  LITGN: ["#1CB857", "#3DB36A", "#2E8F14"],
  LITYW: ["#FAD021", "#D4B734", "#B89400"],
  ISDNG: ["#C0189F", "#E37BD4", "#E01C40"],
  DNGHL: ["#DC2F36", "#E2595C", "#FF4224"],
  TRFCD: ["#B02A9B", "#D583CB", "#C42040"],
  TRFCF: ["#D48BCB", "#8E5489", "#741A30"],
  OUTLW: ["#17212B", "#05080B", "#000000"],
  NINFO: ["#E3761F", "#D98638", "#C05C00"],
  RESBL: ["#1F6FE0", "#72A4F0", "#8A5A3C"],
  UIBCK: ["#FFFFFF", "#141A22", "#070100"],
  UINFD: ["#0E1A26", "#D9E0E8", "#F56A30"],
  /** Ours: the outline of aids, dim after dark so that their own colours tell. */
  AIDLN: ["#17212B", "#98A5B0", "#805A2C"],
  /** Ours: behind text. */
  HALO: ["#FFFFFFD9", "#0B1219D9", "#040100D9"],
  /** Ours: towns, a quieter tint than the buildings in them. */
  URBAN: ["#EADCB9", "#3D3D35", "#2E1C04"],
  /** Ours: roads, runways and height contours. */
  ROADS: ["#CDBB92", "#5C5946", "#4C3008"],
  /** Ours: piers, pontoons and bridges. */
  BUILT: ["#B9B5AA", "#62676A", "#55300E"],
} as const satisfies Record<string, readonly [day: string, dusk: string, night: string]>;

export type ColourToken = keyof typeof COLOURS;

const COLUMN: Record<ThemeName, 0 | 1 | 2> = { day: 0, dusk: 1, night: 2 };

export function s52Colour(token: ColourToken, theme: ThemeName): string {
  return COLOURS[token][COLUMN[theme]];
}
