import type { Skia } from "@shopify/react-native-skia";

let loading: Promise<typeof Skia> | undefined;

/** Imported late, since most commands that open a chart never need it. */
export function loadSkia(): Promise<typeof Skia> {
  return (loading ??= import("@/platform/nodeSkia").then(({ startSkia }) => startSkia()));
}
