const OESENC = "This is an oeSENC chart from o-charts, a format that Fairlead does not read.";
const CM93 = "This is a CM93 chart, a format that Fairlead does not read.";

/** The refusal for a chart in a closed format. These are scrambled, so only the name tells. */
export function foreignChartMessage(fileName: string): string | undefined {
  if (/\.(oesenc|oesu|oernc)$/i.test(fileName)) return OESENC;
  if (/(^|[\\/])([0-9a-z]\d{7}\.[a-gz](\.xz)?|cm93\w*\.dic)$/i.test(fileName)) return CM93;
  return undefined;
}

/** S-63 cells are whole Blowfish blocks, in which nearly every byte value soon turns up. */
export function looksEncrypted(bytes: Uint8Array): boolean {
  const sample = bytes.subarray(0, 256);
  return (
    bytes.length % 8 === 0 && sample.length >= 64 && new Set(sample).size > sample.length * 0.55
  );
}

export function whyNotACell(bytes: Uint8Array): string {
  if (bytes.length === 0) return "The file is empty.";
  if (looksEncrypted(bytes)) return "The cell is encrypted. An S-63 chart needs its permit.";
  return "This is not an S-57 chart cell.";
}
