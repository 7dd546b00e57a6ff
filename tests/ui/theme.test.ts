import { PALETTES } from "@/ui/palettes";
import { appearance, applyThemeChoice, setSunPosition, themeBySun } from "@/ui/theme";

const SOLENT = { lat: 50.77, lon: -1.3 };
const channels = (hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16) / 255);

function contrast(...colors) {
  const levels = colors.map((hex) => {
    const [r, g, b] = channels(hex).map((c) =>
      c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4,
    );
    return 0.2126 * r + 0.7152 * g + 0.0722 * b + 0.05;
  });
  return Math.max(...levels) / Math.min(...levels);
}

test.each([
  ["2027-03-20T12:00Z", SOLENT, "day"],
  ["2027-03-20T18:20Z", SOLENT, "dusk"],
  ["2027-03-20T20:00Z", SOLENT, "night"],
  ["2027-03-20T12:00Z", { lat: -17, lon: 179 }, "night"],
  ["2027-06-21T23:00Z", { lat: 78.2, lon: 15.6 }, "day"],
  ["2027-12-21T11:00Z", { lat: 78.2, lon: 15.6 }, "night"],
])("%s at %j is %s", (time, at, name) => {
  expect(themeBySun(Date.parse(time), at)).toBe(name);
});

test("a chosen theme outranks the sun, and the sun outranks the clock", () => {
  const noon = Date.parse("2027-03-20T12:00Z");
  jest.spyOn(Date.prototype, "getTimezoneOffset").mockReturnValue(-600);
  applyThemeChoice("auto", noon);
  expect(appearance.name).toBe("night");
  setSunPosition(SOLENT, noon);
  expect(appearance.name).toBe("day");
  applyThemeChoice("dusk", noon);
  expect(appearance.name).toBe("dusk");
});

test("night has only red and amber", () => {
  for (const [r, g, b] of Object.values(PALETTES.night).map(channels)) {
    expect(b).toBeLessThan(0.2);
    expect(g).toBeLessThanOrEqual(r * 0.75);
  }
});

test.each(Object.entries(PALETTES))("%s keeps a text contrast of 4.5", (_, colors) => {
  const inks = ["text", "secondary", "accent", "success", "warning", "danger"];
  const pairs = [
    ...inks.flatMap((ink) =>
      ["surface", "card", "floating", "fill"].map((ground) => [ink, ground]),
    ),
    ...["accent", "warning", "danger"].flatMap((ink) => [
      [ink, `${ink}Fill`],
      ["text", `${ink}Fill`],
    ]),
    ["onAccent", "accent"],
    ["text", "raised"],
  ];
  expect(pairs.filter(([ink, ground]) => contrast(colors[ink], colors[ground]) < 4.5)).toEqual([]);
});
