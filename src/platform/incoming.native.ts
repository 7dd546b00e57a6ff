import { File } from "expo-file-system";

import { targetFile } from "@/platform/phoneStorage";
import type { IncomingFiles, OutsideFile } from "@/platform/types";

/** The file that launched the app arrives before anything listens. */
const early: OutsideFile[] = [];
let current: ((files: OutsideFile[]) => void) | undefined;

function linkedFile(url: string): OutsideFile {
  const file = new File(url);
  // iOS leaves a copy in the app's inbox, which is ours to take. Anything else is the user's.
  const isOurCopy = /^file:.*\/Application\/[^/]+\/(Documents\/|tmp\/[^/]+-)Inbox\//.test(url);
  return {
    name: file.name,
    size: file.size ?? 0,
    placeAt: (path) => file[isOurCopy ? "move" : "copy"](targetFile(path), { overwrite: true }),
  };
}

export const incomingFiles: IncomingFiles = {
  listen(listener) {
    current = listener;
    if (early.length > 0) listener(early.splice(0));
    return () => (current = undefined);
  },
  offerLink(url) {
    if (!/^(file|content):/.test(url)) return false;
    let file: OutsideFile;
    try {
      file = linkedFile(url);
    } catch (error) {
      // A link that the app may not read fails as an import, where the sailor sees it.
      file = { name: "Shared file", size: 0, placeAt: () => Promise.reject(error) };
    }
    if (current) current([file]);
    else early.push(file);
    return true;
  },
};
