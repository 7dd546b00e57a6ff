const latin1 = new TextDecoder("latin1");

/**
 * Joins packets into lines, read as Latin-1. Of a longer line only the last `limit` characters are
 * kept: memory stays bounded, and a sentence that follows a run of noise survives.
 */
export function lineSplitter(limit: number): (bytes: Uint8Array) => string[] {
  const clipped = (line: string) => (line.length > limit ? line.slice(-limit) : line);
  let unfinished = "";
  return (bytes) => {
    const text = latin1.decode(bytes);
    const lines: string[] = [];
    let start = 0;
    let [cr, lf] = [text.indexOf("\r"), text.indexOf("\n")];
    while (cr >= 0 || lf >= 0) {
      const end = lf < 0 || (cr >= 0 && cr < lf) ? cr : lf;
      if (end > start || unfinished) {
        const line = clipped(unfinished + text.slice(start, end)).trim();
        if (line) lines.push(line);
        unfinished = "";
      }
      start = end + 1;
      if (end === cr) cr = text.indexOf("\r", start);
      else lf = text.indexOf("\n", start);
    }
    unfinished = clipped(unfinished + text.slice(start));
    return lines;
  };
}
