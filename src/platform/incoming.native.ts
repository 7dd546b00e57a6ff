import { Directory, File, Paths } from "expo-file-system";

import { newId } from "@/platform/ids";
import { targetFile } from "@/platform/phoneStorage";
import type { IncomingFiles, OutsideFile } from "@/platform/types";

/** The file that launched the app arrives before anything listens. */
const early: OutsideFile[] = [];
let current: ((files: OutsideFile[]) => void) | undefined;

/** A mail app's or a download's address ends in a number of its own, such as "msf:1042". */
const FILE_NAME = /^[^:]+\.([a-z]\w*|\d{3})$/i;

async function linkedFile(url: string): Promise<OutsideFile> {
  const linked = new File(url);
  const isNameless = url.startsWith("content:") && !FILE_NAME.test(linked.name);
  const file = isNameless ? await namedCopy(linked) : linked;
  // iOS leaves a copy in the app's inbox, which is ours to take. Anything else is the user's.
  const isOurCopy =
    isNameless || /^file:.*\/Application\/[^/]+\/(Documents\/|tmp\/[^/]+-)Inbox\//.test(url);
  return {
    name: file.name,
    size: file.size ?? 0,
    placeAt: (path) => file[isOurCopy ? "move" : "copy"](targetFile(path), { overwrite: true }),
  };
}

/** Only a copy into a folder is given the name that the other app shows. */
async function namedCopy(file: File): Promise<File> {
  const folder = new Directory(Paths.cache, "incoming", newId());
  folder.create({ intermediates: true });
  await file.copy(folder);
  return folder.list()[0] as File;
}

/** A link that the app may not read fails as an import, where the sailor sees it. */
function unreadable(error: unknown): OutsideFile {
  return { name: "Shared file", size: 0, placeAt: () => Promise.reject(error) };
}

export const incomingFiles: IncomingFiles = {
  listen(listener) {
    current = listener;
    if (early.length > 0) listener(early.splice(0));
    return () => (current = undefined);
  },
  offerLink(url) {
    if (!/^(file|content):/.test(url)) return false;
    void linkedFile(url)
      .catch(unreadable)
      .then((file) => (current ? current([file]) : early.push(file)));
    return true;
  },
};
