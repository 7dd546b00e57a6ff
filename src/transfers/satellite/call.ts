import pLimit from "p-limit";

import { InputError, messageOf } from "@/bytes/errors";
import { checkStop, rest } from "@/transfers/carry";
import { LinkLost } from "@/transfers/receive";
import {
  addressProblem,
  type Dialler,
  iridiumGo,
  serverIpProblem,
} from "@/transfers/satellite/iridiumGo";
import { satelliteCall, satelliteLink, unitSecret } from "@/transfers/satellite/store";

export const callTiming = { pollMs: 2000, dialMs: 120_000, hangUpTries: 8 };

/** A unit may still say "idle" just after it was told to dial. */
const IDLE_POLLS = 5;

/** Keeps a late hang-up from cutting the next call. */
const inTurn = pLimit(1);

export const unitAsSet = (): Dialler => iridiumGo({ ...satelliteLink, ...unitSecret });

/** Does the work during a call, and hangs up however it ends. */
export function duringCall(work: () => Promise<void>, stop: AbortSignal): Promise<void> {
  return inTurn(async () => {
    checkStop(stop);
    const dialler = diallerInForce();
    try {
      if (dialler) await connect(dialler, stop);
      satelliteCall.phase = "connected";
      await work();
    } finally {
      if (dialler && satelliteLink.owesHangUp) await release(dialler);
      satelliteCall.phase = "idle";
    }
  });
}

/** Never rejects: see `satelliteCall.hangUpProblem`. */
export function hangUpUnit(): Promise<void> {
  return inTurn(() => release(unitAsSet()));
}

/** For a sailor who has seen on the unit itself that the call is over. */
export function forgetCall(): void {
  satelliteLink.owesHangUp = false;
  satelliteCall.hangUpProblem = null;
}

function diallerInForce(): Dialler | undefined {
  const { rehearsing, hotspot, unitAddress, serverIp } = satelliteLink;
  if (rehearsing || hotspot !== "iridiumGo") return undefined;
  const problem = addressProblem(unitAddress) ?? serverIpProblem(serverIp);
  if (problem) throw new InputError(`The satellite link is not set up. ${problem}`);
  return unitAsSet();
}

async function connect(dialler: Dialler, stop: AbortSignal): Promise<void> {
  satelliteCall.phase = "dialling";
  const before = await dialler.status();
  checkStop(stop);
  satelliteLink.owesHangUp = true;
  if (before === "connected") return;
  // Never abandoned half way, or the hang-up could overtake it.
  await dialler.dial();
  const endMs = Date.now() + callTiming.dialMs;
  for (let idle = 0; idle < IDLE_POLLS && Date.now() < endMs;) {
    const status = await dialler.status();
    checkStop(stop);
    if (status === "connected") return;
    if (status === "idle") idle++;
    await rest(callTiming.pollMs, stop);
  }
  throw new LinkLost("The Iridium GO! could not connect. Give its antenna a clear sky and retry.");
}

async function release(dialler: Dialler): Promise<void> {
  satelliteCall.phase = "hangingUp";
  let problem: string | undefined;
  for (let tries = 0; tries < callTiming.hangUpTries; tries++) {
    if (tries > 0) await new Promise((resolve) => setTimeout(resolve, callTiming.pollMs));
    // A unit with no call may refuse to hang up, so its status decides.
    await dialler.hangUp().catch(() => undefined);
    problem = await dialler
      .status()
      .then((status) => (status === "idle" ? undefined : "The unit reports a call."), messageOf);
    if (!problem) break;
    satelliteCall.hangUpProblem = problem;
  }
  if (!problem) forgetCall();
  satelliteCall.phase = "idle";
}
