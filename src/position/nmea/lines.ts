import { strFromU8 } from "fflate";

const LF = 10;
const CR = 13;

/**
 * Joins packets into lines, read as Latin-1. Of a longer line only the last `limit` characters are
 * kept: memory stays bounded, and a sentence that follows a run of noise survives.
 */
export function lineSplitter(limit: number): (bytes: Uint8Array) => string[] {
  const clipped = (line: string) => (line.length > limit ? line.slice(-limit) : line);
  let unfinished = "";
  return (bytes) => {
    const text = strFromU8(bytes, true);
    const lines: string[] = [];
    let start = 0;
    for (let at = 0; at < bytes.length; at++) {
      const byte = bytes[at];
      if (byte !== LF && byte !== CR) continue;
      const line = clipped(unfinished + text.slice(start, at)).trim();
      if (line) lines.push(line);
      unfinished = "";
      start = at + 1;
    }
    unfinished = clipped(unfinished + text.slice(start));
    return lines;
  };
}
