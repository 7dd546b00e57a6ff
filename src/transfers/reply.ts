import { InputError } from "@/bytes/errors";
import type { Promised, TransferKind } from "@/transfers/types";

/** Reads from a reply's headers which file it is, and where in the file its body starts. */
export function describeReply(
  { status, headers }: Response,
  names: TransferKind["headers"],
): { start: number; file: Promised } {
  const start =
    status === 206 ? /^bytes (\d+)-/.exec(headers.get("Content-Range") ?? "")?.[1] : "0";
  const size = headers.get(names.length) ?? "";
  const sha256 = headers.get(names.sha256);
  if (!start || !/^\d+$/.test(size) || !sha256) {
    throw new InputError("The reply has no length or checksum. The Wi-Fi may want a login first.");
  }
  const version = names.version ? headers.get(names.version) : null;
  return { start: Number(start), file: { sizeBytes: Number(size), sha256, version } };
}
