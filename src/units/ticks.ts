/** Round values between two bounds, for an axis or a legend: at most `most` intervals of 1, 2 or 5. */
export function roundTicks(min: number, max: number, most: number): number[] {
  if (!(max > min)) return [min];
  const decade = 10 ** Math.floor(Math.log10((max - min) / most));
  const step = decade * ([1, 2, 5].find((lead) => (max - min) / (lead * decade) <= most) ?? 10);
  const ticks: number[] = [];
  for (let i = Math.ceil(min / step - 1e-9); i <= max / step + 1e-9; i++) {
    ticks.push(Number((i * step).toPrecision(12)));
  }
  return ticks;
}
