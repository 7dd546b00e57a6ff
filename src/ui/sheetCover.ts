import { proxy } from "valtio/vanilla";

/** What the open sheet hides, in points from the window's edges, safe areas included. */
export const sheetCover = proxy({ bottom: 0, left: 0 });
