const PULSE_MS = 400;

export async function buzz(): Promise<void> {
  // Browsers refuse, and complain, until the page has been touched.
  if (navigator.userActivation?.hasBeenActive) navigator.vibrate?.(PULSE_MS);
}
