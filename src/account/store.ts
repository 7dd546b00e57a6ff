import { proxy } from "valtio/vanilla";
import {
  closeSession,
  deleteMe,
  getMe,
  OAUTH,
  openLocalSession,
  openSession,
  type Session,
  type User,
} from "@/api/account";
import { apiBase, callApi, checkLinkTakes, configureApi } from "@/api/client";
import { getHealth } from "@/api/health";
import { messageOf } from "@/bytes/errors";
import { authSession } from "@/platform/authSession";
import { secrets } from "@/platform/secrets";
import { persisted, storageFaults } from "@/settings/persisted";
import { appearance } from "@/ui/theme";
import { SECOND_MS } from "@/units/measures";

const TOKEN_KEY = "sessionToken";
const HEAD_START_MS = 500;
const PATIENCE = { timeoutMs: 8 * SECOND_MS };

export const account = proxy({
  user: null as User | null,
  /** Trusted offline. Only the server's own answer or signing out changes it. */
  fullUnlocked: false,
});

/** `lapsed` is set when the server no longer knows this device, until the next sign-in. */
export const signInState = proxy({ lapsed: false });

let token: string | undefined;
/** A keychain that cannot be read is not an empty one, so each call tries it again. */
let isTokenUnread = false;
/** Counts changes of user, so that a slow answer cannot undo a later sign-out or purchase. */
let revision = 0;

/** Reads the cached account. It makes no call. */
export async function loadAccount(): Promise<void> {
  configureApi({ token: currentToken, onUnauthorised: lapse });
  await persisted("account", account);
  isTokenUnread = true;
  await currentToken();
}

async function currentToken(): Promise<string | undefined> {
  if (!isTokenUnread) return token;
  try {
    const saved = await secrets.getItem(TOKEN_KEY);
    if (isTokenUnread) holdToken(saved ?? undefined);
  } catch (error) {
    storageFaults[TOKEN_KEY] = messageOf(error);
  }
  return token;
}

function holdToken(held: string | undefined): void {
  token = held;
  isTokenUnread = false;
  delete storageFaults[TOKEN_KEY];
  // Also after a backup is restored onto another phone, which brings the cache but not the token.
  if (!token) account.user = null;
}

export function adoptUser(user: User): void {
  revision++;
  account.user = user;
  account.fullUnlocked = user.fullUnlocked;
}

/** Asks the server who is signed in. Gives false, with the cache untouched, if it did not say. */
export async function refreshAccount(): Promise<boolean> {
  const asked = revision;
  if (!(await currentToken())) return false;
  const user = await callApi(getMe, {}, PATIENCE).catch(() => undefined);
  if (user && asked === revision) adoptUser(user);
  return user !== undefined;
}

/** Signs in by a mailed code. Gives false if the sailor closed the page. */
export async function signIn(): Promise<boolean> {
  // The sign-in page is the browser's own call.
  checkLinkTakes(openSession);
  // That page cannot tell us that it failed to load. A long wait would get its window blocked.
  const reached = callApi(getHealth, {});
  await Promise.race([reached, new Promise((resolve) => setTimeout(resolve, HEAD_START_MS))]);
  const authorized = authSession.authorize({
    ...OAUTH,
    authorizationEndpoint: apiBase() + OAUTH.authorizePath,
    tokenEndpoint: apiBase() + OAUTH.tokenPath,
    extraParams: { theme: appearance.name },
  });
  const accessToken = await Promise.race([authorized, reached.then(() => authorized)]);
  if (!accessToken) return false;
  const { platformLabel } = authSession;
  await keep(await callApi(openSession, { body: { accessToken, platformLabel } }));
  return true;
}

/** Signs in to a local server's own account, with no page and no code. */
export async function signInLocally(): Promise<void> {
  const { platformLabel } = authSession;
  await keep(await callApi(openLocalSession, { body: { platformLabel } }));
}

/** Works out of reach too. The device then stays listed until another one removes it. */
export async function signOut(): Promise<void> {
  if (await currentToken()) await callApi(closeSession, {}, PATIENCE).catch(() => undefined);
  await forget();
}

export async function deleteAccount(): Promise<void> {
  await callApi(deleteMe, {});
  await forget();
}

async function keep(session: Session): Promise<void> {
  await secrets.setItem(TOKEN_KEY, session.token);
  holdToken(session.token);
  signInState.lapsed = false;
  adoptUser(session.user);
}

async function forget(): Promise<void> {
  await dropToken();
  account.fullUnlocked = false;
  signInState.lapsed = false;
}

function lapse(): void {
  signInState.lapsed = true;
  // A token left in the keychain is only refused again at the next start.
  dropToken().catch(() => undefined);
}

function dropToken(): Promise<void> {
  revision++;
  holdToken(undefined);
  return secrets.removeItem(TOKEN_KEY);
}
