import { Platform } from "react-native";

import { runCodeFlow } from "@/platform/authSessionFlow";
import type { AuthSession } from "@/platform/authSessionTypes";

function modelName(): string {
  if (Platform.OS === "android") return `Android, ${Platform.constants.Model}`;
  return Platform.OS === "ios" && Platform.isPad ? "iPad" : "iPhone";
}

export const authSession: AuthSession = {
  platformLabel: modelName(),
  authorize: (provider) => runCodeFlow(provider, provider.phoneRedirect),
};
