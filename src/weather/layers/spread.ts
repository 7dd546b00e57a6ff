/** Fills gaps from their edges, one ring of cells at a time, each the mean of its neighbours. */
export function spread(values: Float32Array, columns: number, rings: number): void {
  const size = values.length;
  const queued = new Uint8Array(size);
  const meanAround = (at: number) => {
    const column = at % columns;
    let sum = 0;
    let count = 0;
    for (let row = at - columns; row <= at + columns; row += columns) {
      if (row < 0 || row >= size) continue;
      const last = column < columns - 1 ? row + 1 : row;
      for (let i = column > 0 ? row - 1 : row; i <= last; i++) {
        const value = values[i];
        if (value !== value) continue;
        sum += value;
        count++;
      }
    }
    return sum / count;
  };

  let ring: number[] = [];
  const offer = (at: number) => {
    if (at < 0 || at >= size || queued[at] || values[at] === values[at]) return;
    queued[at] = 1;
    ring.push(at);
  };
  const offerAround = (at: number) => {
    if (at % columns > 0) offer(at - 1);
    if (at % columns < columns - 1) offer(at + 1);
    offer(at - columns);
    offer(at + columns);
  };
  for (let at = 0; at < size; at++) {
    const value = values[at];
    if (value !== value) continue;
    const around = values[at - 1] + values[at + 1] + values[at - columns] + values[at + columns];
    if (around !== around) offerAround(at);
  }
  for (let done = 0; done < rings && ring.length > 0; done++) {
    const filled = ring;
    filled.map(meanAround).forEach((mean, i) => (values[filled[i]] = mean));
    ring = [];
    if (done + 1 < rings) filled.forEach(offerAround);
  }
}
