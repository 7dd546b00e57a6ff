import { InputError } from "@/bytes/errors";
import { fileStore } from "@/platform/files";
import { pickFiles } from "@/platform/picker";

const PASSING = "picked";

/** The bytes of one file that no library keeps, or null if the sailor backs out. */
export async function pickSmallFile(maxBytes: number): Promise<Uint8Array | null> {
  const [file, another] = await pickFiles();
  if (!file) return null;
  if (another) throw new InputError("Choose one file only.");
  try {
    if ("placeAt" in file) await file.placeAt(PASSING);
    const source = "placeAt" in file ? await fileStore.open(PASSING) : file.source;
    if (source.size > maxBytes) throw new InputError(`${file.name} is too large to be that file.`);
    return await source.read(0, source.size);
  } finally {
    await fileStore.remove(PASSING);
  }
}
