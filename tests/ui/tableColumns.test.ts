import { wholeColumns } from "@/ui/tableColumns";

const LEAST = [81, 63, 54, 72, 45, 72, 54];

test("at rest, the edge of a wide table cuts through no figure", () => {
  for (let room = 200; room < 500; room++) {
    const { widths, scrolls } = wholeColumns(LEAST, room);
    expect(scrolls).toBe(true);
    let end = 8;
    for (const [column, width] of widths.entries()) {
      end += 8 + width;
      expect(end <= room || end - LEAST[column] >= room - 1e-6).toBe(true);
    }
  }
  expect(wholeColumns(LEAST, 520)).toEqual({ widths: LEAST, scrolls: false });
});
