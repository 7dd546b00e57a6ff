import Constants from "expo-constants";
import type { BackendLink } from "@/platform/backendTypes";

export const backendLink: BackendLink = {
  origin() {
    const url: string | undefined = Constants.expoConfig?.extra?.serverUrl;
    // Plain HTTP is open for the satellite hotspot, but a release must never send a token over it.
    return __DEV__ || url?.startsWith("https://") ? url : undefined;
  },
  // Expo puts its own fetch here, which streams a reply as React Native's cannot.
  fetch: (url, init) => fetch(url, init),
};
