import { router } from "expo-router";
import { Keyboard } from "react-native";

/** Returns to the bare chart, however the sheet was reached. */
export function closeSheets(): void {
  Keyboard.dismiss();
  router.dismissTo("/");
}
