import { proxy, ref } from "valtio/vanilla";

import { MAX_SATELLITE_BYTES } from "@/api/forecasts";
import { satelliteLink } from "@/transfers/satellite/store";

const BYTES_PER_SECOND = 2400 / 8;
const DIAL_SECONDS = 40;
/** DNS, the TLS handshake with its certificates, the request and the reply's headers. */
const SET_UP_BYTES = 7000;
/** PPP, IP, TCP and TLS framing. */
const FRAMING = 1.1;

/** The length of a call that fetches a file. `minutes` is rounded up, as it is billed. */
export function airtimeOf(bytes: number): { seconds: number; minutes: number } {
  const seconds = Math.ceil(DIAL_SECONDS + ((bytes + SET_UP_BYTES) * FRAMING) / BYTES_PER_SECOND);
  return { seconds, minutes: Math.ceil(seconds / 60) };
}

/** Why the link in force cannot take a file of this size, if it cannot. */
export function sizeObjection(bytes: number): string | undefined {
  if (!satelliteLink.on || bytes <= MAX_SATELLITE_BYTES) return undefined;
  return `This is over the satellite link's ${MAX_SATELLITE_BYTES / 1000} kB. Ask for less.`;
}

interface Question {
  bytes: number;
  /** Names a transfer that the sailor did not ask for just now. */
  name?: string;
  answer(agreed: boolean): void;
}

/** `AirtimeWarning` shows the first. */
export const airtimeQuestions = proxy({ open: [] as Question[] });

/** Each yes pays for one transfer, so that the queue does not ask about it again. */
export const airtimeConsent = { unspent: 0 };

/** Warns before a request is queued. With the link off, it gives true at once. */
export async function confirmAirtime(bytes: number): Promise<boolean> {
  if (!satelliteLink.on) return true;
  const agreed = await askAboutAirtime(bytes);
  if (agreed) airtimeConsent.unspent++;
  return agreed;
}

export function askAboutAirtime(bytes: number, name?: string, stop?: AbortSignal) {
  return new Promise<boolean>((resolve) => {
    const withdraw = () => question.answer(false);
    const question: Question = ref({
      bytes,
      name,
      answer(agreed: boolean) {
        stop?.removeEventListener("abort", withdraw);
        airtimeQuestions.open = airtimeQuestions.open.filter((other) => other !== question);
        resolve(agreed);
      },
    });
    stop?.addEventListener("abort", withdraw);
    airtimeQuestions.open.push(question);
  });
}
