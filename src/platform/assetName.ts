import type { ByteSource } from "@/bytes/source";

export type AssetName = "baseChart" | "fontRegular" | "fontBold";

/** Opens a file that ships with the app. */
export type OpenAsset = (name: AssetName) => Promise<ByteSource>;
