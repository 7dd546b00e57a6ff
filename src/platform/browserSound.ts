import { Asset } from "expo-asset";

import { ALARM_SOUND } from "@/platform/alarmSound";

let element: HTMLAudioElement | undefined;

/** The page's one alarm player. Safari lets it play unbidden only if a tap made it load. */
export function alarmAudio(): HTMLAudioElement {
  if (!element) {
    element = document.body.appendChild(new Audio(Asset.fromModule(ALARM_SOUND).uri));
    element.loop = true;
    element.load();
  } else if (element.error) element.load();
  return element;
}

/** Browsers play no sound on a page that has not been touched since it loaded. */
export function soundIsBlocked(): boolean {
  return navigator.userActivation?.hasBeenActive === false && element?.paused !== false;
}
