import { incomingFiles } from "@/platform/incoming";

/** "Open in Fairlead" arrives as a link to the file, which is no route: import it over the chart. */
export function redirectSystemPath({ path }: { path: string }): string {
  return incomingFiles.offerLink(path) ? "/" : path;
}
