import "@expo/metro-runtime";

import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/module/web";
import { maybeCompleteAuthSession } from "expo-web-browser";

import { OAUTH } from "@/api/account";
import { quickened } from "@/platform/canvasKit";

function explain(message: string): HTMLElement {
  const note = document.createElement("p");
  note.setAttribute("role", "alert");
  note.style.cssText = "font: 17px system-ui; margin: 20vh auto; max-width: 26em; padding: 1em";
  note.textContent = message;
  document.body.prepend(note);
  return note;
}

function hasWebGl(): boolean {
  const context = document.createElement("canvas").getContext("webgl2");
  context?.getExtension("WEBGL_lose_context")?.loseContext();
  return context !== null;
}

/** After a reload, the page before this one takes a moment to let go. */
const HANDOVER_MS = 3000;
const OTHER_TAB =
  "Fairlead is open in another tab, and any anchor watch carries on there. To use this tab, close that one.";

/**
 * A second app would keep its own anchor watch, and save its settings over the first one's. This
 * never gives up, so that a slow handover cannot leave an armed watch with no tab.
 */
async function whenOnlyTab(): Promise<void> {
  if (!navigator.locks) return;
  let note: HTMLElement | undefined;
  const timer = setTimeout(() => (note = explain(OTHER_TAB)), HANDOVER_MS);
  await new Promise<void>((resolve, reject) => {
    const holdForever = () => new Promise(() => resolve());
    navigator.locks.request("fairlead-tab", holdForever).catch(reject);
  }).finally(() => clearTimeout(timer));
  note?.remove();
}

if (location.pathname === OAUTH.browserRedirectPath) {
  // The sign-in window hands its answer to the app that opened it, and must not start a second one.
  if (maybeCompleteAuthSession().type === "failed")
    explain("Close this window, and sign in again from Fairlead.");
} else if (hasWebGl()) {
  // Skia reads its engine from a global as it is imported, so the app loads only after it.
  Promise.all([whenOnlyTab(), LoadSkiaWeb({ locateFile: (file) => `/${file}` })])
    .then(() => void (globalThis.CanvasKit = quickened(globalThis.CanvasKit)))
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    .then(() => require("expo-router/entry"))
    .catch((error: Error) => explain(`Fairlead could not start: ${error.message}. Try reloading.`));
} else {
  explain("Fairlead draws its chart with WebGL. Turn on graphics acceleration in this browser.");
}
