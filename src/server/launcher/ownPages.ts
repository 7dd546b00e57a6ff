const LOOPBACK_HOST = /^(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/i;

/**
 * Why a request is turned away, if it is. Any web page can send requests to loopback. The Host
 * check stops one that has pointed its own name at this machine, and the Origin check the others.
 */
export function refusalOf(host = "", origin?: string): string | undefined {
  if (!LOOPBACK_HOST.test(host)) return "Fairlead answers only to localhost.";
  if (origin !== undefined && origin !== `http://${host.toLowerCase()}`) {
    return "Fairlead answers only to its own pages.";
  }
  return undefined;
}
