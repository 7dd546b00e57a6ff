import { proxy, snapshot, subscribe } from "valtio/vanilla";
import { deviceLocale } from "@/platform/locale";
import { defaultUnits } from "@/settings/defaults";
import { persisted } from "@/settings/persisted";
import { applyThemeChoice, type ThemeChoice } from "@/ui/theme";
import { THEME_NAMES } from "@/ui/themeName";
import { createFormatters, type Formatters } from "@/units/format";
import { UNIT_CHOICES, type UnitPreferences } from "@/units/preferences";

export interface Settings extends UnitPreferences {
  theme: ThemeChoice;
  noticeAccepted: boolean;
}

export const SETTING_CHOICES: { [K in keyof Settings]: readonly Settings[K][] } = {
  ...UNIT_CHOICES,
  theme: ["auto", ...THEME_NAMES],
  noticeAccepted: [false, true],
};

export const settings = proxy<Settings>({
  ...defaultUnits(deviceLocale()),
  theme: "auto",
  noticeAccepted: false,
});

subscribe(settings, () => applyThemeChoice(settings.theme), true);

export function changeSetting<K extends keyof Settings>(key: K, value: Settings[K]): void {
  settings[key] = value;
}

function validOnly(saved: Partial<Settings>): Partial<Settings> {
  const valid = Object.entries(SETTING_CHOICES).flatMap(([key, choices]) =>
    choices
      .filter((choice) => choice === saved[key as keyof Settings])
      .map((choice) => [key, choice]),
  );
  return Object.fromEntries(valid);
}

let loading: Promise<void> | undefined;

/** Await it before the first screen, so that night never opens on a bright frame. */
export function loadSettings(): Promise<void> {
  return (loading ??= persisted("settings", settings, validOnly));
}

let bound: { to: Settings; formatters: Formatters } | undefined;

/** Formatters in the user's units. The object stays the same until a setting changes. */
export function formatters(): Formatters {
  const to = snapshot(settings);
  if (bound?.to !== to) bound = { to, formatters: createFormatters(to) };
  return bound.formatters;
}
