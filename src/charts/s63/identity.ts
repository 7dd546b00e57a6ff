import { proxy } from "valtio/vanilla";
import { subscribeKey } from "valtio/vanilla/utils";

import { isAllowed } from "@/account/gate";
import { account } from "@/account/store";
import { callApi } from "@/api/client";
import { type DeviceIdentity, getTestIdentity, issueIdentity } from "@/api/s63";
import { messageOf } from "@/bytes/errors";
import { secrets } from "@/platform/secrets";
import { persisted } from "@/settings/persisted";
import { SECOND_MS } from "@/units/measures";

const SECRET_KEY = "s63Identity";
/** An import waits for the answer. */
const PATIENCE = { timeoutMs: 8 * SECOND_MS };

/** All that a screen may know. The HW_ID is never in it. */
export const identity = proxy({
  isKnown: false,
  userPermit: null as string | null,
  isTest: false,
  busy: false,
  needsSignIn: false,
  /** Why the last try to get one failed. */
  problem: null as string | null,
});

/** Unlike the secret, this goes into backups, which is how a restored one is noticed. */
export const identityHistory = proxy({
  isWanted: false,
  /** The user permit that this installation's data was last used with. */
  userPermit: null as string | null,
  /** Permits from before belong to an identity that is not here. */
  wasLost: false,
});

let hwId: string | null = null;
let reading: Promise<void> | undefined;
let historyRead: Promise<void> | undefined;
let fetching: Promise<void> | undefined;
const listeners = new Set<() => void>();

/** Hears when the device gets its identity. Returns a way to stop. */
export function onIdentityChange(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Makes no call. Rejects if the secure store cannot be read. */
export async function deviceHwId(): Promise<string | null> {
  await readOnce();
  return hwId;
}

/** Gets an identity if there is none and the tier allows. Never rejects: see `identity`. */
export function ensureIdentity(): Promise<void> {
  return (fetching ??= obtain().finally(() => (fetching = undefined)));
}

/** Makes up for a try that failed: now, and after each purchase or sign-in. */
export async function startIdentity(): Promise<void> {
  const retry = () => void (identityHistory.isWanted && ensureIdentity());
  subscribeKey(account, "fullUnlocked", retry);
  subscribeKey(account, "user", retry);
  await readOnce().catch((error) => (identity.problem = messageOf(error)));
  retry();
}

function readOnce(): Promise<void> {
  return (reading ??= read().catch((error) => {
    // A locked keychain is not an empty one: a new identity would void every permit.
    reading = undefined;
    throw new Error(`The secure store cannot be read. ${messageOf(error)}`);
  }));
}

async function read(): Promise<void> {
  await (historyRead ??= persisted("s63History", identityHistory));
  // Not JSON, whose errors would quote the secret.
  const [savedId, userPermit = null] = (await secrets.getItem(SECRET_KEY))?.split(" ") ?? [];
  if (identityHistory.userPermit && identityHistory.userPermit !== userPermit) {
    identityHistory.wasLost = true;
  }
  identityHistory.userPermit = userPermit;
  if (savedId) adopt({ hwId: savedId, userPermit });
}

function adopt(given: DeviceIdentity): void {
  hwId = given.hwId;
  identity.userPermit = identityHistory.userPermit = given.userPermit;
  identity.isTest = given.userPermit === null;
  identity.isKnown = true;
}

async function obtain(): Promise<void> {
  Object.assign(identity, { busy: true, problem: null, needsSignIn: false });
  try {
    await readOnce();
    if (hwId) return;
    identityHistory.isWanted = true;
    if (!isAllowed("s63Charts")) return;
    const given = await ask();
    identity.needsSignIn = !given;
    if (!given) return;
    // Saved before it is shown, so that nobody orders with a user permit that was not kept.
    await secrets.setItem(SECRET_KEY, [given.hwId, given.userPermit].filter(Boolean).join(" "));
    adopt(given);
    listeners.forEach((listener) => listener());
  } catch (error) {
    identity.problem = messageOf(error);
  } finally {
    identity.busy = false;
  }
}

async function ask(): Promise<DeviceIdentity | null> {
  const test = await callApi(getTestIdentity, {}, PATIENCE);
  return test.identity ?? (account.user && callApi(issueIdentity, {}, PATIENCE));
}
