import { outsideFile } from "@/platform/browserStorage";
import type { IncomingFiles } from "@/platform/types";

export const incomingFiles: IncomingFiles = {
  listen(listener) {
    const listening = new AbortController();
    const onDrag = (event: DragEvent) => {
      if (!event.dataTransfer?.types.includes("Files")) return;
      // Otherwise the browser leaves the chart to show the file.
      event.preventDefault();
      if (event.type === "drop") listener(Array.from(event.dataTransfer.files, outsideFile));
    };
    window.addEventListener("dragover", onDrag, { signal: listening.signal });
    window.addEventListener("drop", onDrag, { signal: listening.signal });
    return () => listening.abort();
  },
  offerLink: () => false,
};
