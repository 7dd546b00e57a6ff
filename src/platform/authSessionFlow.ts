import { AuthRequest, exchangeCodeAsync } from "expo-auth-session";

import type { AuthProvider } from "@/platform/authSessionTypes";

const EXCHANGE_MS = 30_000;

/** The authorization code flow with PKCE, which phones and browsers share. */
export async function runCodeFlow(provider: AuthProvider, redirectUri: string) {
  const { clientId, extraParams } = provider;
  const request = new AuthRequest({ clientId, redirectUri, extraParams, scopes: ["openid"] });
  // With no cookies to share with Safari, iOS does not ask for permission first.
  const result = await request.promptAsync(provider, { preferEphemeralSession: true });
  if (result.type === "error") throw result.error ?? new Error("Sign-in was refused.");
  if (result.type !== "success") return null;

  const proof = { code_verifier: request.codeVerifier ?? "" };
  const exchange = { clientId, redirectUri, code: result.params.code, extraParams: proof };
  return new Promise<string>((resolve, reject) => {
    // The library sets no time limit, and neither does Android.
    const late = new Error("The server took too long to answer. Sign in again.");
    const timer = setTimeout(() => reject(late), EXCHANGE_MS);
    void exchangeCodeAsync(exchange, provider)
      .then(({ accessToken }) => resolve(accessToken), reject)
      .finally(() => clearTimeout(timer));
  });
}
