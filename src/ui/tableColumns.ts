import { spacing } from "@/ui/theme";

/** Widens the columns in sight until the next is out of it, since "232°" cut short reads as 23. */
export function wholeColumns(least: readonly number[], room: number) {
  const endOf = (count: number) =>
    least.slice(0, count).reduce((end, width) => end + spacing.sm + width, spacing.lg - spacing.sm);
  const inSight = least.findIndex((_, column) => endOf(column + 1) > room);
  if (inSight <= 0) return { widths: least, scrolls: inSight === 0 };
  const spare = Math.max(0, room - spacing.lg - endOf(inSight));
  const widthOf = (width: number, column: number) =>
    column < inSight ? width + spare / inSight : column === inSight ? width + spacing.sm : width;
  return { widths: least.map(widthOf), scrolls: true };
}
