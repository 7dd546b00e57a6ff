import { InputError } from "@/bytes/errors";

const COPY_AGAIN = "Download the charts again. If that does not help, contact your chart supplier.";
const LOAD_KEY = "Load the current IHO.CRT from iho.int, or go back to the built-in key.";
const RENEW = "Renew it with your chart supplier and import the new PERMIT.TXT.";
const REORDER = "Send this device's user permit to your chart supplier and ask for new permits.";
const ASK = "Contact your chart supplier.";

/** S-63's error and warning codes: what each means, and what to do next. */
export const SSE = {
  1: { meaning: "The supplier's self-signed key is not valid.", nextStep: ASK },
  2: { meaning: "The supplier's self-signed key is in the wrong format.", nextStep: ASK },
  3: { meaning: "The supplier's certificate is not valid.", nextStep: ASK },
  4: { meaning: "The supplier's certificate is in the wrong format.", nextStep: ASK },
  5: { meaning: "No scheme administrator's key is installed.", nextStep: LOAD_KEY },
  6: {
    meaning: "The supplier's certificate was not signed with the installed administrator's key.",
    nextStep: "Ask your chart supplier which administrator's key the charts need.",
  },
  7: { meaning: "The signature holds no supplier's certificate.", nextStep: COPY_AGAIN },
  8: { meaning: "The scheme administrator's key cannot be read.", nextStep: LOAD_KEY },
  9: { meaning: "The chart file does not match its signature.", nextStep: COPY_AGAIN },
  10: {
    meaning: "There are no permits from this chart supplier.",
    nextStep: "Import the PERMIT.TXT from the supplier of these charts.",
  },
  11: {
    meaning: "Permit required.",
    nextStep: "Import the PERMIT.TXT for this chart, or order one from your chart supplier.",
  },
  12: {
    meaning: "A permit is in the wrong format.",
    nextStep: "Import PERMIT.TXT as it was sent, or ask your chart supplier for a new one.",
  },
  13: { meaning: "A permit is damaged or was made for another device.", nextStep: REORDER },
  14: {
    meaning: "This device's date disagrees with the GPS.",
    nextStep: "Correct the date in the device's settings.",
  },
  15: { meaning: "The subscription has run out.", nextStep: RENEW },
  16: { meaning: "The chart file does not match the catalogue's checksum.", nextStep: COPY_AGAIN },
  17: {
    meaning: "The user permit is not valid.",
    nextStep: "Copy the user permit again and send all 28 characters to your chart supplier.",
  },
  18: {
    meaning: "This device's identity is in the wrong format.",
    nextStep: "Contact whoever runs your Fairlead server.",
  },
  19: { meaning: "The permits were made for another device.", nextStep: REORDER },
  20: { meaning: "The subscription ends within 30 days.", nextStep: RENEW },
  21: {
    meaning: "The permit does not open this chart file.",
    nextStep: "Ask your chart supplier for current permits.",
  },
  22: {
    meaning: "The scheme administrator's certificate has expired.",
    nextStep: "Check the device's date, then load the current IHO.CRT from iho.int.",
  },
  23: {
    meaning: "An earlier update is missing, so later ones were not applied.",
    nextStep: "Import your supplier's latest base set, then the updates.",
  },
  24: { meaning: "The chart's signature is missing or in the wrong format.", nextStep: COPY_AGAIN },
  25: {
    meaning:
      "The permit has expired. This chart may be out of date and must not be used for primary navigation.",
    nextStep: RENEW,
  },
  26: {
    meaning: "This chart is authenticated by an administrator other than the IHO.",
    nextStep: "Use it only if you trust the source of the installed key.",
  },
  27: {
    meaning: "This chart is not up to date and must not be used for primary navigation.",
    nextStep: "Import the new edition or update from your chart supplier.",
  },
} as const;

export type SseCode = keyof typeof SSE;

export const sseLabel = (code: SseCode) => `SSE ${String(code).padStart(2, "0")}`;

/** `subject` names a file, a cell or a line. It must never hold a key or a permit. */
export function sseMessage(code: SseCode, subject?: string): string {
  const { meaning, nextStep } = SSE[code];
  return `${sseLabel(code)}${subject ? ` (${subject})` : ""}: ${meaning} ${nextStep}`;
}

export class SseError extends InputError {
  readonly code: SseCode;
  readonly subject?: string;

  constructor(code: SseCode, subject?: string) {
    super(sseMessage(code, subject));
    this.code = code;
    this.subject = subject;
  }
}
