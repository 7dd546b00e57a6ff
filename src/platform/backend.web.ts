import type { BackendLink } from "@/platform/backendTypes";

export const backendLink: BackendLink = {
  origin: () => location.origin,
  // The server is the launcher, on this machine. Once stopped it refuses at once, but making its
  // database on a first start can keep it silent for a minute on a busy computer.
  leastTimeoutMs: 5 * 60_000,
  fetch: (url, init) => fetch(url, init),
};
