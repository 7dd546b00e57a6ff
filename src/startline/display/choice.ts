import { proxy } from "valtio/vanilla";

import { persisted } from "@/settings/persisted";

/** The ways of reaching the line that a burn can assume. */
export const BURN_RULES = {
  direct: "Straight at SOG",
  course: "On this course",
  starboard: "Starboard close-hauled",
  port: "Port close-hauled",
} as const;

export type BurnRule = keyof typeof BURN_RULES;

export const displayChoice = proxy({ rule: "direct" as BurnRule, inLengths: false });

export function chooseDisplay(change: Partial<typeof displayChoice>): void {
  Object.assign(displayChoice, change);
}

export function loadDisplayChoice(): Promise<void> {
  return persisted("startDisplay", displayChoice, ({ rule, inLengths }) => ({
    rule: rule && Object.hasOwn(BURN_RULES, rule) ? rule : "direct",
    inLengths: inLengths === true,
  }));
}
