import { File, Paths } from "expo-file-system";

export function storedFile(path: string): File {
  return new File(Paths.document, path);
}

/** The same, with its folders made, as the target of a write, move or copy. */
export function targetFile(path: string): File {
  const file = storedFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}
