/**
 * One step of Sutherland and Hodgman's clipping: the part of a ring of x and y pairs whose `axis`
 * is at least `limit`, or with `sign` -1 at most. Its pieces stay joined by edges along the cut.
 */
export function keepSide(
  ring: ArrayLike<number>,
  axis: number,
  limit: number,
  sign: 1 | -1,
): number[] {
  const kept: number[] = [];
  for (let a = ring.length - 2, b = 0; b < ring.length; a = b, b += 2) {
    const from = (ring[a + axis] - limit) * sign;
    const to = (ring[b + axis] - limit) * sign;
    if (from < 0 !== to < 0) {
      const start = ring[a + 1 - axis];
      const along = start + (from / (from - to)) * (ring[b + 1 - axis] - start);
      kept.push(axis ? along : limit, axis ? limit : along);
    }
    if (to >= 0) kept.push(ring[b], ring[b + 1]);
  }
  return kept;
}
