export interface BarUnit {
  name: string;
  metres: number;
}

/** The longest round length that fits, in the main unit or, below a tenth of it, in the small one. */
export function scaleBarFor(
  metresPerPoint: number,
  longestPoints: number,
  main: BarUnit,
  small: BarUnit,
): { label: string; points: number } {
  const roomM = metresPerPoint * longestPoints;
  const unit = roomM >= main.metres / 10 ? main : small;
  const decade = 10 ** Math.floor(Math.log10(roomM / unit.metres));
  const lead = [5, 2].find((digit) => digit * decade * unit.metres <= roomM) ?? 1;
  const length = Number((lead * decade).toPrecision(1));
  return { label: `${length} ${unit.name}`, points: (length * unit.metres) / metresPerPoint };
}
