import { runCodeFlow } from "@/platform/authSessionFlow";
import type { AuthSession } from "@/platform/authSessionTypes";

export const authSession: AuthSession = {
  platformLabel: "Browser",
  authorize: (provider) => runCodeFlow(provider, location.origin + provider.browserRedirectPath),
};
