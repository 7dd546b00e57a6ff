export interface NumberRange {
  min?: number;
  max?: number;
}

/** Reads a typed number. Decimal keypads offer a comma or a point, according to the locale. */
export function readNumber(
  text: string,
  { min = -Infinity, max = Infinity }: NumberRange = {},
): { value?: number; error?: string } {
  const plain = text.trim().replace(",", ".").replace("−", "-");
  if (plain === "") return {};
  if (!/^[-+]?(\d+\.?\d*|\.\d+)$/.test(plain)) return { error: "Enter a number." };
  const value = Number(plain);
  if (value < min) return { error: `Enter ${min} or more.` };
  if (value > max) return { error: `Enter ${max} or less.` };
  return { value };
}
