import type { BackendLink } from "@/platform/backendTypes";

export const backendLink: BackendLink = {
  origin: () => location.origin,
  fetch: (url, init) => fetch(url, init),
};
