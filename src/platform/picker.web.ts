import { getDocumentAsync } from "expo-document-picker";

import { outsideFile } from "@/platform/browserStorage";
import type { PickFiles } from "@/platform/types";

export const pickFiles: PickFiles = async () => {
  const { assets } = await getDocumentAsync({ multiple: true, base64: false });
  return (assets ?? []).flatMap(({ file, uri }) => {
    URL.revokeObjectURL(uri);
    return file ? [outsideFile(file)] : [];
  });
};

export const pickFolder: PickFiles = () =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), {
      type: "file",
      webkitdirectory: true,
      hidden: true,
    });
    input.onchange = input.oncancel = () => {
      resolve(Array.from(input.files ?? [], outsideFile));
      input.remove();
    };
    document.body.append(input);
    input.click();
  });
