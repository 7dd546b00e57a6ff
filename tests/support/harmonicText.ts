const years = (value) => `M2\n${Array(80).fill(value).join(" ")}\n*END*`;
const station = (name, code, lat, lon, level, amplitude) =>
  `# station_id: ${code}\n# !longitude: ${lon}\n# !latitude: ${lat}\n${name}\n+00:00 :Europe/London\n${level}\nM2 ${amplitude} 0`;

/** One wave of exactly 12 hours: high water and the strongest flood are at 00:00 and 12:00 UTC. */
export const HARMONIC_TEXT = [
  "1\nM2 30.0\n2020",
  `80\n${years("0.00")}`,
  `80\n${years("1.0000")}`,
  station("Test Harbour", "100", 50.7, -1.3, "2.0 meters", 1.5),
  station("Test Race Current", "200", 50.6, -1.2, "0.0 knots", 3),
  "",
].join("\n");
