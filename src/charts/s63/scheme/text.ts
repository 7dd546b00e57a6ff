import { bytesToHex } from "@noble/hashes/utils";

import { fileText } from "@/bytes/text";

/** Far more than any record has. */
const MOST_FIELDS = 100;

export const asciiBytes = (text: string) => Uint8Array.from(text, (letter) => letter.charCodeAt(0));

export const upperHex = (bytes: Uint8Array) => bytesToHex(bytes).toUpperCase();

/** The scheme's text files in upper case, line by line, whatever ends the lines. */
export function linesOf(bytes: Uint8Array, most?: number): string[] {
  const text = fileText(bytes);
  return text.split(/\r\n|\r|\n/, most).map((line) => line.trim().toUpperCase());
}

/** No field that we read holds a separator or a quote, so a spreadsheet's are simply dropped. */
export const fieldsOf = (line: string) =>
  line.split(/[,;\t]/, MOST_FIELDS).map((field) => field.replace(/"/g, "").trim());

/** Whether the text is a day of the calendar, as YYYYMMDD. */
export function isDate(text: string): boolean {
  if (!/^\d{8}$/.test(text)) return false;
  const month = Number(text.slice(4, 6)) - 1;
  return (
    new Date(Date.UTC(Number(text.slice(0, 4)), month, Number(text.slice(6)))).getUTCMonth() ===
    month
  );
}
