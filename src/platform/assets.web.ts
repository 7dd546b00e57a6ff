import { bundledAsset } from "@/platform/assetModules";
import type { OpenAsset } from "@/platform/assetName";
import { blobSource } from "@/platform/browserStorage";

// Fetched whole, which the offline cache can answer. A blob stays outside the script's memory.
export const openAsset: OpenAsset = async (name) => {
  const { uri } = bundledAsset(name);
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`Could not load ${uri}: HTTP ${response.status}`);
  return blobSource(await response.blob());
};
