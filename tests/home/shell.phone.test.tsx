import { readdirSync } from "node:fs";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { ExpoRoot, router } from "expo-router";

import { standInPhone } from "@tests/support/standInPhone";

// jest-expo has no disk behind its file and database modules, so Node's twins stand in.
jest.mock("@/platform/assets", () => jest.requireActual("@/platform/assets.ts"));
jest.mock("@/platform/files", () => jest.requireActual("@/platform/files.ts"));
jest.mock("@/platform/sql", () => jest.requireActual("@/platform/sql.ts"));

jest.mock("expo-iap");
jest.mock("expo-sensors", () => ({}));

// React Native has this, but its Jest preset does not.
global.requestIdleCallback = (then) => setTimeout(then, 0);

// The app's clocks run for as long as it does, which here is this file.
const intervals = jest.spyOn(global, "setInterval");
afterAll(() => intervals.mock.results.forEach(({ value }) => clearInterval(value)));

const PATIENCE = { timeout: 30_000 };
const FAULT = "This could not be shown";

/** Every route that needs no parameter. */
const SHEETS = readdirSync("src/app", { recursive: true })
  .filter((file) => /^[^_+[]+\.tsx$/.test(file) && file !== "index.tsx")
  .map((file) => `/${file.replace(/(\/index)?\.tsx$/, "")}`);

test("the app draws its chart and opens every sheet, and a start screen that throws can be left", async () => {
  standInPhone();
  const { account } = require("@/account/store");
  const { mapActivity, mapView } = require("@/map/store");
  const errors = jest.spyOn(console, "error");
  // Not `renderRouter`, which stops the timers and swaps Reanimated for a mock.
  const { getMockContext } = require("expo-router/build/testing-library/mock-config");
  await render(<ExpoRoot context={getMockContext("src/app")} location="/" />);
  await fireEvent.press(await screen.findByText("I understand", {}, PATIENCE));

  let chart = await screen.findByLabelText("Chart", {}, PATIENCE);
  while (!chart.props.onLayout) chart = chart.parent;
  await fireEvent(chart, "layout", { nativeEvent: { layout: { width: 390, height: 844 } } });
  await waitFor(() => expect(mapActivity.drawing).toBe(false), PATIENCE);
  expect(mapView.size).toEqual({ width: 390, height: 844 });
  expect(mapView.failures).toEqual({});

  await act(() => void (account.fullUnlocked = true));
  const broken = [];
  for (const route of SHEETS) {
    await act(async () => router.push(route));
    if (screen.queryByText(FAULT)) broken.push(route);
    await act(async () => router.dismissTo("/"));
  }
  expect([...broken, ...errors.mock.calls.map(String)]).toEqual([]);

  errors.mockImplementation(() => {});
  jest.spyOn(require("@/startline/components/Countdown"), "Countdown").mockImplementation(() => {
    throw new Error("No countdown");
  });
  await act(async () => router.push("/startline"));
  expect(screen.getByText("No countdown")).toBeTruthy();
  await fireEvent.press(screen.getByRole("button", { name: "Close" }));
  expect(screen.queryByText(FAULT)).toBeNull();
  // With a cold cache, Babel compiles the whole app inside this test.
}, 900_000);
