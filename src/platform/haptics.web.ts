const PULSE_MS = 400;
const TICK_MS = 60;

export async function buzz(): Promise<void> {
  // Browsers refuse, and complain, until the page has been touched.
  if (navigator.userActivation?.hasBeenActive) navigator.vibrate?.(PULSE_MS);
}

export async function tick(): Promise<void> {
  navigator.vibrate?.(TICK_MS);
}
