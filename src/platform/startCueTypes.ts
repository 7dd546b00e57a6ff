import type { SystemNotice } from "@/platform/noticeQueue";

/** "traffic" is the AIS warning, which must not be taken for a starting signal. */
export type StartCue = "pip" | "signal" | "gun" | "traffic";

export interface StartCues {
  /** A haptic pulse, with its sound if `aloud`. */
  give(cue: StartCue, aloud: boolean): Promise<void>;
  /** The signals to come, or none. `beat` is called often where the system stops timers. */
  plan(signals: SystemNotice[], beat: () => void): Promise<void>;
  /** Whether the app has been out of sight, and so perhaps asleep, since the last call. */
  wasHidden(): boolean;
}
