import { setImmediate as breathe } from "node:timers/promises";
import { XMLParser, XMLValidator } from "fast-xml-parser";

import { InputError, messageOf } from "@/bytes/errors";
import { xmlText } from "@/bytes/xmlText";
import { type CatalogueItem, itemOf, textOf } from "@/server/harbours/sources/catalogueItem";

export const MOST_CATALOGUE_BYTES = 64 * 2 ** 20;

export interface Catalogue {
  root: string;
  title: string | null;
  items: CatalogueItem[];
  /** One message for each entry that was left out as broken. */
  faults: string[];
}

const ENTRIES_PER_BREATH = 10;
const ROOT = /<((?:[\w.-]+:)?([\w.-]+))[\s/>]/;
const ENTRY_START = /<((?:[\w.-]+:)?(?:chart|cell))[\s/>]/g;

// htmlEntities also turns on numbered characters, such as &#x2013;.
const parser = new XMLParser({
  removeNSPrefix: true,
  parseTagValue: false,
  htmlEntities: true,
  jPath: false,
});

/**
 * Entries are cut out and parsed one by one, so that bad markup costs only its own entry, and a
 * large catalogue neither fills the memory nor holds up the server.
 */
export async function readCatalogue(bytes: Uint8Array): Promise<Catalogue> {
  if (bytes.length > MOST_CATALOGUE_BYTES) {
    throw new InputError("The chart catalogue is over the limit of 64 MB.");
  }
  const xml = plainMarkup(xmlText(bytes, "chart catalogue"));
  if (!xml.trim()) throw new InputError("The chart catalogue is empty.");
  const [, rootTag, root = ""] = ROOT.exec(xml) ?? [];
  if (!/^(Rnc|Enc)ProductCatalog/.test(root)) {
    const found = root.toLowerCase() === "html" ? "a web page" : "another kind of file";
    throw new InputError(`The chart source sent ${found} in place of a chart catalogue.`);
  }
  if (xml.includes("<!ENTITY")) throw new InputError("A catalogue may not declare XML entities.");
  const end = xml.lastIndexOf(`</${rootTag}`);
  if (end < 0) throw new InputError("The chart catalogue is cut off before its end.");

  const starts = [...xml.matchAll(ENTRY_START)];
  const items = new Map<string, CatalogueItem>();
  const faults: string[] = [];
  for (const [i, { index, 1: tag }] of starts.entries()) {
    if (i % ENTRIES_PER_BREATH === 0) await breathe();
    try {
      const item = itemOf(element(xml.slice(index, starts[i + 1]?.index ?? end), tag));
      if (item) keep(items, item);
    } catch (error) {
      faults.push(`Entry ${i + 1} was left out: ${messageOf(error)}.`);
    }
  }
  if (items.size === 0 && faults.length > 0) {
    throw new InputError(`The chart catalogue has no usable entry. ${faults[0]}`);
  }
  const title = /<(?:[\w.-]+:)?title>([^<]*)/.exec(xml.slice(0, starts[0]?.index))?.[1];
  return {
    root,
    title: title ? textOf(parser.parse(`<title>${title}</title>`), "title") : null,
    items: [...items.values()],
    faults,
  };
}

/** Drops comments and escapes CDATA, after which every "<" begins a tag. */
function plainMarkup(xml: string): string {
  return xml.replace(/<!--[^]*?(?:-->|$)|<!\[CDATA\[([^]*?)(?:\]\]>|$)/g, (_, text = "") =>
    text.replaceAll("&", "&amp;").replaceAll("<", "&lt;"),
  );
}

function element(text: string, tag: string): unknown {
  const closing = text.indexOf(`</${tag}`);
  if (closing < 0) throw new InputError(`it has no </${tag}>`);
  const xml = text.slice(0, text.indexOf(">", closing) + 1);
  const verdict = XMLValidator.validate(xml);
  if (verdict !== true) throw new InputError(`its XML is broken (${verdict.err.code})`);
  return Object.values(parser.parse(xml))[0];
}

/** Some catalogues give one number to several sheets, which their titles tell apart. */
function keep(items: Map<string, CatalogueItem>, item: CatalogueItem) {
  const twin = items.get(item.id);
  if (twin?.url === item.url && twin.title === item.title) return;
  const id = twin ? `${item.id} ${item.title}`.slice(0, 200) : item.id;
  if (items.has(id)) throw new InputError(`${item.id} is listed already`);
  items.set(id, { ...item, id });
}
