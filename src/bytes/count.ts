/** Counts a global pattern's matches without keeping them, and stops one past `most`. */
export function countMatches(text: string, pattern: RegExp, most = Infinity): number {
  let count = 0;
  pattern.lastIndex = 0;
  while (count <= most && pattern.test(text)) count++;
  return count;
}
