import type { StartCue, StartCues } from "@/platform/startCueTypes";

/** Node makes no noise. Tests read here what a device would have done. */
export const cueRecord = { given: [] as StartCue[], hidden: false };

export const startCues: StartCues = {
  give: async (cue) => void cueRecord.given.push(cue),
  plan: async () => {},
  wasHidden: () => cueRecord.hidden,
};
