import { AppState } from "react-native";

let hidden = false;
AppState.addEventListener("change", () => (hidden = true));

/** Whether the app has been out of sight since the last call. */
export function wasHidden(): boolean {
  const was = hidden || AppState.currentState !== "active";
  hidden = false;
  return was;
}
