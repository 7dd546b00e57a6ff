import type { Vigil } from "@/platform/boatTypes";

/** Node needs no keeping alive. Tests read here what a device would have been asked. */
export const vigilRecord = { active: false, raiseAtMs: null as number | null };

export const vigil: Vigil = {
  begin: async () => (vigilRecord.active = true),
  resume: async () => (vigilRecord.active = true),
  end: async () => void Object.assign(vigilRecord, { active: false, raiseAtMs: null }),
  keepLocating: async () => {},
  lacksPermission: async () => false,
  askPermission: async () => {},
  raiseAt: async (timeMs) => void (vigilRecord.raiseAtMs = timeMs),
  hindrances: async () => [],
};
