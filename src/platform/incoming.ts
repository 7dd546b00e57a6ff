import type { IncomingFiles } from "@/platform/types";

/** Nothing hands files to a Node process while it runs. */
export const incomingFiles: IncomingFiles = { listen: () => () => {}, offerLink: () => false };
