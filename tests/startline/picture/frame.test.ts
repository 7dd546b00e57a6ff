import { moved } from "@/startline/engine/plane";
import { frameLineUp } from "@/startline/picture/frame";

const size = { width: 360, height: 240 };

function framed(pin, lineDeg, lengthM, offM) {
  const bow = moved(moved(pin, lineDeg, lengthM / 2), lineDeg + 90, offM);
  const committeeBoat = moved(pin, lineDeg, lengthM);
  const frame = frameLineUp(
    { pin, committeeBoat, boat: { bow, headingDeg: 0, lengthM: 10 } },
    size,
  );
  return { ...frame, pin: frame.at(pin), committee: frame.at(committeeBoat), bow: frame.at(bow) };
}

test.each([
  [50, -1, 90],
  [-17, 179.999, 80],
  [60, 10, 215],
])("the line is level, pin left and boat below, at %s, %s on %s°", (lat, lon, lineDeg) => {
  const { pin, committee, bow } = framed({ lat, lon }, lineDeg, 400, 200);
  expect(committee.y).toBeCloseTo(pin.y);
  expect(pin.x).toBeGreaterThan(0);
  expect(committee.x).toBeGreaterThan(pin.x);
  expect(committee.x).toBeLessThan(size.width);
  expect(bow.y).toBeGreaterThan(pin.y);
  expect(bow.y).toBeLessThan(size.height);
});

test("the view closes in on the approach, on a line of miles too", () => {
  const [far, near] = [600, 20].map((offM) => framed({ lat: 50, lon: -1 }, 90, 8000, offM));
  expect(near.pointsPerM).toBeGreaterThan(3 * far.pointsPerM);
  expect(near.bow.x).toBeCloseTo(size.width / 2, 0);
});
