/** One strong pulse, where the device can give one. */
export async function buzz(): Promise<void> {}

/** A light pulse that says a tap was taken. */
export async function tick(): Promise<void> {}
