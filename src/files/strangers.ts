import { MAIL_START } from "@/files/archive/mail";

/** What people most often import by mistake, by how it starts. */
const STRANGERS: [start: RegExp, message: string][] = [
  [
    /^(ï»¿)?\s*(<\?xml[^>]*>\s*)?(<!--[^]*?-->\s*)*<(!doctype\s+html|html|head|body|meta|title)\b/i,
    "This is an HTML web page, not the file itself. The download probably led to a sign-in or error page.",
  ],
  [
    MAIL_START,
    "This is an e-mail with no file attached. Save the whole message, or its attachment.",
  ],
  [/^%PDF-/, "This is a PDF document, which Fairlead does not read."],
  [
    /^(CDF[\x01\x02\x05]|\x89HDF)/,
    "This is a NetCDF or HDF file. Download the data as GRIB instead.",
  ],
  [
    /^(7z\xbc\xaf|Rar!|\xfd7zXZ|[^]{257}ustar)/,
    "Fairlead opens zip, gzip and bzip2 archives only. Unpack this one first.",
  ],
];

/** Says what a file is, if it is something that no reader will ever take. */
export function describeStranger(head: Uint8Array): string | undefined {
  const start = String.fromCharCode(...head);
  return STRANGERS.find(([pattern]) => pattern.test(start))?.[1];
}
