/** What each check is handed. Files are in base64. */
export interface SmokeInput {
  baseChart: string;
}

export function expectSame(what: string, actual: unknown, expected: unknown): void {
  const [got, wanted] = [JSON.stringify(actual), JSON.stringify(expected)];
  if (got !== wanted) throw new Error(`${what}: got ${got}, expected ${wanted}`);
}

export function expectBetween(what: string, actual: number, min: number, max: number): void {
  if (!(actual >= min && actual <= max)) {
    throw new Error(`${what}: got ${actual}, expected ${min} to ${max}`);
  }
}
