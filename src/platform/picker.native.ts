import { getDocumentAsync } from "expo-document-picker";
import { Directory, File } from "expo-file-system";
import { Platform } from "react-native";

import type { Job } from "@/jobs/job";
import { runJob } from "@/jobs/runner";
import { phoneSource, targetFile } from "@/platform/phoneStorage";
import type { OutsideFile, PickFiles } from "@/platform/types";

/** Android's own storage, cards and USB sticks, whose addresses end in "volume:path". */
const ON_A_VOLUME = /^content:\/\/com\.android\.externalstorage\.documents\/.*\/([^/]+)\/?$/;

/** Offers every type, since marine files have no registered ones and are recognised by content. */
export const pickFiles: PickFiles = async () => {
  // Android's picker would copy on the main thread, where a large chart stops the whole app.
  const isOurCopy = Platform.OS === "ios";
  const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: isOurCopy });
  return (assets ?? []).map(({ name, size, uri }) => ({
    name,
    size: size ?? 0,
    placeAt: (path) =>
      new File(uri)[isOurCopy ? "move" : "copy"](targetFile(path), { overwrite: true }),
  }));
};

export const pickFolder: PickFiles = async () => {
  try {
    const folder = await Directory.pickDirectoryAsync();
    const found: OutsideFile[] = [];
    await runJob(gather(folder, nameInAddress(folder) || "Folder", found));
    return found;
  } catch (error) {
    // Backing out is reported as an error.
    if (/CANCELLED$/.test((error as { code?: string }).code ?? "")) return [];
    throw error;
  }
};

/** Pauses at each item, since on Android each is a blocking question to another process. */
function* gather(item: Directory | File, name: string, found: OutsideFile[]): Job<void> {
  yield;
  if (item instanceof Directory) {
    const items = item.list();
    const names = namesOf(items, item);
    for (const [i, inner] of items.entries()) yield* gather(inner, `${name}/${names[i]}`, found);
    return;
  }
  // They are the sailor's own, so they are copied and not moved.
  const placeAt = (path: string) => item.copy(targetFile(path), { overwrite: true });
  const source = phoneSource(item);
  found.push({ name, size: source.size, source, placeAt });
}

function namesOf(items: (Directory | File)[], folder: Directory): string[] {
  const names = items.map(nameInAddress);
  if (names.every((name) => name !== null)) return names;
  // This also adds up the size of all that lies below, so it is asked only where it must be.
  const { files } = folder.info();
  if (files?.length !== items.length) throw new Error("The folder changed while it was read.");
  return files;
}

/** Null where the address ends in a provider's own number, which `name` gives as if it were one. */
function nameInAddress({ uri, name }: Directory | File): string | null {
  if (!uri.startsWith("content:")) return name;
  const [, id] = ON_A_VOLUME.exec(uri) ?? [];
  return id ? decodeURIComponent(id).replace(/^[^:]*:(.*\/)?/, "") : null;
}
