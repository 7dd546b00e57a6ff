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
