import type { HarbourEntry } from "@/api/harbours";
import type { HarbourLoad } from "@/charts/harbour/store";
import { dotted } from "@/charts/summary";
import { countOf } from "@/units/count";
import { formatFileSize } from "@/units/quantities";

export const scaleOf = ({ scale }: HarbourEntry) =>
  scale === null ? null : `1:${Math.round(scale).toLocaleString("en-GB")}`;

/** The day as its publisher wrote it, which no time zone may shift. */
export const editionOf = ({ editionDate }: HarbourEntry) => editionDate?.slice(0, 10) ?? null;

export const sizeOf = ({ sizeBytes }: HarbourEntry) =>
  sizeBytes === null ? null : formatFileSize(sizeBytes);

/** What a download will take. A chart of unknown size is never counted as empty. */
export function loadWords({ entries, sizeBytes, unsized, freeBytes }: HarbourLoad): string {
  const size =
    unsized > 0 && unsized === entries.length
      ? "size unknown"
      : formatFileSize(sizeBytes) + (unsized > 0 ? ` and ${unsized} of unknown size` : "");
  return dotted(countOf(entries.length, "chart"), size, `${formatFileSize(freeBytes)} free`);
}
