import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { storedFile } from "@/platform/phoneStorage";
import type { ShareFile } from "@/platform/types";

/** Brackets, "^" and "|" stay bare in a file's address, which Android then cannot parse. */
const NOT_IN_NAMES = /[/\\:%#?[\]^|]/g;

/** The other app sees the file's own name, so it gets a named copy, kept until the next share. */
export const shareFile: ShareFile = async (path, name, mimeType) => {
  const folder = new Directory(Paths.cache, "shared");
  if (folder.exists) folder.delete();
  folder.create();
  const copy = new File(folder, name.replace(NOT_IN_NAMES, "-"));
  await storedFile(path).copy(copy);
  // Given a type, iOS would add that type's usual ending to the name.
  await shareAsync(copy.uri, Platform.OS === "android" ? { mimeType } : {});
};
