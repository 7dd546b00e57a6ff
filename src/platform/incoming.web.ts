import { blobSource, outsideFile } from "@/platform/browserStorage";
import type { IncomingFiles, OutsideFile } from "@/platform/types";

async function filesUnder(entry: FileSystemEntry): Promise<OutsideFile[]> {
  const name = entry.fullPath.slice(1);
  try {
    if (entry.isFile) {
      const file = await new Promise<File>((...ends) =>
        (entry as FileSystemFileEntry).file(...ends),
      );
      return [{ name, source: blobSource(file) }];
    }
    const listing = (entry as FileSystemDirectoryEntry).createReader();
    const files: OutsideFile[][] = [];
    // Chromium lists a hundred entries at a time.
    for (;;) {
      const batch = await new Promise<FileSystemEntry[]>((...ends) => listing.readEntries(...ends));
      if (batch.length === 0) return files.flat();
      files.push(...(await Promise.all(batch.map(filesUnder))));
    }
  } catch (error) {
    // It then fails as an import, where the sailor sees it.
    return [{ name, size: 0, placeAt: () => Promise.reject(error) }];
  }
}

export const incomingFiles: IncomingFiles = {
  listen(listener) {
    const listening = new AbortController();
    const onDrag = (event: DragEvent) => {
      if (!event.dataTransfer?.types.includes("Files")) return;
      // Otherwise the browser leaves the chart to show the file.
      event.preventDefault();
      if (event.type !== "drop") return;
      // The browser empties the list once this handler returns.
      const dropped = Array.from(event.dataTransfer.items, (item) => {
        const [entry, file] = [item.webkitGetAsEntry(), item.getAsFile()];
        return entry?.isDirectory ? filesUnder(entry) : file ? [outsideFile(file)] : [];
      });
      void Promise.all(dropped).then((files) => listener(files.flat()));
    };
    window.addEventListener("dragover", onDrag, { signal: listening.signal });
    window.addEventListener("drop", onDrag, { signal: listening.signal });
    return () => listening.abort();
  },
  offerLink: () => false,
};
