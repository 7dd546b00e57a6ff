import type { ShareFile } from "@/platform/types";

export const shareFile: ShareFile = async () => {
  throw new Error("There is no share sheet on Node.");
};
