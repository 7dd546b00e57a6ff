import { createContext } from "react";
import type { SharedValue } from "react-native-reanimated";
import type { Detent } from "@/ui/detents";

/** What `SheetHost` lends to the sheet inside it. */
export interface SheetControls {
  /** Room to leave under the content for the home bar. */
  bottomInset: number;
  /** "screen" fills the window. */
  setDetent: (detent: Detent | "screen") => void;
  /** Missing in a side panel, which does not move. */
  drag?: {
    height: SharedValue<number>;
    maxHeight: number;
    release: (height: number, upwardSpeed: number) => void;
  };
}

export const SheetControlsContext = createContext<SheetControls>({
  bottomInset: 0,
  setDetent: () => {},
});
