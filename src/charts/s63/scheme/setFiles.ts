// The plain text files that describe a protected exchange set. Dates are YYYYMMDD.
import { InputError } from "@/bytes/errors";
import { fieldsOf, isDate, linesOf } from "@/charts/s63/scheme/text";
import type { Job } from "@/jobs/job";
import { visitAll } from "@/jobs/lists";

export interface Serial {
  /** Selects the permits. */
  supplier: string;
  week: string;
  date: string;
  isUpdate: boolean;
}

/** The latest that a supplier has issued of one cell. */
export interface Product {
  cell: string;
  issued: string;
  /** 0 for a cancelled cell. */
  edition: number;
  update: number;
  updated?: string;
}

function readHeading(line: string, file: string): Serial {
  const match = /^(\w\w)(.{0,10}?)\s*(\d{8})\s*(BASE|UPDATE)/.exec(line);
  if (!match) throw new InputError(`${file} is damaged. Download the charts again.`);
  return { supplier: match[1], week: match[2], date: match[3], isUpdate: match[4] === "UPDATE" };
}

export function readSerial(bytes: Uint8Array): Serial {
  return readHeading(linesOf(bytes).find(Boolean) ?? "", "SERIAL.ENC");
}

/** The list only advises, so a line that describes no cell is passed over. */
export function* readProducts(bytes: Uint8Array): Job<Product[]> {
  const products: Product[] = [];
  yield* visitAll(linesOf(bytes), (line) => {
    const [file, issued = "", edition = "", updated = "", update = ""] = fieldsOf(line);
    if (!/^\w{8}\.\d{3}$/.test(file) || !/^\d+$/.test(edition) || !/^\d*$/.test(update)) return;
    products.push({
      cell: file.slice(0, 8),
      issued,
      edition: Number(edition),
      update: Number(update),
      updated: isDate(updated) ? updated : undefined,
    });
  });
  return products;
}
