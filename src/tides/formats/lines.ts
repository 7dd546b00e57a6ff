import { InputError } from "@/bytes/errors";
import { fileText, type TextEncoding } from "@/bytes/text";

const DOS_END_MARK = /\cZ$/;

/** A text file's lines, without blanks and comments. */
export class HarmonicLines {
  private readonly text: string;
  private readonly pattern = /([^\r\n]*)(?:\r\n?|\n|$)/y;
  private lineNumber = 0;

  constructor(bytes: Uint8Array, encoding?: TextEncoding) {
    this.text = fileText(bytes, encoding).replace(DOS_END_MARK, "");
  }

  get progress(): number {
    return this.pattern.lastIndex / this.text.length;
  }

  /** Null at the end of the file. */
  next(onComment?: (comment: string) => void): string | null {
    while (this.pattern.lastIndex < this.text.length) {
      const line = this.pattern.exec(this.text)![1].trim();
      this.lineNumber++;
      if (line[0] === "#") onComment?.(line);
      else if (line) return line;
    }
    return null;
  }

  words(what: string): string[] {
    const line = this.next();
    if (line === null) throw new InputError(`The harmonic file is cut short: it lacks ${what}.`);
    return line.split(/\s+/);
  }

  number(word: string | undefined, what: string): number {
    const value = Number(word);
    if (!Number.isFinite(value)) throw this.fault(what, word);
    return value;
  }

  fault(what: string, found = ""): InputError {
    const instead = found ? `, not “${found.slice(0, 30)}”` : "";
    return new InputError(`Line ${this.lineNumber} of the harmonic file needs ${what}${instead}.`);
  }
}
