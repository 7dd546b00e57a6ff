import { getDocumentAsync } from "expo-document-picker";
import { Directory, File } from "expo-file-system";

import { phoneSource, targetFile } from "@/platform/phoneStorage";
import type { OutsideFile, PickFiles } from "@/platform/types";

/** Offers every type, since marine files have no registered ones and are recognised by content. */
export const pickFiles: PickFiles = async () => {
  const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true });
  return (assets ?? []).map(({ name, size = 0, uri }) => ({
    name,
    size,
    placeAt: (path) => new File(uri).move(targetFile(path), { overwrite: true }),
  }));
};

export const pickFolder: PickFiles = async () => {
  try {
    const folder = await Directory.pickDirectoryAsync();
    return filesUnder(folder, folder.name);
  } catch (error) {
    // Backing out is reported as an error.
    if (/CANCELLED$/.test((error as { code?: string }).code ?? "")) return [];
    throw error;
  }
};

/** They are the sailor's own, so they are copied and not moved. */
function filesUnder(item: Directory | File, name: string): OutsideFile[] {
  if (item instanceof Directory) {
    return item.list().flatMap((inner) => filesUnder(inner, `${name}/${inner.name}`));
  }
  const placeAt = (path: string) => item.copy(targetFile(path), { overwrite: true });
  const source = phoneSource(item);
  return [{ name, size: source.size, source, placeAt }];
}
