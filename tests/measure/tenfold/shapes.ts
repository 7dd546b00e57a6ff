/** Numbers from 0 to 1 that are the same in every run. */
export function seeded(seed = 1) {
  return () => (seed = (seed * 48271) % 2147483647) / 2147483647;
}

/** Longitude and latitude, spread evenly within `reachDeg` of a place. */
export function scattered(count: number, { lat, lon }, reachDeg: number) {
  const random = seeded(count + 12_345);
  return Array.from({ length: count }, () =>
    [lon, lat].map((deg) => deg + reachDeg * (2 * random() - 1)),
  );
}

/** A ragged clockwise ring, not closed. */
export function blob([x, y]: number[], radius: number, corners = 24) {
  return Array.from({ length: corners }, (_, i) => {
    const [turn, reach] = [
      (2 * Math.PI * i) / corners,
      radius * (1 + 0.3 * Math.sin(i * i + 1e3 * x)),
    ];
    return [x + reach * Math.sin(turn), y + reach * Math.cos(turn)];
  });
}

/** A harbour's mix of S-57 features. More of them are also smaller, as on a finer survey. */
export function seaFeatures(count: number, at, reachDeg: number) {
  const radius = reachDeg / Math.sqrt(count);
  return scattered(count, at, reachDeg).map((point, i) => {
    const [depth, ring] = [1 + (i % 23), blob(point, radius)];
    return [
      { class: "DEPARE", attributes: { DRVAL1: depth, DRVAL2: depth + 2 }, rings: [ring] },
      { class: "DEPCNT", attributes: { VALDCO: depth }, line: ring },
      {
        class: "SOUNDG",
        soundings: blob(point, radius, 8).map((each, k) => [...each, depth + k / 10]),
      },
      { class: "LNDARE", attributes: { OBJNAM: `Islet ${i}` }, rings: [ring] },
      { class: "SLCONS", line: ring.slice(0, 6) },
      { class: "COALNE", line: ring },
      [
        {
          class: "BOYLAT",
          attributes: { BOYSHP: 1 + (i % 2), COLOUR: 3 + (i % 2), OBJNAM: `No ${i}` },
          point,
        },
        { class: "LIGHTS", attributes: { COLOUR: 1, LITCHR: 2, SIGPER: 2 + (i % 9) }, point },
        { class: "WRECKS", attributes: { VALSOU: depth }, point },
        { class: "UWTROC", attributes: { WATLEV: 4 }, point },
      ][i % 4],
    ][i % 7];
  });
}
