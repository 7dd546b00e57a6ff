import Constants from "expo-constants";
import type { BackendLink } from "@/platform/backendTypes";

export const backendLink: BackendLink = {
  origin: () => Constants.expoConfig?.extra?.serverUrl,
  // React Native's own fetch cannot stream a reply.
  fetch: async (url, init) => (await import("expo/fetch")).fetch(url, init) as Promise<Response>,
};
