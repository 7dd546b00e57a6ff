import { Skia } from "@shopify/react-native-skia";
import { render, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";

test("the map's native libraries load and render under Jest", async () => {
  await render(
    <GestureHandlerRootView>
      <Animated.View>
        <Text>Chart</Text>
      </Animated.View>
    </GestureHandlerRootView>,
  );
  expect(screen.getByText("Chart")).toBeTruthy();
  expect(Skia.Surface.Make(8, 4).width()).toBe(8);
});
