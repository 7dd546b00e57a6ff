import { Accelerometer, Barometer, Magnetometer } from "expo-sensors";
import { Platform } from "react-native";
import { followPhoneSensors, phoneSensors, sensorFaults } from "@/instruments/phoneSensors";
import { watchSensor } from "@/platform/motion";

jest.mock("expo-sensors", () => {
  const sensor = () => ({
    emit: undefined,
    isAvailableAsync: jest.fn(async () => true),
    setUpdateInterval() {},
    addListener(listener) {
      this.emit = listener;
      return { remove: () => (this.emit = undefined) };
    },
  });
  return { Accelerometer: sensor(), Barometer: sensor(), Magnetometer: sensor() };
});

let readings;
const sign = Platform.OS === "ios" ? -1 : 1;
const switchTo = async (choice) => {
  Object.assign(phoneSensors, choice);
  await new Promise((resolve) => setTimeout(resolve));
};

beforeAll(() =>
  followPhoneSensors(watchSensor, { reading: (name, value) => (readings[name] = value) }),
);
beforeEach(() => void (readings = {}));
afterEach(() => switchTo({ compass: false, barometer: false }));

test("the sensors run only while switched on", async () => {
  await switchTo({});
  expect(Accelerometer.emit ?? Magnetometer.emit ?? Barometer.emit).toBeUndefined();
  await switchTo({ compass: true, barometer: true });
  Accelerometer.emit({ x: -0.5 * sign, y: 0, z: 0.866 * sign });
  Magnetometer.emit({ x: 22, y: -20, z: -38.104 });
  Barometer.emit({ pressure: 1009.5 });
  expect(readings).toEqual({
    heelDeg: expect.closeTo(30),
    headingMagneticDeg: expect.closeTo(180),
    pressureHpa: 1009.5,
  });
  await switchTo({ compass: false, barometer: false });
  expect(Accelerometer.emit ?? Magnetometer.emit ?? Barometer.emit).toBeUndefined();
});

test("a phone out of its mount says so and gives no reading", async () => {
  await switchTo({ compass: true });
  Accelerometer.emit({ x: 0, y: sign, z: 0 });
  Magnetometer.emit({ x: 0, y: -44, z: 20 });
  expect(readings).toEqual({});
  expect(sensorFaults.compass).toMatch(/not flat/);
});

test("a missing sensor is named", async () => {
  Barometer.isAvailableAsync.mockResolvedValueOnce(false);
  await switchTo({ barometer: true });
  expect(sensorFaults.barometer).toBe("This device has no barometer.");
});
