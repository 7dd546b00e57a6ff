import type { PickFiles } from "@/platform/types";

export const pickFiles: PickFiles = async () => {
  throw new Error("There is no file picker on Node.");
};

export const pickFolder: PickFiles = pickFiles;
