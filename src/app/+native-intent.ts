import { OAUTH } from "@/api/account";
import { incomingFiles } from "@/platform/incoming";

/** "Open in Fairlead" arrives as a link to the file, which is no route: import it over the chart. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  // The end of a sign-in is for the session that waits on it, and leaves the screen as it is.
  if (path.startsWith(OAUTH.phoneRedirect)) return null;
  return incomingFiles.offerLink(path) ? "/" : path;
}
