import { File } from "expo-file-system";

import { bundledAsset } from "@/platform/assetModules";
import type { OpenAsset } from "@/platform/assetName";
import { phoneSource } from "@/platform/phoneStorage";

// An Android asset has no file handle. "Downloading" copies it out of the app, with no network.
export const openAsset: OpenAsset = async (name) => {
  const { localUri } = await bundledAsset(name).downloadAsync();
  if (!localUri) throw new Error(`Could not unpack the app's ${name} file`);
  return phoneSource(new File(localUri));
};
