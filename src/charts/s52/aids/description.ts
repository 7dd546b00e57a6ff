import type { ChartStyle } from "@/charts/chart";
import { classOf, codesOf, hasAny, numberOf } from "@/charts/s52/aids/attributes";
import { isDirectional } from "@/charts/s52/aids/lights";
import type { Feature } from "@/charts/s57/cell";
import { LENGTH_UNITS, toUnit } from "@/units/preferences";

type Words = Readonly<Record<number, string>>;

// prettier-ignore
const CHARACTERS: Words = {
  1: "F", 2: "Fl", 3: "LFl", 4: "Q", 5: "VQ", 6: "UQ", 7: "Iso", 8: "Oc", 9: "IQ", 10: "IVQ",
  11: "IUQ", 12: "Mo", 13: "FFl", 14: "Fl+LFl", 15: "OcFl", 16: "FLFl", 17: "AlOc", 18: "AlLFl",
  19: "AlFl", 20: "Al", 25: "Q+LFl", 26: "VQ+LFl", 27: "UQ+LFl", 28: "Al", 29: "AlFFl",
};
const COLOURS: Words = { 1: "W", 3: "R", 4: "G", 5: "Bu", 6: "Y", 9: "Am", 10: "Vi", 11: "Or" };
const STATUSES: Words = { 2: "occas", 7: "temp", 8: "priv", 11: "exting", 17: "U" };
const EXHIBITIONS: Words = { 2: "by day", 3: "in fog" };
const DISPOSITIONS: Words = { 19: "hor", 20: "vert" };
// prettier-ignore
const FOG_SIGNALS: Words = {
  1: "Explos", 2: "Dia", 3: "Siren", 4: "Horn", 5: "Horn", 6: "Horn", 7: "Bell", 8: "Whis",
  9: "Gong", 10: "Horn",
};
const AERO = 5;
const RAMARK = "1";

/** A light as a chart writes it, such as "Fl(2) R 6s12m5M". */
export function lightDescription(light: Feature, style: Pick<ChartStyle, "heightUnit">): string {
  const unit = LENGTH_UNITS[style.heightUnit];
  const heightM = numberOf(light, "HEIGHT");
  const height = heightM === null ? null : toUnit(heightM, unit);
  const figures =
    figure(numberOf(light, "SIGPER"), "s") +
    figure(height && style.heightUnit === "ft" ? Math.round(height) : height, unit.symbol) +
    figure(numberOf(light, "VALNMR"), "M");
  const notes = [
    ...wordsOf(light, "CATLIT", DISPOSITIONS),
    ...wordsOf(light, "EXCLIT", EXHIBITIONS),
    ...wordsOf(light, "STATUS", STATUSES),
  ];
  return [
    isDirectional(light) ? "Dir" : hasAny(light, "CATLIT", [AERO]) ? "Aero" : "",
    rhythmOf(light),
    wordsOf(light, "COLOUR", COLOURS).join(""),
    figures,
    ...notes.map((note) => `(${note})`),
  ]
    .filter(Boolean)
    .join(" ");
}

/** What the chart prints beside an aid: a buoy's number, a landmark's name, "Bell", "Racon(B)". */
export function aidLabel(feature: Feature): string | null {
  const { attributes } = feature;
  const kind = classOf(feature);
  if (kind === "FOGSIG") return wordsOf(feature, "CATFOG", FOG_SIGNALS)[0] ?? null;
  if (kind === "RTPBCN") {
    return (attributes.CATRTB === RAMARK ? "Ramark" : "Racon") + (groupsOf(feature)[0] ?? "");
  }
  const name = (attributes.OBJNAM || attributes.NOBJNM)?.trim();
  if (!name || kind === "LIGHTS" || kind === "TOPMAR") return null;
  if (kind === "LNDMRK") return name;
  // Only what is painted on the mark is wanted of "Severn River Lighted Buoy 4".
  const painted = /\b(?:buoy|light|lt|daybeacon|beacon)\s+(?:No\.? ?)?(\S+)$/i.exec(name)?.[1];
  return painted && /^[A-Z\d][A-Z\d.-]{0,4}$/.test(painted) ? painted : name;
}

/** Each part of a compound rhythm takes its own group, as in "Q(6)+LFl". */
function rhythmOf(light: Feature): string {
  const parts = (wordsOf(light, "LITCHR", CHARACTERS)[0] ?? "").split("+");
  const groups = groupsOf(light);
  const count = numberOf(light, "MLTYLT") ?? 1;
  const rhythm =
    parts.length === 1
      ? parts[0] + groups.join("")
      : parts.map((part, i) => part + (groups[i] ?? "")).join("+");
  return count > 1 ? count + rhythm : rhythm;
}

/** The groups of SIGGRP, with "" for those that say nothing. */
function groupsOf({ attributes }: Feature): string[] {
  const groups = attributes.SIGGRP?.match(/[^()]+|\(\)/g) ?? [];
  return groups.map((group) => (group === "()" || group === "1" ? "" : `(${group})`));
}

function wordsOf(feature: Feature, acronym: string, words: Words): string[] {
  return codesOf(feature, acronym).flatMap((code) => words[code] ?? []);
}

function figure(value: number | null, unit: string): string {
  return value ? `${Math.round(value * 100) / 100}${unit}` : "";
}
