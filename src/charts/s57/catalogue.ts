// Made by scripts/s57Catalogue.py from GDAL's tables; data/README.md has their notice.
import table from "@/charts/s57/catalogue.json";

/** One choice, a list of choices, a float, an integer, coded text or free text. */
export type AttributeType = "E" | "L" | "F" | "I" | "A" | "S";

interface Entry {
  code: number;
  acronym: string;
  name: string;
}

interface AttributeEntry extends Entry {
  type: string;
  choices: Record<string, string | undefined>;
}

function indexed<T extends Entry>(entries: T[]) {
  return {
    acronyms: new Map(entries.map((entry) => [entry.code, entry.acronym])),
    entries: new Map(entries.map((entry) => [entry.acronym, entry])),
  };
}

const classes = indexed(table.classes);
const attributes = indexed<AttributeEntry>(table.attributes);

export const classAcronym = (code: number) => classes.acronyms.get(code) ?? `#${code}`;
export const attributeAcronym = (code: number) => attributes.acronyms.get(code) ?? `#${code}`;

export const classCode = (acronym: string) => classes.entries.get(acronym)?.code;
export const attributeCode = (acronym: string) => attributes.entries.get(acronym)?.code;

/** Such as "Buoy, lateral". */
export function className(acronym: string): string {
  return classes.entries.get(acronym)?.name ?? `Unknown object ${acronym}`;
}

export function attributeName(acronym: string): string {
  return attributes.entries.get(acronym)?.name ?? `Attribute ${acronym}`;
}

/** An unknown attribute is free text. */
export function attributeType(acronym: string): AttributeType {
  return (attributes.entries.get(acronym)?.type ?? "S") as AttributeType;
}

/** What one choice of an "E" or "L" attribute means, such as "red" for COLOUR 3. */
export function choiceName(acronym: string, choice: number | string): string | undefined {
  return attributes.entries.get(acronym)?.choices[Number(choice)];
}
