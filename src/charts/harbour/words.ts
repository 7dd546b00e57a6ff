import type { HarbourEntry } from "@/api/harbours";
import { countOf, dotted } from "@/charts/summary";
import { formatFileSize } from "@/units/quantities";

export const scaleOf = ({ scale }: HarbourEntry) =>
  scale === null ? null : `1:${Math.round(scale).toLocaleString("en-GB")}`;

/** The day as its publisher wrote it, which no time zone may shift. */
export const editionOf = ({ editionDate }: HarbourEntry) => editionDate?.slice(0, 10) ?? null;

export const sizeOf = ({ sizeBytes }: HarbourEntry) =>
  sizeBytes === null ? null : formatFileSize(sizeBytes);

/** What a download will take. A chart of unknown size is never counted as empty. */
export function downloadCost(entries: readonly HarbourEntry[], freeBytes: number | undefined) {
  const bytes = entries.reduce((sum, { sizeBytes }) => sum + (sizeBytes ?? 0), 0);
  const unknown = entries.filter(({ sizeBytes }) => sizeBytes === null).length;
  const size =
    unknown === entries.length
      ? "size unknown"
      : formatFileSize(bytes) + (unknown > 0 ? ` and ${unknown} of unknown size` : "");
  const free = freeBytes !== undefined && `${formatFileSize(freeBytes)} free`;
  return {
    words: dotted(countOf(entries.length, "chart"), size, free),
    fits: bytes <= (freeBytes ?? Infinity),
  };
}
