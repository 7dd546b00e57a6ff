import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { storedFile } from "@/platform/phoneStorage";
import type { ShareFile } from "@/platform/types";

/** The other app sees the file's own name, so it gets a named copy, kept until the next share. */
export const shareFile: ShareFile = async (path, name, mimeType) => {
  const folder = new Directory(Paths.cache, "shared");
  if (folder.exists) folder.delete();
  folder.create();
  const copy = new File(folder, name.replace(/[/\\:%#?]/g, "-"));
  await storedFile(path).copy(copy);
  await shareAsync(copy.uri, { mimeType });
};
