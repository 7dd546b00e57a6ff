import { decode } from "base64-arraybuffer";

import type { ByteSource } from "@/bytes/source";
import { checkMailBytes } from "@/files/archive/limits";
import { isArchive } from "@/files/archive/signatures";
import { type ByteStream, damaged, findBytes, streamOf } from "@/files/archive/stream";
import type { Job } from "@/jobs/job";

const PIECE_CHARS = 16 * 1024;
/** Far more than a part's headers take. */
const HEADER_CHARS = 4096;
const GRIB = [71, 82, 73, 66];
const DAMAGED_NOTE = "Part of the base64 text is damaged and was left out.";

export const MAIL_START =
  /^\W{0,3}(From |(Received|Return-Path|Delivered-To|MIME-Version|Content-[\w-]+|From|To|Subject|Date|Message-ID|X-[\w-]+):)/i;

interface Attachment {
  name?: string;
  stream: ByteStream;
}

export interface Mail {
  attachments: Attachment[];
  cutOff: boolean;
}

const utf8 = new TextDecoder();
const textOf = (bytes: Uint8Array) => utf8.decode(bytes);

/** Whether a file starts as an e-mail does, or as a GRIB or archive written in base64. */
export function isMail(head: Uint8Array): boolean {
  if (head.includes(0)) return false;
  const text = textOf(head);
  return MAIL_START.test(text) || base64Runs(text).some((run) => isPayload(run));
}

/** The base64 parts of a MIME message or, if it declares none, the payloads in its text. */
export function* readMail(source: ByteSource, notes: Set<string>): Job<Mail> {
  checkMailBytes(source.size);
  const input = streamOf(source, PIECE_CHARS);
  const pieces: string[] = [];
  for (let piece = yield* input(); piece; piece = yield* input()) pieces.push(textOf(piece));
  const text = pieces.join("");
  const mail = yield* mimeParts(text);
  if (mail.attachments.length > 0) return mail;

  const runs = base64Runs(text);
  const first = runs.findIndex(isPayload);
  for (const run of first < 0 ? [] : runs.slice(first)) {
    if (isPayload(run)) mail.attachments.push({ stream: base64Stream(run) });
    else notes.add(DAMAGED_NOTE);
  }
  return mail;
}

function* mimeParts(text: string): Job<Mail> {
  const mail: Mail = { attachments: [], cutOff: false };
  const declaration = /\nContent-Transfer-Encoding:\s*"?base64/gi;
  for (let found; (found = declaration.exec(text));) {
    yield;
    const before = text.slice(Math.max(0, found.index - HEADER_CHARS), found.index);
    const boundaryAt = before.lastIndexOf("\n--");
    const start = search(text, /\n[ \t\r]*\n/g, found.index);
    const end = indexOrEnd(text, text.indexOf("\n--", start));
    const headers = before.slice(boundaryAt + 1) + text.slice(found.index, start);
    const name = /name=(?:"([^"]+)"|([^\s;]+))/i.exec(headers);
    mail.cutOff = boundaryAt >= 0 && !text.includes("--", end + 3);
    mail.attachments.push({
      name: (name?.[1] ?? name?.[2])?.replace(/^.*[\\/]/, ""),
      // What follows the padding, such as a gateway's footer, is no part of the file.
      stream: base64Stream(text.slice(start, Math.min(end, search(text, /=\s/g, start) + 1))),
    });
    declaration.lastIndex = end;
  }
  return mail;
}

/** Each stretch of whole lines that hold nothing but base64. */
function base64Runs(text: string): string[] {
  const runs: string[] = [];
  const opening = /^[ \t\ufeff]*[A-Za-z0-9+/]{32}/gm;
  for (let found; (found = opening.exec(text));) {
    let end = search(text, /[^A-Za-z0-9+/\s]/g, found.index);
    if (end < text.length && text[end] !== "=") {
      const lineStart = text.lastIndexOf("\n", end);
      if (lineStart > found.index) end = lineStart;
    }
    runs.push(text.slice(found.index, end));
    opening.lastIndex = end;
  }
  return runs;
}

function isPayload(run: string): boolean {
  const head = bytesOf(run.slice(0, 1024).replace(/\s+/g, ""));
  return isArchive(head) || findBytes(head, GRIB) >= 0;
}

function base64Stream(text: string): ByteStream {
  let [at, carried] = [0, ""];
  return function* () {
    if (at >= text.length) return null;
    const digits = carried + text.slice(at, (at += PIECE_CHARS)).replace(/[\s=]+/g, "");
    if (/[^A-Za-z0-9+/]/.test(digits)) throw damaged("base64 text");
    const whole = at >= text.length ? digits.length : digits.length & ~3;
    carried = digits.slice(whole);
    yield Math.min(1, at / text.length);
    return bytesOf(digits.slice(0, whole));
  };
}

/** Takes digits without padding. The library wants them in fours. */
function bytesOf(digits: string): Uint8Array {
  const filled = digits.padEnd((digits.length + 3) & ~3, "A");
  return new Uint8Array(decode(filled), 0, Math.floor(digits.length * 0.75));
}

function search(text: string, pattern: RegExp, from: number): number {
  pattern.lastIndex = from;
  return pattern.exec(text)?.index ?? text.length;
}

const indexOrEnd = (text: string, at: number) => (at < 0 ? text.length : at);
