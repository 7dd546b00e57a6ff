import { act, fireEvent, screen } from "@testing-library/react-native";
import { router, Stack, usePathname } from "expo-router";
import { renderRouter } from "expo-router/testing-library";
import { Dimensions, Keyboard } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { Menu } from "@/home/components/Menu";
import { SettingsSheet } from "@/settings/components/SettingsSheet";
import { sheetCover } from "@/ui/sheetCover";
import { SheetHost } from "@/ui/SheetHost";

function Layout() {
  return (
    <GestureHandlerRootView>
      <SheetHost open={usePathname() !== "/"}>
        <Stack screenOptions={{ headerShown: false }} />
      </SheetHost>
    </GestureHandlerRootView>
  );
}

const ROUTES = { _layout: Layout, index: () => null, menu: Menu, settings: SettingsSheet };

async function openMenu(width, height) {
  Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } });
  await renderRouter(ROUTES);
  await act(async () => router.navigate("/menu"));
}

const press = (name) => fireEvent.press(screen.getByRole("button", { name }));

test("the cover follows each sheet's height, and the keyboard raises it", async () => {
  const listen = jest.spyOn(Keyboard, "addListener");
  await openMenu(390, 800);
  expect(sheetCover).toEqual({ bottom: 416, left: 0 });
  await press("Settings");
  expect(sheetCover.bottom).toBe(788);
  await press("Back");
  expect(sheetCover.bottom).toBe(416);
  const [, onShow] = listen.mock.calls.find(([event]) => event.endsWith("Show"));
  await act(async () => onShow({ endCoordinates: { height: 300 } }));
  expect(sheetCover.bottom).toBe(788);
  await press("Close");
  expect(sheetCover).toEqual({ bottom: 0, left: 0 });
});

test("a wide window has a side panel", async () => {
  await openMenu(1180, 820);
  expect(sheetCover).toEqual({ bottom: 0, left: 392 });
});
