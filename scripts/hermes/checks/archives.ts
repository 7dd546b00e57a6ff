import { gzipSync } from "fflate";
import { decode } from "base64-arraybuffer";
import { memorySource } from "@/bytes/source";
import { bunzipStream } from "@/files/archive/bzip2/stream";
import { gunzipStream } from "@/files/archive/deflate";
import { type ByteStream, headOf } from "@/files/archive/stream";
import { runJob } from "@/jobs/runner";
import { expectSame } from "../expect";

const TEXT = "GRIB and 7777";
/** The text, packed by bzip2 itself. */
const BZIP2 = "QlpoOTFBWSZTWaKOQSAAAARfAEAAQAAAgBCgEAAkASAAIg00aaEAMBxEncSLfi7kinChIUUcgkA=";

async function textOf(stream: ByteStream): Promise<string> {
  const rethrow = (error: unknown) => {
    throw error;
  };
  return new TextDecoder().decode(await runJob(headOf(stream, 100, rethrow)));
}

export default async function checkArchives(): Promise<void> {
  const gzipped = memorySource(gzipSync(new TextEncoder().encode(TEXT)));
  expectSame("gzip", await textOf(gunzipStream(gzipped)), TEXT);
  const bzipped = memorySource(new Uint8Array(decode(BZIP2)));
  expectSame("bzip2", await textOf(bunzipStream(bzipped)), TEXT);
}
