import type { Siren } from "@/platform/boatTypes";

/** Node makes no noise. Tests read here what a device would be doing. */
export const sirenRecord = { ringing: false, title: "", message: "", tests: 0 };

export const siren: Siren = {
  ring: async (title, message) =>
    void Object.assign(sirenRecord, { ringing: true, title, message }),
  hush: async () => void (sirenRecord.ringing = false),
  test: async () => void sirenRecord.tests++,
};
