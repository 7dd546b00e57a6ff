import { InputError } from "@/bytes/errors";
import { isIso8211, RecordCursor, tagOf } from "@/charts/s57/iso8211/records";
import { int32, textSubfields } from "@/charts/s57/iso8211/subfields";
import { whyNotACell } from "@/charts/s57/read/foreign";

export const MAX_CELL_BYTES = 64 * 1024 * 1024;

export interface CellHeader {
  /** In capitals, without an extension. */
  name: string;
  /** 0 cancels the cell. */
  edition: number;
  /** Above 0 in a base file, it marks a re-issue. */
  update: number;
  purpose: "base" | "update";
  band: number;
  /** ISO date of issue, or empty. */
  date: string;
}

export interface CellFile extends CellHeader {
  /** Stands after the header's record. */
  cursor: RecordCursor;
  /** Whether ordinary and national attributes are in UCS-2. */
  wideText: boolean;
  wideNationalText: boolean;
  /** How many feature and vector records the file says that it has. */
  recordCount: number;
}

/** What a base or update file says of itself. Its first few kilobytes are enough. */
export function cellHeader(bytes: Uint8Array): CellHeader {
  const { name, edition, update, purpose, band, date } = openCellFile(bytes);
  return { name, edition, update, purpose, band, date };
}

export function openCellFile(bytes: Uint8Array): CellFile {
  if (bytes.length > MAX_CELL_BYTES) {
    throw new InputError("The file is larger than 64 MB, the limit for a chart cell.");
  }
  if (!isIso8211(bytes)) throw new InputError(whyNotACell(bytes));
  const cursor = new RecordCursor(bytes);
  const identity = cursor.next() && cursor.find(tagOf("DSID"));
  if (!identity) throw new InputError("This is not an S-57 chart cell: it has no data set header.");

  // S-100 has the same container, and names itself where S-57 has a cell's purpose and band.
  if (textSubfields(identity.subarray(5))().startsWith("S-100")) {
    throw new InputError(
      "This is an S-101 chart, a newer format that Fairlead does not read. Ask for the S-57 cell.",
    );
  }
  const next = textSubfields(identity.subarray(7));
  const [fileName, edition, update, , issued] = [next(), next(), next(), next(8), next(8)];
  if (!fileName || !/^\d+$/.test(edition) || !/^\d*$/.test(update)) {
    throw new InputError("The cell's name, edition or update number is damaged.");
  }
  const structure = cursor.find(tagOf("DSSI")) ?? new Uint8Array();
  let recordCount = 0;
  for (let at = 3; at + 4 <= structure.length; at += 4) {
    recordCount += Math.max(0, int32(structure, at));
  }
  return {
    name: fileName.replace(/\.[^.]*$/, "").toUpperCase(),
    edition: Number(edition),
    update: Number(update),
    purpose: identity[5] === 2 ? "update" : "base",
    band: identity[6],
    date: /^\d{8}$/.test(issued) ? issued.replace(/(....)(..)/, "$1-$2-") : "",
    cursor,
    wideText: structure[1] === 2,
    wideNationalText: structure[2] === 2,
    recordCount,
  };
}

export interface Parameters {
  scale: number;
  /** What the stored integers are divided by to give degrees and metres. */
  perDegree: number;
  perMetre: number;
}

/** Reads the record that follows a base file's header. */
export function readParameters({ cursor }: CellFile): Parameters {
  const field = cursor.next() && cursor.find(tagOf("DSPM"));
  if (!field || field.length < 24)
    throw new InputError("The cell does not give its scale and units.");
  const [scale, perDegree, perMetre] = [8, 16, 20].map((at) => int32(field, at));
  if (scale <= 0 || perDegree <= 0 || perMetre <= 0) {
    throw new InputError("The cell's scale or units are damaged.");
  }
  // Any other choice would be drawn in the wrong place or at the wrong depth. 255 is "not given".
  const differs = (at: number, wanted: number) => field[at] !== wanted && field[at] !== 255;
  if (differs(5, 2)) throw new InputError("The cell's positions are not on the WGS 84 datum.");
  if (differs(15, 1)) throw new InputError("The cell's positions are not latitude and longitude.");
  if (differs(12, 1)) throw new InputError("The cell's depths are not in metres.");
  return { scale, perDegree, perMetre };
}
