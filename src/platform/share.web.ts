import { blobAt } from "@/platform/browserStorage";
import type { ShareFile } from "@/platform/types";

export const shareFile: ShareFile = async (path, name, mimeType) => {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([await blobAt(path)], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
};
