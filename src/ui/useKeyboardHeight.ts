import { useEffect, useState } from "react";
import { Keyboard, Platform } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** How much of the window the keyboard hides, from its bottom edge. */
export function useKeyboardHeight(): number {
  const [height, setHeight] = useState(0);
  const insets = useSafeAreaInsets();
  const ios = Platform.OS === "ios";
  useEffect(() => {
    const listeners = [
      Keyboard.addListener(ios ? "keyboardWillShow" : "keyboardDidShow", (event) =>
        setHeight(event.endCoordinates.height),
      ),
      Keyboard.addListener(ios ? "keyboardWillHide" : "keyboardDidHide", () => setHeight(0)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, [ios]);
  // Android measures the keyboard from the top of its navigation bar.
  return height > 0 && !ios ? height + insets.bottom : height;
}
