import { strFromU8 } from "fflate";

const LINE_END = /[\r\n]+/;

/**
 * Joins packets into lines, read as Latin-1. Of a longer line only the last `limit` characters are
 * kept: memory stays bounded, and a sentence that follows a run of noise survives.
 */
export function lineSplitter(limit: number): (bytes: Uint8Array) => string[] {
  const clipped = (line: string) => (line.length > limit ? line.slice(-limit) : line);
  let unfinished = "";
  return (bytes) => {
    const lines = (unfinished + strFromU8(bytes, true)).split(LINE_END);
    unfinished = clipped(lines.pop() ?? "");
    return lines.map((line) => clipped(line).trim()).filter(Boolean);
  };
}
