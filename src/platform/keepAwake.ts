/** The screen stays on while any reason holds. It rejects if the device refuses. */
export type KeepAwake = (reason: string, on: boolean) => Promise<void>;

export const keepAwake: KeepAwake = async () => {};
