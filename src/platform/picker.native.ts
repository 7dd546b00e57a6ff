import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

import { targetFile } from "@/platform/phoneStorage";
import type { PickFiles } from "@/platform/types";

/** Offers every type, since marine files have no registered ones and are recognised by content. */
export const pickFiles: PickFiles = async () => {
  const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true });
  return (assets ?? []).map(({ name, size = 0, uri }) => ({
    name,
    size,
    placeAt: (path) => new File(uri).move(targetFile(path), { overwrite: true }),
  }));
};
