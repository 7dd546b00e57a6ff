export const THEME_NAMES = ["day", "dusk", "night"] as const;

export type ThemeName = (typeof THEME_NAMES)[number];
