import { readFile } from "node:fs/promises";
import { type ByteSource, memorySource } from "@/bytes/source";

export async function openInputs(path: string): Promise<{ name: string; source: ByteSource }[]> {
  return [{ name: path, source: memorySource(await readFile(path)) }];
}
