import { Skia } from "@shopify/react-native-skia";

/** Its engine is loaded before the app, in index.web.ts. */
export const loadSkia = async () => Skia;
