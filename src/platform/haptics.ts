/** One strong pulse, where the device can give one. */
export async function buzz(): Promise<void> {}
