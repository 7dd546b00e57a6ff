import type { BackendLink } from "@/platform/backendTypes";

export const backendLink: BackendLink = {
  origin: () => process.env.FAIRLEAD_SERVER_URL,
  fetch: (url, init) => fetch(url, init),
};
