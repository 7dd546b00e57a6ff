import type { AuthSession } from "@/platform/authSessionTypes";

export const authSession: AuthSession = {
  platformLabel: "Command line",
  authorize: () => Promise.reject(new Error("Signing in needs a phone or a browser.")),
};
