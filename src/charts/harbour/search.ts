import type { HarbourEntry, HarbourPage, HarbourQuery } from "@/api/harbours";
import { bboxesMeet } from "@/geo/bbox";
import { type Target, targetOf, TrackGauge } from "@/geo/trackGauge";
import type { Job } from "@/jobs/job";
import { filtered, visitAll } from "@/jobs/lists";

const PAGE_SIZE = 50;
/** Letters that Unicode does not take apart into a plain one and a mark. */
const PLAIN_LETTERS: Record<string, string> = {
  ...{ ø: "o", æ: "ae", œ: "oe", ß: "ss", ł: "l" },
  ...{ đ: "d", ð: "d", þ: "th", ħ: "h", ı: "i", ς: "σ" },
};

interface Card {
  entry: HarbourEntry;
  name: string;
  words: string;
  target: Target | undefined;
}

const indexes = new WeakMap<readonly HarbourEntry[], Card[]>();

function fold(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f'`\u02bb\u02bc\u2018\u2019]/g, "")
    .replace(/[øæœßłđðþħıς]/g, (letter) => PLAIN_LETTERS[letter])
    .replace(/[\s!-/:-@[-_{-~\u2010-\u2015]+/g, " ")
    .trim();
}

/** Done ahead of the first search, it spares that search the wait. */
export function* indexCatalogue(entries: readonly HarbourEntry[]): Job<Card[]> {
  const byKey = new Map<string, HarbourEntry>();
  yield* visitAll(entries, (entry) =>
    byKey.set(`${fold(entry.name)}\0${entry.id}\0${byKey.size}`, entry),
  );
  const countries = new Map<string, string>();
  const cards: Card[] = [];
  // Hermes sorts plain strings far faster than it calls a comparison.
  yield* visitAll(Array.from(byKey.keys()).sort(), (key) => {
    const entry = byKey.get(key) as HarbourEntry;
    const { country, bbox } = entry;
    const name = key.slice(0, key.indexOf("\0"));
    if (country && !countries.has(country)) countries.set(country, fold(country));
    const words = country ? `${name} ${countries.get(country)}` : name;
    cards.push({ entry, name, words, target: bbox ? targetOf([...bbox]) : undefined });
  });
  indexes.set(entries, cards);
  return cards;
}

/**
 * A page of the entries that meet every part of the query: the nearest first, or else by name with
 * those that start with the words first. The array is indexed once, so replace it to change it.
 */
export function* searchCatalogue(
  entries: readonly HarbourEntry[],
  query: HarbourQuery,
): Job<HarbourPage> {
  const { bbox, near, withinM = Infinity, offset = 0, limit = PAGE_SIZE } = query;
  const index = indexes.get(entries) ?? (yield* indexCatalogue(entries));
  let cards = yield* named(index, fold(query.name ?? ""));
  const count = cards.length;
  if (bbox || near) cards = yield* filtered(cards, ({ target }) => target);
  const unplaced = count - cards.length;
  if (bbox) cards = yield* filtered(cards, ({ target }) => target && bboxesMeet(target.box, bbox));
  if (!near) {
    const page = cards.slice(offset, offset + limit).map(({ entry }) => entry);
    return { entries: page, total: cards.length, unplaced };
  }
  const { first, total } = yield* nearest(cards, new TrackGauge(near), withinM, offset + limit);
  const page = first.slice(offset).map(({ entry, distanceM }) => ({ ...entry, distanceM }));
  return { entries: page, total, unplaced };
}

function* named(cards: Card[], phrase: string): Job<Card[]> {
  if (!phrase) return cards;
  const words = phrase.split(" ");
  const [leading, others]: Card[][] = [[], []];
  yield* visitAll(cards, (card) => {
    if (card.name.startsWith(phrase)) leading.push(card);
    else if (words.every((word) => card.words.includes(word))) others.push(card);
  });
  return leading.concat(others);
}

/** A chart's middle is cheap to measure to, and settles most. Only the rest go by their edges. */
function* nearest(cards: Card[], gauge: TrackGauge, withinM: number, count: number) {
  const reached: { entry: HarbourEntry; target: Target; middleM: number; boxM?: number }[] = [];
  const lastOfPageM = () =>
    new Float64Array(reached.map(({ middleM }) => middleM)).sort()[count - 1] ?? Infinity;
  let [reachM, nextReview] = [withinM, count];
  yield* visitAll(cards, ({ entry, target }) => {
    if (!target) return;
    const middleM = gauge.toMiddleM(target, reachM + target.radiusM);
    if (middleM === Infinity) return;
    const boxM = middleM > withinM ? gauge.toBoxM(target, middleM) : undefined;
    if (boxM !== undefined && boxM > withinM) return;
    reached.push({ entry, target, middleM, boxM });
    // With no limit all count as found, and only those that may make the page need measuring.
    if (withinM === Infinity && reached.length >= nextReview) {
      [reachM, nextReview] = [lastOfPageM(), reached.length * 1.25];
    }
  });
  const furthestM = lastOfPageM();
  const measured: { entry: HarbourEntry; radiusM: number; distanceM: number }[] = [];
  yield* visitAll(reached, ({ entry, target, middleM, boxM }) => {
    if (middleM - target.radiusM > furthestM) return;
    const distanceM = Math.floor(boxM ?? gauge.toBoxM(target, middleM));
    measured.push({ entry, radiusM: target.radiusM, distanceM });
  });
  // Of those that the boat is on, the harbour plan comes before the coastal sheet.
  measured.sort((a, b) => a.distanceM - b.distanceM || a.radiusM - b.radiusM);
  const total = withinM === Infinity ? cards.length : reached.length;
  return { first: measured.slice(0, count), total };
}
